import { type ReactElement, type ReactNode, useState } from 'react';

import { useBookingCounts } from '../../hooks/useBookingCounts';
import { useBookings } from '../../hooks/useBookings';
import { useLocale } from '../../hooks/useLocale';
import type { Booking } from '../../services/generated';
import { BookingListSkeleton } from '../bookings/BookingListSkeleton';
import { Chip, ChipGroup } from '../Chip';
import { PushDeniedNotice } from '../notifications/PushDeniedNotice';
import { PagedList } from '../PagedList';
import { Screen } from '../Screen';
import { StateMessage } from '../StateMessage';
import { InboxCard } from './InboxCard';

const INBOX_VIEWS = ['new', 'confirmed', 'closed'] as const;
type InboxView = (typeof INBOX_VIEWS)[number];

/** The key stops a recycled row from keeping another booking's selection and draft. */
function renderBooking({ item, index }: { item: Booking; index: number }): ReactElement {
  return <InboxCard key={item.id} booking={item} isFirst={index === 0} />;
}

export function RequestsInbox({ shopId }: { shopId: string }): ReactNode {
  const { t } = useLocale();
  const [selectedView, setSelectedView] = useState<InboxView>('new');
  // Every view is loaded, so that each one is stored for offline use.
  const queries = {
    new: useBookings('new', shopId),
    confirmed: useBookings('confirmed', shopId),
    closed: useBookings('closed', shopId),
  };
  const bookingsQuery = queries[selectedView];
  const countsQuery = useBookingCounts();

  function formatViewLabel(view: InboxView): string {
    const bookingCount = view === 'closed' ? undefined : countsQuery.data?.[view];
    const label = t(`inbox.views.${view}`);
    return bookingCount ? `${label} · ${bookingCount}` : label;
  }

  function refetchInbox(): ReturnType<typeof bookingsQuery.refetch> {
    void countsQuery.refetch();
    return bookingsQuery.refetch();
  }

  const inboxQuery = { ...bookingsQuery, refetch: refetchInbox };

  return (
    <Screen query={inboxQuery}>
      <PagedList
        key={selectedView}
        query={inboxQuery}
        renderItem={renderBooking}
        skeleton={<BookingListSkeleton />}
        header={
          <>
            <PushDeniedNotice />
            <ChipGroup>
              {INBOX_VIEWS.map((view) => (
                <Chip
                  key={view}
                  label={formatViewLabel(view)}
                  isSelected={view === selectedView}
                  onPress={() => setSelectedView(view)}
                />
              ))}
            </ChipGroup>
          </>
        }
        emptyState={
          <StateMessage
            icon="file-tray-outline"
            title={t(`inbox.emptyTitles.${selectedView}`)}
            message={t(`inbox.emptyMessages.${selectedView}`)}
          />
        }
      />
    </Screen>
  );
}
