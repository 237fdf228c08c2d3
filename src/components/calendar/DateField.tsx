import { type ReactNode, useState } from 'react';

import { useLocale } from '../../hooks/useLocale';
import type { CalendarDate } from '../../services/generated';
import type { DateRange } from '../../utils/calendarMonth';
import type { FieldProps } from '../form/Field';
import { PickerField } from '../form/PickerField';
import { DatePickerSheet } from './DatePickerSheet';

interface DateFieldProps extends FieldProps, DateRange {
  value: CalendarDate | undefined;
  onChange: (date: CalendarDate) => void;
}

export function DateField({
  value,
  onChange,
  minDate,
  maxDate,
  ...fieldProps
}: DateFieldProps): ReactNode {
  const { t, formatDate } = useLocale();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <PickerField
        {...fieldProps}
        icon="calendar-outline"
        value={value && formatDate(value, 'fullDate')}
        placeholder={t('calendar.chooseDate')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DatePickerSheet
          title={fieldProps.label}
          selectedDate={value}
          minDate={minDate}
          maxDate={maxDate}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
