import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';

import { useLocale } from '../../../hooks/useLocale';
import { useRevalidationRules } from '../../../hooks/useRevalidationRules';
import type { Purpose } from '../../../services/generated';
import { zDiscountType } from '../../../services/generated/zod.gen';
import type { CouponFormControl } from '../../../utils/couponForm';
import { Chip, ChipGroup } from '../../Chip';
import { Field } from '../../form/Field';
import { FormTextField } from '../../form/FormTextField';
import { PURPOSE_APPEARANCE } from '../../purposeAppearance';
import { SegmentedControl } from '../../SegmentedControl';

const UNIT_BY_DISCOUNT_TYPE = { amount: { prefix: '¥' }, percent: { suffix: '%' } };

interface OfferFieldsProps {
  control: CouponFormControl;
  purposes: Purpose[];
}

export function OfferFields({ control, purposes }: OfferFieldsProps): ReactNode {
  const { t } = useLocale();
  const purpose = useController({ control, name: 'purpose' }).field;
  const discountType = useController({
    control,
    name: 'discountType',
    rules: useRevalidationRules(control, ['value']),
  }).field;

  return (
    <>
      <SegmentedControl
        values={zDiscountType.options}
        selectedValue={discountType.value}
        getLabel={(type) => t(`console.coupons.discountTypes.${type}`)}
        onChange={discountType.onChange}
      />
      {discountType.value !== 'free' && (
        <FormTextField
          control={control}
          name="value"
          label={t(`console.coupons.valueLabels.${discountType.value}`)}
          inputMode="numeric"
          {...UNIT_BY_DISCOUNT_TYPE[discountType.value]}
        />
      )}
      <FormTextField
        control={control}
        name="title"
        label={t('console.titleLabel')}
        placeholder={t('console.coupons.titlePlaceholder')}
        hint={discountType.value === 'free' ? t('console.coupons.freeHint') : undefined}
      />
      <Field label={t('console.coupons.purpose')}>
        <ChipGroup>
          {purposes.map((option) => (
            <Chip
              key={option}
              icon={PURPOSE_APPEARANCE[option].icon}
              label={t(`workTypes.purposes.${option}`)}
              isSelected={option === purpose.value}
              onPress={() => purpose.onChange(option)}
            />
          ))}
        </ChipGroup>
      </Field>
    </>
  );
}
