import type { ReactNode } from 'react';

import { useLocale } from '../../hooks/useLocale';
import type { ShopSummary } from '../../services/generated';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { Column, layout, Row } from '../Layout';
import { RatingStars } from './RatingStars';

export function RatingSummary({ shop }: { shop: ShopSummary }): ReactNode {
  const { t } = useLocale();

  return (
    <Card isFeatured>
      <Row gap="md">
        <AppText variant="display">{shop.ratingAvg.toFixed(1)}</AppText>
        <Column fill>
          <RatingStars rating={shop.ratingAvg} size={18} />
          <AppText variant="caption" color="textMuted">
            {shop.name} · {t('shops.reviewCount', { count: shop.reviewCount })}
          </AppText>
        </Column>
      </Row>
      <Row gap="sm">
        <Icon name="shield-checkmark" size={16} color="success" />
        <AppText variant="caption" color="textMuted" style={layout.fill}>
          {t('reviews.verified')}
        </AppText>
      </Row>
    </Card>
  );
}
