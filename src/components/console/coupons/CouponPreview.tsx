import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { useCouponValidity } from '../../../hooks/useCouponValidity';
import { useLocale } from '../../../hooks/useLocale';
import type { CouponInput } from '../../../services/generated';
import { parsePercent, parseYen } from '../../../utils/amounts';
import type { CouponFormControl } from '../../../utils/couponForm';
import { CouponHero } from '../../coupons/CouponHero';
import { CouponTicket } from '../../coupons/CouponTicket';
import { Field } from '../../form/Field';

interface CouponPreviewProps {
  control: CouponFormControl;
}

/** Returns the coupon as typed so far, with placeholders for an empty title and a non-numeric value. */
function usePreviewCoupon(control: CouponFormControl): CouponInput {
  const { t } = useLocale();

  return useWatch({
    control,
    compute: (values) => ({
      ...values,
      title: values.title.trim() || t('console.coupons.previewTitle'),
      value: parseYen(values.value) ?? parsePercent(values.value) ?? 0,
    }),
  });
}

export function CouponHeroPreview({ control }: CouponPreviewProps): ReactNode {
  const coupon = usePreviewCoupon(control);
  const { state } = useCouponValidity(coupon);

  return <CouponHero offer={coupon} isEnded={state === 'ended'} />;
}

export function CouponTicketPreview({
  control,
  shopName,
}: CouponPreviewProps & { shopName: string }): ReactNode {
  const { t } = useLocale();
  const coupon = usePreviewCoupon(control);

  return (
    <Field label={t('console.coupons.listPreview')}>
      <CouponTicket offer={coupon} subtitle={shopName} />
    </Field>
  );
}
