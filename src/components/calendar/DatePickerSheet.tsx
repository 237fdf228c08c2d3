import { type ReactNode, useState } from 'react';

import { useToday } from '../../hooks/useToday';
import type { CalendarDate } from '../../services/generated';
import { clampToRange, type DateRange, toCalendarMonth } from '../../utils/calendarMonth';
import { Sheet } from '../Sheet';
import { MonthCalendar } from './MonthCalendar';
import { MonthPicker } from './MonthPicker';

interface DatePickerSheetProps extends DateRange {
  title: string;
  selectedDate: CalendarDate | undefined;
  onSelect: (date: CalendarDate) => void;
  onClose: () => void;
}

/** Without a selected date it asks for the year and month first, so any date takes three taps. */
export function DatePickerSheet({
  title,
  selectedDate,
  onSelect,
  onClose,
  ...range
}: DatePickerSheetProps): ReactNode {
  const today = useToday();
  const [view, setView] = useState({
    month: toCalendarMonth(clampToRange(selectedDate || today, range)),
    isPickingMonth: !selectedDate,
  });

  function selectDate(date: CalendarDate): void {
    onClose();
    onSelect(date);
  }

  return (
    <Sheet title={title} onClose={onClose}>
      {view.isPickingMonth ? (
        <MonthPicker
          initialMonth={view.month}
          range={range}
          onSelect={(month) => setView({ month, isPickingMonth: false })}
        />
      ) : (
        <MonthCalendar
          {...range}
          initialMonth={view.month}
          selectedDate={selectedDate}
          onSelect={selectDate}
          onPressTitle={(month) => setView({ month, isPickingMonth: true })}
        />
      )}
    </Sheet>
  );
}
