import { type ReactNode, useEffect, useState } from 'react';
import { useController, useWatch } from 'react-hook-form';

import { useBookableCoupons } from '../../hooks/useCoupons';
import { useLocale } from '../../hooks/useLocale';
import { useRevalidationRules } from '../../hooks/useRevalidationRules';
import type { Coupon } from '../../services/generated';
import { flattenPages } from '../../services/queryClient';
import type { BookingForm } from '../../utils/bookingForm';
import { AppText } from '../AppText';
import { CouponTicket } from '../coupons/CouponTicket';
import { FieldError } from '../form/Field';
import { Column } from '../Layout';
import { QueryContent } from '../QueryContent';
import { Sheet } from '../Sheet';
import { AddCouponButton, AttachedCoupon } from './CouponStrips';

export function CouponField({ form, shopId }: { form: BookingForm; shopId: string }): ReactNode {
  const { t } = useLocale();
  const { field, fieldState } = useController({
    control: form.control,
    name: 'couponId',
    rules: useRevalidationRules(form.control, ['preferredSlots']),
  });
  const { value: couponId, onChange } = field;
  const service = useWatch({ control: form.control, name: 'service' });
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const couponsQuery = useBookableCoupons(shopId);
  const { data: couponPages, hasNextPage, fetchNextPage } = couponsQuery;
  const coupons = flattenPages(couponPages).filter(({ purpose, shop }) =>
    service ? purpose === service : shop.purposes.includes(purpose),
  );

  // The list is filtered here, so it has to be complete.
  useEffect(() => {
    if (hasNextPage) void fetchNextPage();
  }, [couponPages, hasNextPage, fetchNextPage]);

  function selectCoupon(coupon: Coupon): void {
    setIsSheetOpen(false);
    form.setValue('service', coupon.purpose, { shouldValidate: true });
    onChange(coupon.id);
  }

  if (couponId) {
    return (
      <Column gap="xs">
        <AttachedCoupon couponId={couponId} onRemove={() => onChange(null)} />
        <FieldError message={fieldState.error?.message} />
      </Column>
    );
  }
  return (
    <>
      <QueryContent isInline query={couponsQuery} skeleton={null}>
        {() =>
          coupons.length > 0 && (
            <AddCouponButton couponCount={coupons.length} onPress={() => setIsSheetOpen(true)} />
          )
        }
      </QueryContent>
      {isSheetOpen && (
        <Sheet title={t('bookings.request.coupon')} onClose={() => setIsSheetOpen(false)}>
          {coupons.map((coupon) => (
            <Column key={coupon.id} gap="xs">
              <CouponTicket
                offer={coupon}
                subtitle={t(`workTypes.purposes.${coupon.purpose}`)}
                onPress={() => selectCoupon(coupon)}
              />
              {!!coupon.terms && (
                <AppText variant="caption" color="textMuted">
                  {coupon.terms}
                </AppText>
              )}
            </Column>
          ))}
        </Sheet>
      )}
    </>
  );
}
