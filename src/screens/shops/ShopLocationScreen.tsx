import type { ReactNode } from 'react';

import { NavigationHeader } from '../../components/NavigationHeader';
import { QueryScreen } from '../../components/QueryScreen';
import { Screen } from '../../components/Screen';
import { ShopContactLines } from '../../components/shops/ShopContactLines';
import { useAdapters } from '../../contexts/AdaptersContext';
import { useLocale } from '../../hooks/useLocale';
import { useShop } from '../../hooks/useShops';
import type { StackScreenProps } from '../../navigation/types';

export function ShopLocationScreen({ route }: StackScreenProps<'ShopLocation'>): ReactNode {
  const { t } = useLocale();
  const { ShopMap } = useAdapters();
  const shopQuery = useShop(route.params.shopId);

  return (
    <QueryScreen title={t('shops.location')} query={shopQuery}>
      {(shop) => (
        <Screen
          query={shopQuery}
          header={<NavigationHeader title={shop.name} />}
          footer={<ShopContactLines shop={shop} />}
        >
          <ShopMap isInteractive center={shop} pins={[shop]} />
        </Screen>
      )}
    </QueryScreen>
  );
}
