import type { ReactNode } from 'react';

import { useHomeCoupons } from '../../hooks/useCoupons';
import { useLocale } from '../../hooks/useLocale';
import { useOpenSearchNearShops } from '../../hooks/useOpenSearchNearShops';
import type { Coupon } from '../../services/generated';
import { HomeRail } from '../home/HomeRail';
import { CouponLink } from './CouponLink';

export function NearbyCouponsSection(): ReactNode {
  const { t } = useLocale();
  const couponsQuery = useHomeCoupons();
  const openSearchNearShops = useOpenSearchNearShops();

  function openUnfilteredSearch(coupons: Coupon[]): void {
    openSearchNearShops(
      { segment: 'coupons', couponPurpose: undefined },
      coupons.map((coupon) => coupon.shop),
    );
  }

  return (
    <HomeRail
      title={t('coupons.nearby')}
      query={couponsQuery}
      cardWidth={312}
      skeletonHeight={82}
      emptyMessage={t('coupons.noneNearby')}
      renderItem={(coupon) => <CouponLink coupon={coupon} />}
      onSeeAll={openUnfilteredSearch}
    />
  );
}
