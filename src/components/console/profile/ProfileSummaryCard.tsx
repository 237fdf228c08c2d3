import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useLocale } from '../../../hooks/useLocale';
import type { Shop } from '../../../services/generated';
import { spacing } from '../../../theme';
import { Button } from '../../Button';
import { Card } from '../../Card';
import { Column } from '../../Layout';
import { PhotoCarousel } from '../../PhotoCarousel';
import { ShopHeading } from '../../shops/ShopHeading';

const PHOTO_HEIGHT = 190;

export function ProfileSummaryCard({ shop }: { shop: Shop }): ReactNode {
  const navigation = useNavigation();
  const { t } = useLocale();

  return (
    <Card style={styles.card}>
      <PhotoCarousel key={shop.photoUrls.join()} photoUrls={shop.photoUrls} height={PHOTO_HEIGHT} />
      <Column gap="lg" style={styles.body}>
        <ShopHeading shop={shop} />
        <Button
          isCompact
          variant="outline"
          icon="eye-outline"
          label={t('console.profile.viewAsCustomer')}
          onPress={() => navigation.navigate('ShopDetail', { shopId: shop.id })}
        />
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0, overflow: 'hidden' },
  body: { padding: spacing.lg },
});
