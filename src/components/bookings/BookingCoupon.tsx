import { type ReactNode, useState } from 'react';

import { useLocale } from '../../hooks/useLocale';
import type { Booking } from '../../services/generated';
import { AppText } from '../AppText';
import { CouponTicket } from '../coupons/CouponTicket';
import { Sheet } from '../Sheet';
import { CouponValidityWarning } from './CouponValidityWarning';

/** The coupon as it was when the booking was made. The shop may have changed it since. */
export function BookingCoupon({ booking }: { booking: Booking }): ReactNode {
  const { t } = useLocale();
  const [isTermsSheetOpen, setIsTermsSheetOpen] = useState(false);
  const { coupon, confirmedSlot } = booking;

  if (!coupon) return null;
  const codeLabel = t('bookings.detail.couponCode', { code: coupon.code });
  return (
    <>
      <CouponTicket offer={coupon} subtitle={codeLabel} onPress={() => setIsTermsSheetOpen(true)} />
      <CouponValidityWarning coupon={coupon} slot={confirmedSlot} />
      {isTermsSheetOpen && (
        <Sheet title={coupon.title} onClose={() => setIsTermsSheetOpen(false)}>
          <AppText selectable variant="cardTitle" color="primary">
            {codeLabel}
          </AppText>
          {!!coupon.terms && <AppText>{coupon.terms}</AppText>}
        </Sheet>
      )}
    </>
  );
}
