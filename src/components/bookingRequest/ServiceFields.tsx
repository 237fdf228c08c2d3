import { type ReactNode, useState } from 'react';
import { useController } from 'react-hook-form';

import { useLocale } from '../../hooks/useLocale';
import { useRevalidationRules } from '../../hooks/useRevalidationRules';
import type { Purpose, Shop, WorkCategory } from '../../services/generated';
import type { BookingForm } from '../../utils/bookingForm';
import { listRequestCategories } from '../../utils/bookingRules';
import { FieldError } from '../form/Field';
import { PickerField } from '../form/PickerField';
import { Column } from '../Layout';
import { OptionSheet } from '../OptionSheet';
import { SegmentedControl } from '../SegmentedControl';
import { OtherJobNote } from '../shops/OtherJobNote';

const SERVICE_ORDER: Purpose[] = ['inspection', 'oil_change', 'parts_install', 'repair'];
const NO_CATEGORY = 'none';

interface ServiceFieldsProps {
  form: BookingForm;
  shop: Shop;
  prefilledCategory: WorkCategory | undefined;
}

export function ServiceFields({ form, shop, prefilledCategory }: ServiceFieldsProps): ReactNode {
  const { t } = useLocale();
  const serviceController = useController({
    control: form.control,
    name: 'service',
    rules: useRevalidationRules(form.control, ['category', 'couponId', 'preferredSlots']),
  });
  const categoryController = useController({ control: form.control, name: 'category' });
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const service = serviceController.field.value;
  const category = categoryController.field.value ?? undefined;
  const categories = listRequestCategories(shop, service, prefilledCategory);
  const categoryLabel = t(service === 'repair' ? 'shops.repairType' : 'shops.part');

  function selectService(nextService: Purpose): void {
    if (nextService === service) return;
    // Both belong to one service.
    form.setValue('category', null);
    form.setValue('couponId', null);
    serviceController.field.onChange(nextService);
  }

  return (
    <>
      <Column gap="xs">
        <SegmentedControl
          values={SERVICE_ORDER.filter((purpose) => shop.purposes.includes(purpose))}
          selectedValue={service}
          getLabel={(purpose) => t(`bookings.request.services.${purpose}`)}
          onChange={selectService}
        />
        <FieldError message={serviceController.fieldState.error?.message} />
      </Column>
      {categories.length > 0 && (
        <PickerField
          isOptional
          label={categoryLabel}
          value={category && t(`workTypes.categories.${category}`)}
          placeholder={t('bookings.request.noCategory')}
          error={categoryController.fieldState.error?.message}
          onPress={() => setIsSheetOpen(true)}
        />
      )}
      {category === 'other' && (
        <OtherJobNote
          job={service === 'repair' ? { repairType: category } : { partCategory: category }}
        />
      )}
      {isSheetOpen && (
        <OptionSheet
          title={categoryLabel}
          values={[NO_CATEGORY, ...categories]}
          selectedValue={category ?? NO_CATEGORY}
          getLabel={(option) =>
            option === NO_CATEGORY
              ? t('bookings.request.noCategory')
              : t(`workTypes.categories.${option}`)
          }
          onSelect={(option) =>
            categoryController.field.onChange(option === NO_CATEGORY ? null : option)
          }
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
