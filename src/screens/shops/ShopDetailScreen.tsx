import type { ReactNode } from 'react';

import { ShopCouponsSection } from '../../components/coupons/ShopCouponsSection';
import { NavigationHeader } from '../../components/NavigationHeader';
import { QueryScreen } from '../../components/QueryScreen';
import { ShopReviewsSection } from '../../components/reviews/ShopReviewsSection';
import { Screen } from '../../components/Screen';
import { BookOrCallButton } from '../../components/shops/BookOrCallButton';
import { PhotoHeroScrollView } from '../../components/shops/PhotoHeroScrollView';
import { ShopHeading } from '../../components/shops/ShopHeading';
import { ShopInfoCard } from '../../components/shops/ShopInfoCard';
import { ShopLocationSection } from '../../components/shops/ShopLocationSection';
import { ShopServicesSection } from '../../components/shops/ShopServicesSection';
import { ShopWorkRecordsSection } from '../../components/workRecords/ShopWorkRecordsSection';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useLocale } from '../../hooks/useLocale';
import { useShop } from '../../hooks/useShops';
import type { StackScreenProps } from '../../navigation/types';

export function ShopDetailScreen({ route }: StackScreenProps<'ShopDetail'>): ReactNode {
  const { t } = useLocale();
  const shopQuery = useShop(route.params.shopId);
  const hasStatusBanner = !useIsOnline() || shopQuery.isRefetchError;

  return (
    <QueryScreen title={t('shops.detailTitle')} query={shopQuery}>
      {(shop) => (
        <Screen
          query={shopQuery}
          header={hasStatusBanner && <NavigationHeader title={shop.name} />}
          footer={
            <BookOrCallButton
              hasCallButton
              shop={shop}
              prefill={route.params}
              bookLabel={t('shops.book')}
            />
          }
        >
          <PhotoHeroScrollView
            title={shop.name}
            photoUrls={shop.photoUrls}
            isUnderStatusBar={!hasStatusBanner}
          >
            <ShopHeading shop={shop} />
            <ShopInfoCard shop={shop} />
            <ShopCouponsSection shopId={shop.id} />
            <ShopWorkRecordsSection shopId={shop.id} job={route.params} />
            <ShopReviewsSection shopId={shop.id} />
            <ShopServicesSection shop={shop} />
            <ShopLocationSection shop={shop} />
          </PhotoHeroScrollView>
        </Screen>
      )}
    </QueryScreen>
  );
}
