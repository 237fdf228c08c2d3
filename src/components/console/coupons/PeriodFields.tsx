import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';

import { useLocale } from '../../../hooks/useLocale';
import { useRevalidationRules } from '../../../hooks/useRevalidationRules';
import type { CouponFormControl } from '../../../utils/couponForm';
import { DateField } from '../../calendar/DateField';

export function PeriodFields({ control }: { control: CouponFormControl }): ReactNode {
  const { t } = useLocale();
  const validFrom = useController({
    control,
    name: 'validFrom',
    rules: useRevalidationRules(control, ['validTo']),
  });
  const validTo = useController({ control, name: 'validTo' });

  return (
    <>
      <DateField
        label={t('console.coupons.validFrom')}
        value={validFrom.field.value}
        error={validFrom.fieldState.error?.message}
        onChange={validFrom.field.onChange}
      />
      <DateField
        label={t('console.coupons.validTo')}
        hint={t('console.coupons.validToHint')}
        value={validTo.field.value}
        minDate={validFrom.field.value}
        error={validTo.fieldState.error?.message}
        onChange={validTo.field.onChange}
      />
    </>
  );
}
