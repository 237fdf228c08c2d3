import { type ReactElement, type ReactNode, useState } from 'react';

import { useBookingCounts } from '../../hooks/useBookingCounts';
import { useBookings } from '../../hooks/useBookings';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useLocale } from '../../hooks/useLocale';
import type { Booking } from '../../services/generated';
import { useUser } from '../../stores/sessionStore';
import { BookingListSkeleton } from '../bookings/BookingListSkeleton';
import { Chip, ChipGroup } from '../Chip';
import { PushDeniedNotice } from '../notifications/PushDeniedNotice';
import { PagedList } from '../PagedList';
import { StateMessage } from '../StateMessage';
import { StatusBanner } from '../StatusBanner';
import { InboxCard } from './InboxCard';

const INBOX_VIEWS = ['new', 'confirmed', 'closed'] as const;
type InboxView = (typeof INBOX_VIEWS)[number];

/** The key stops a recycled row from keeping another booking's selection and draft. */
function renderBooking({ item, index }: { item: Booking; index: number }): ReactElement {
  return <InboxCard key={item.id} booking={item} isFirst={index === 0} />;
}

/** The bookings of the signed-in staff member's shop. */
export function RequestsInbox(): ReactNode {
  const { t } = useLocale();
  const isOnline = useIsOnline();
  const [selectedView, setSelectedView] = useState<InboxView>('new');
  const bookingsQuery = useBookings(selectedView, useUser()?.shopId);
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

  return (
    <>
      {/* The enclosing Screen shows the offline banner. */}
      {isOnline && <StatusBanner query={bookingsQuery} />}
      <PagedList
        key={selectedView}
        query={{ ...bookingsQuery, refetch: refetchInbox }}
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
    </>
  );
}
