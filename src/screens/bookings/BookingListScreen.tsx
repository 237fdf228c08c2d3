import { type RouteProp, useRoute } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useState } from 'react';

import { BookingCard } from '../../components/bookings/BookingCard';
import { BookingListSkeleton } from '../../components/bookings/BookingListSkeleton';
import { NavigationHeader } from '../../components/NavigationHeader';
import { PagedList } from '../../components/PagedList';
import { PageHeader } from '../../components/PageHeader';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { SignInPrompt } from '../../components/SignInPrompt';
import { StateMessage } from '../../components/StateMessage';
import { useBookings } from '../../hooks/useBookings';
import { useLocale } from '../../hooks/useLocale';
import { useOpenSearch } from '../../hooks/useOpenSearch';
import type { StackParamList, TabParamList } from '../../navigation/types';
import type { Booking } from '../../services/generated';
import { useUser } from '../../stores/sessionStore';

type BookingListRoute =
  RouteProp<TabParamList, 'Bookings'> | RouteProp<StackParamList, 'MyBookings'>;

const OWNER_VIEWS = ['all', 'upcoming', 'past'] as const;

/** The Bookings tab of an owner, and the pushed MyBookings screen of a staff member. */
export function BookingListScreen(): ReactNode {
  const { t } = useLocale();
  const route = useRoute<BookingListRoute>();
  const user = useUser();

  // The key returns the list to the top of All, where a new booking is.
  if (user)
    return <BookingList key={route.params?.newBookingId} isTab={route.name === 'Bookings'} />;
  return (
    <Screen header={<PageHeader title={t('bookings.list.title')} />}>
      <SignInPrompt
        icon="calendar-outline"
        title={t('bookings.list.signInTitle')}
        message={t('bookings.list.signInMessage')}
      />
    </Screen>
  );
}

/** The key stops a recycled row from keeping another booking's cancellation error. */
function renderBooking({ item }: { item: Booking }): ReactElement {
  return <BookingCard key={item.id} booking={item} />;
}

function BookingList({ isTab }: { isTab: boolean }): ReactNode {
  const { t } = useLocale();
  const openSearch = useOpenSearch();
  const [selectedView, setSelectedView] = useState<(typeof OWNER_VIEWS)[number]>('all');
  // Every segment is loaded, so that each one is stored for offline use.
  const queries = {
    all: useBookings('all'),
    upcoming: useBookings('upcoming'),
    past: useBookings('past'),
  };
  const title = t('bookings.list.title');
  const segments = (
    <SegmentedControl
      values={OWNER_VIEWS}
      selectedValue={selectedView}
      getLabel={(view) => t(`bookings.list.views.${view}`)}
      onChange={setSelectedView}
    />
  );

  return (
    <Screen
      query={queries[selectedView]}
      header={
        isTab ? (
          <PageHeader title={title}>{segments}</PageHeader>
        ) : (
          <NavigationHeader title={title} />
        )
      }
    >
      <PagedList
        key={selectedView}
        query={queries[selectedView]}
        renderItem={renderBooking}
        header={!isTab && segments}
        skeleton={<BookingListSkeleton />}
        emptyState={
          <StateMessage
            icon="calendar-outline"
            title={t(`bookings.list.emptyTitles.${selectedView}`)}
            message={t('bookings.list.emptyMessage')}
            action={{
              label: t('bookings.list.findShop'),
              onPress: () => openSearch({ segment: 'shops' }),
            }}
          />
        }
      />
    </Screen>
  );
}
