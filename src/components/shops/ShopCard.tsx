import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useLocale } from '../../hooks/useLocale';
import type { Shop } from '../../services/generated';
import { useSearchStore } from '../../stores/searchStore';
import { radii, spacing } from '../../theme';
import { fromJobFilter } from '../../utils/workTypes';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { formatDiscount } from '../coupons/formatDiscount';
import { Column, layout, Row } from '../Layout';
import { Photo } from '../Photo';
import { Tag } from '../Tag';
import { OpenStateText } from './OpenStateText';
import { ShopRatingLine } from './ShopRatingLine';

/** A search result. It passes the searched job on, so that a booking starts prefilled. */
export const ShopCard = memo(function ShopCard({ shop }: { shop: Shop }): ReactNode {
  const navigation = useNavigation();
  const { t } = useLocale();
  const job = useSearchStore((state) => state.shopJob);
  const taggedPurposes = [
    ...new Set([...shop.purposes.filter((purpose) => purpose === job.purpose), ...shop.purposes]),
  ].slice(0, shop.currentDiscount ? 1 : 2);

  function openShop(): void {
    navigation.navigate('ShopDetail', { shopId: shop.id, ...fromJobFilter(job) });
  }

  return (
    <Card onPress={openShop} style={styles.card}>
      <Photo url={shop.thumbnailUrl} placeholderSize={40} style={styles.photo} />
      <Column fill style={styles.details}>
        <AppText variant="cardTitle" numberOfLines={2}>
          {shop.name}
        </AppText>
        <ShopRatingLine shop={shop} />
        <OpenStateText schedule={shop} variant="caption" />
        <Row gap="xs" style={[layout.wrap, styles.tags]}>
          {shop.currentDiscount && (
            <Tag tone="accent" icon="pricetag" label={formatDiscount(shop.currentDiscount, t)} />
          )}
          {taggedPurposes.map((purpose) => (
            <Tag key={purpose} label={t(`workTypes.purposes.${purpose}`)} />
          ))}
        </Row>
      </Column>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { flexDirection: 'row', padding: spacing.md },
  photo: { width: 96, height: 96, borderRadius: radii.field },
  details: { gap: 3 },
  tags: { marginTop: spacing.xs },
});
