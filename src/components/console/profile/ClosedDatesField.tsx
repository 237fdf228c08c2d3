import { type ReactNode, useState } from 'react';

import { useLocale } from '../../../hooks/useLocale';
import { useToday } from '../../../hooks/useToday';
import type { CalendarDate } from '../../../services/generated';
import { toggleItem } from '../../../utils/arrays';
import { Button } from '../../Button';
import { MonthCalendar } from '../../calendar/MonthCalendar';
import { Chip, ChipGroup } from '../../Chip';
import { Field } from '../../form/Field';
import { Sheet } from '../../Sheet';

interface ClosedDatesFieldProps {
  value: CalendarDate[];
  onChange: (dates: CalendarDate[]) => void;
  error?: string;
}

export function ClosedDatesField({ value, onChange, error }: ClosedDatesFieldProps): ReactNode {
  const { t, formatDate } = useLocale();
  const today = useToday();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function toggleDate(date: CalendarDate): void {
    onChange(toggleItem(value, date).sort());
  }

  return (
    <Field
      isOptional
      label={t('console.hours.closedDates')}
      hint={t('console.hours.closedDatesHint')}
      error={error}
    >
      <ChipGroup>
        {value.map((date) => (
          <Chip
            key={date}
            isSelected
            kind="checkbox"
            icon="close"
            label={formatDate(date, 'weekdayMonthDay')}
            onPress={() => toggleDate(date)}
          />
        ))}
        <Chip
          kind="button"
          icon="add"
          label={t('console.hours.addDates')}
          onPress={() => setIsSheetOpen(true)}
        />
      </ChipGroup>
      {isSheetOpen && (
        <Sheet
          title={t('console.hours.closedDates')}
          footer={<Button label={t('common.done')} onPress={() => setIsSheetOpen(false)} />}
          onClose={() => setIsSheetOpen(false)}
        >
          <MonthCalendar minDate={today} selectedDates={value} onSelect={toggleDate} />
        </Sheet>
      )}
    </Field>
  );
}
