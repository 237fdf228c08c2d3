import type { ReactNode } from 'react';

import { useLocale } from '../../hooks/useLocale';
import type { CouponOffer } from '../../services/generated';
import { isCouponValidOnSlot } from '../../utils/bookingSlots';
import { SlotWarning } from './SlotWarning';

interface CouponValidityWarningProps {
  coupon: CouponOffer | undefined;
  slot: string | undefined;
}

/** Flags a slot outside the coupon's validity, and otherwise renders nothing. */
export function CouponValidityWarning({ coupon, slot }: CouponValidityWarningProps): ReactNode {
  const { t } = useLocale();

  if (!coupon || !slot || isCouponValidOnSlot(coupon, slot)) return null;
  return <SlotWarning message={t('bookings.couponNotValid')} />;
}
