import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';

import { useSearchArea } from '../../hooks/useSearchArea';
import type { Coupon } from '../../services/generated';
import { CouponTicket } from './CouponTicket';

interface CouponLinkProps {
  coupon: Coupon;
  /** Defaults to the shop's name and distance. */
  subtitle?: string;
}

/** A ticket that opens the coupon's detail. */
export const CouponLink = memo(function CouponLink({
  coupon,
  subtitle,
}: CouponLinkProps): ReactNode {
  const navigation = useNavigation();
  const { formatDistanceTo } = useSearchArea();

  return (
    <CouponTicket
      offer={coupon}
      subtitle={subtitle ?? `${coupon.shop.name} · ${formatDistanceTo(coupon.shop)}`}
      onPress={() => navigation.navigate('CouponDetail', { couponId: coupon.id })}
    />
  );
});
