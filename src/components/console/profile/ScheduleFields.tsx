import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';

import { useLocale } from '../../../hooks/useLocale';
import type { ShopProfileFormControl } from '../../../utils/shopProfileForm';
import { FormTextField } from '../../form/FormTextField';
import { Divider } from '../../Layout';
import { ClosedDatesField } from './ClosedDatesField';
import { WeeklyHoursField } from './WeeklyHoursField';

export function ScheduleFields({ control }: { control: ShopProfileFormControl }): ReactNode {
  const { t } = useLocale();
  const weeklyHours = useController({ control, name: 'weeklyHours' });
  const closedDates = useController({ control, name: 'closedDates' });

  return (
    <>
      <WeeklyHoursField value={weeklyHours.field.value} onChange={weeklyHours.field.onChange} />
      <FormTextField
        control={control}
        name="hours"
        label={t('console.hours.note')}
        placeholder={t('console.hours.notePlaceholder')}
        isOptional
        multiline
      />
      <Divider />
      <ClosedDatesField
        value={closedDates.field.value}
        error={closedDates.fieldState.error?.message}
        onChange={closedDates.field.onChange}
      />
    </>
  );
}
