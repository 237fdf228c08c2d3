import type { ReactNode } from 'react';

import { useLocale } from '../../../hooks/useLocale';
import { useOpenConsole } from '../../../hooks/useOpenConsole';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { useSaveCoupon } from '../../../hooks/useShopConsole';
import { useToday } from '../../../hooks/useToday';
import type { Coupon, ShopSummary } from '../../../services/generated';
import { zCouponInput } from '../../../services/generated/zod.gen';
import { couponFormSchema, type CouponFormValues } from '../../../utils/couponForm';
import { getCouponState } from '../../../utils/couponValidity';
import { showSuccessToast } from '../../../utils/toast';
import { FormScreen } from '../../form/FormScreen';
import { FormTextField } from '../../form/FormTextField';
import { Notice } from '../../Notice';
import { NumberedCard } from '../../NumberedCard';
import { CouponHeroPreview, CouponTicketPreview } from './CouponPreview';
import { OfferFields } from './OfferFields';
import { PeriodFields } from './PeriodFields';

interface CouponFormProps {
  /** Undefined for a new coupon. */
  couponId?: string;
  shop: ShopSummary;
  draft: CouponFormValues;
}

export function CouponForm({ couponId, shop, draft }: CouponFormProps): ReactNode {
  const { t } = useLocale();
  const today = useToday();
  const openConsole = useOpenConsole();
  const saveMutation = useSaveCoupon(couponId);
  const form = useSchemaForm(couponFormSchema, draft);
  // An existing coupon may be for a purpose that the shop has since dropped.
  const purposes = [...new Set([...shop.purposes, draft.purpose])];

  function showSavedCoupon(coupon: Coupon): void {
    showSuccessToast(t(couponId ? 'console.saved' : 'console.coupons.published'));
    openConsole({ segment: 'coupons', couponState: getCouponState(coupon, today) });
  }

  return (
    <FormScreen
      title={t(couponId ? 'console.coupons.edit' : 'console.coupons.create')}
      form={form}
      submitLabel={t(couponId ? 'console.saveChanges' : 'console.coupons.publish')}
      onSubmit={(coupon) => saveMutation.mutateAsync(coupon)}
      onSuccess={showSavedCoupon}
    >
      {!draft.active && <Notice message={t('console.coupons.inactiveNote')} />}
      <CouponHeroPreview control={form.control} />
      <NumberedCard step={1} title={t('console.coupons.offerCard')}>
        <OfferFields control={form.control} purposes={purposes} />
      </NumberedCard>
      <NumberedCard step={2} title={t('console.coupons.termsCard')}>
        <FormTextField
          control={form.control}
          name="code"
          label={t('coupons.code')}
          placeholder={t('console.coupons.codePlaceholder')}
          hint={t('console.coupons.codeHint')}
          autoCapitalize="characters"
          autoCorrect={false}
        />
        <FormTextField
          control={form.control}
          name="terms"
          label={t('coupons.terms')}
          placeholder={t('console.coupons.termsPlaceholder')}
          counterLimit={zCouponInput.shape.terms.maxLength}
          isOptional
          multiline
        />
      </NumberedCard>
      <NumberedCard step={3} title={t('console.coupons.periodCard')}>
        <PeriodFields control={form.control} />
      </NumberedCard>
      <CouponTicketPreview control={form.control} shopName={shop.name} />
    </FormScreen>
  );
}
