import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAdapters } from '../../contexts/AdaptersContext';
import { useLocale } from '../../hooks/useLocale';
import type { ShopSummary } from '../../services/generated';
import { radii, spacing } from '../../theme';
import { Card } from '../Card';
import { SectionHeader } from '../SectionHeader';
import { ShopContactLines } from './ShopContactLines';

export function ShopLocationSection({ shop }: { shop: ShopSummary }): ReactNode {
  const navigation = useNavigation();
  const { t } = useLocale();
  const { ShopMap } = useAdapters();

  return (
    <>
      <SectionHeader
        title={t('shops.location')}
        action={{
          label: t('shops.openMap'),
          onPress: () => navigation.navigate('ShopLocation', { shopId: shop.id }),
        }}
      />
      <Card style={styles.card}>
        <View style={styles.map}>
          <ShopMap
            key={`${shop.lat},${shop.lng}`}
            isInteractive={false}
            center={shop}
            pins={[shop]}
          />
        </View>
        <ShopContactLines shop={shop} />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.md },
  map: { height: 150, borderRadius: radii.field, overflow: 'hidden' },
});
