import type { ReactNode } from 'react';

import { useLocale } from '../../hooks/useLocale';
import { useSearchArea } from '../../hooks/useSearchArea';
import type { ShopSummary } from '../../services/generated';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { layout, Row } from '../Layout';

/** A shop's rating, review count and distance. */
export function ShopRatingLine({ shop }: { shop: ShopSummary }): ReactNode {
  const { t } = useLocale();
  const distance = useSearchArea().formatDistanceTo(shop);
  const hasReviews = shop.reviewCount > 0;

  return (
    <Row gap="xs">
      {hasReviews && <Icon name="star" size={14} color="gold" />}
      {hasReviews && (
        <AppText variant="label" weight={700}>
          {shop.ratingAvg.toFixed(1)}
        </AppText>
      )}
      <AppText variant="caption" color="textMuted" style={layout.shrink}>
        {hasReviews ? `(${shop.reviewCount})` : t('shops.noReviews')} · {distance}
      </AppText>
    </Row>
  );
}
