import { type ReactNode, useState } from 'react';
import { useController } from 'react-hook-form';

import { useLocale } from '../../../hooks/useLocale';
import { useToday } from '../../../hooks/useToday';
import type { WorkRecordFormControl } from '../../../utils/workRecordForm';
import { DateField } from '../../calendar/DateField';
import { CarPickerField } from '../../catalog/CarPickerField';
import { FormTextField } from '../../form/FormTextField';
import { PickerField } from '../../form/PickerField';
import { CategorySheet } from '../../workRecords/CategorySheet';

export function JobFields({ control }: { control: WorkRecordFormControl }): ReactNode {
  const { t } = useLocale();
  const today = useToday();
  const [isCategorySheetOpen, setIsCategorySheetOpen] = useState(false);
  const category = useController({ control, name: 'category' });
  const car = useController({ control, name: 'car' });
  const performedOn = useController({ control, name: 'performedOn' });

  return (
    <>
      <FormTextField
        control={control}
        name="title"
        label={t('console.titleLabel')}
        placeholder={t('console.records.titlePlaceholder')}
      />
      <PickerField
        label={t('console.records.category')}
        value={category.field.value && t(`workTypes.categories.${category.field.value}`)}
        placeholder={t('workRecords.chooseCategory')}
        error={category.fieldState.error?.message}
        onPress={() => setIsCategorySheetOpen(true)}
      />
      <CarPickerField
        label={t('console.records.car')}
        value={car.field.value}
        error={car.fieldState.error?.message}
        onChange={car.field.onChange}
      />
      <DateField
        label={t('console.records.performedOn')}
        value={performedOn.field.value}
        maxDate={today}
        error={performedOn.fieldState.error?.message}
        onChange={performedOn.field.onChange}
      />
      {isCategorySheetOpen && (
        <CategorySheet
          selectedCategory={category.field.value}
          onSelect={category.field.onChange}
          onClose={() => setIsCategorySheetOpen(false)}
        />
      )}
    </>
  );
}
