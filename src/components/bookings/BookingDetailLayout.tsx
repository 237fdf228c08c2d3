import type { PropsWithChildren, ReactNode } from 'react';

import { useLocale } from '../../hooks/useLocale';
import type { Booking } from '../../services/generated';
import { NavigationHeader } from '../NavigationHeader';
import type { QueryState } from '../QueryContent';
import { Screen } from '../Screen';
import { ScrollContent } from '../ScrollContent';
import { BookingRatingCard } from './BookingRatingCard';
import { BookingStatusHeader } from './BookingStatusHeader';
import type { BookingViewer } from './formatBooking';
import { ShopAnswerNotice } from './ShopAnswerNotice';

export interface BookingViewProps {
  booking: Booking;
  query: QueryState;
}

interface BookingDetailLayoutProps extends BookingViewProps, PropsWithChildren {
  viewer: BookingViewer;
  footer: ReactNode;
}

/** The part of the booking detail that the owner and the staff share. */
export function BookingDetailLayout({
  booking,
  query,
  viewer,
  footer,
  children,
}: BookingDetailLayoutProps): ReactNode {
  const { t } = useLocale();

  return (
    <Screen
      header={<NavigationHeader title={t('bookings.detail.title')} />}
      query={query}
      footer={footer}
    >
      <ScrollContent isRefreshable>
        <BookingStatusHeader booking={booking} viewer={viewer} />
        <ShopAnswerNotice booking={booking} />
        <BookingRatingCard rating={booking.reviewRating} viewer={viewer} />
        {children}
      </ScrollContent>
    </Screen>
  );
}
