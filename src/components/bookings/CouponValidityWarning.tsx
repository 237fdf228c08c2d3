import type { ReactNode } from 'react';

import { useLocale } from '../../hooks/useLocale';
import type { CouponOffer } from '../../services/generated';
import { isCouponValidOnSlot } from '../../utils/bookingSlots';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { layout, Row } from '../Layout';

interface CouponValidityWarningProps {
  coupon: CouponOffer | undefined;
  slot: string | undefined;
}

/** Flags a slot outside the coupon's validity, and otherwise renders nothing. */
export function CouponValidityWarning({ coupon, slot }: CouponValidityWarningProps): ReactNode {
  const { t } = useLocale();

  if (!coupon || !slot || isCouponValidOnSlot(coupon, slot)) return null;
  return (
    <Row gap="xs">
      <Icon name="warning" size={14} color="warning" />
      <AppText variant="caption" color="warning" style={layout.fill}>
        {t('bookings.couponNotValid')}
      </AppText>
    </Row>
  );
}
