import type { ReactNode } from 'react';

import { useLocale } from '../../hooks/useLocale';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { layout } from '../Layout';
import { RatingStars } from '../reviews/RatingStars';
import type { BookingViewer } from './formatBooking';

interface BookingRatingCardProps {
  rating: number | undefined;
  viewer: BookingViewer;
}

export function BookingRatingCard({ rating, viewer }: BookingRatingCardProps): ReactNode {
  const { t } = useLocale();

  if (!rating) return null;
  return (
    <Card style={layout.row}>
      <AppText variant="cardTitle" style={layout.fill}>
        {t(`bookings.detail.rating.${viewer}`)}
      </AppText>
      <RatingStars rating={rating} size={20} />
    </Card>
  );
}
