import type { ReactNode } from 'react';

import { useLocale } from '../../hooks/useLocale';
import { Icon, type IconName } from '../Icon';
import { Row } from '../Layout';

const STAR_NUMBERS = [1, 2, 3, 4, 5];

function getStarIcon(starNumber: number, rating: number): IconName {
  const roundedRating = Math.round(rating * 2) / 2;
  if (roundedRating >= starNumber) return 'star';
  return roundedRating > starNumber - 1 ? 'star-half' : 'star-outline';
}

/** Shows `rating` to the nearest half star. */
export function RatingStars({ rating, size = 15 }: { rating: number; size?: number }): ReactNode {
  const { t } = useLocale();

  return (
    <Row accessible role="img" aria-label={t('reviews.stars', { count: rating })}>
      {STAR_NUMBERS.map((starNumber) => (
        <Icon key={starNumber} name={getStarIcon(starNumber, rating)} size={size} color="gold" />
      ))}
    </Row>
  );
}
