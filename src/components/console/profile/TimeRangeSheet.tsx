import { type ReactNode, useState } from 'react';

import { useLocale } from '../../../hooks/useLocale';
import { formatTimeOfDay } from '../../../utils/openingHours';
import {
  buildTimeOfDay,
  END_OF_DAY_HOUR,
  formatTimeRange,
  type TimeRange,
} from '../../../utils/weeklyHours';
import { Button } from '../../Button';
import { Field, FieldError } from '../../form/Field';
import { SegmentedControl } from '../../SegmentedControl';
import { Sheet } from '../../Sheet';
import { ChoiceGrid } from './ChoiceGrid';

const BOUNDS = ['opens', 'closes'] as const;
const OPENING_HOURS = Array.from({ length: 24 }, (_, hour) => String(hour).padStart(2, '0'));
const HOURS_BY_BOUND = {
  opens: OPENING_HOURS,
  closes: [...OPENING_HOURS.slice(1), END_OF_DAY_HOUR],
};
const MINUTES = ['00', '15', '30', '45'];

interface TimeRangeSheetProps {
  title: string;
  initialRange: TimeRange;
  onSelect: (range: TimeRange) => void;
  onClose: () => void;
}

export function TimeRangeSheet({
  title,
  initialRange,
  onSelect,
  onClose,
}: TimeRangeSheetProps): ReactNode {
  const { t } = useLocale();
  const [range, setRange] = useState(initialRange);
  const [bound, setBound] = useState<keyof TimeRange>('opens');
  const [hour = '', minute = ''] = range[bound].split(':');
  // Zero-padded HH:mm strings compare in time order.
  const isValid = range.opens < range.closes;

  function applyRange(): void {
    onClose();
    onSelect(range);
  }

  return (
    <Sheet
      title={title}
      onClose={onClose}
      toolbar={
        <SegmentedControl
          values={BOUNDS}
          selectedValue={bound}
          getLabel={(value) => t(`console.hours.${value}`, { time: formatTimeOfDay(range[value]) })}
          onChange={setBound}
        />
      }
      footer={
        <>
          {!isValid && <FieldError message={t('console.hours.closesTooEarly')} />}
          <Button
            label={t('console.hours.apply', { range: formatTimeRange(range) })}
            isDisabled={!isValid}
            onPress={applyRange}
          />
        </>
      }
    >
      <Field label={t('console.hours.hour')}>
        <ChoiceGrid
          role="radio"
          columnCount={6}
          values={HOURS_BY_BOUND[bound]}
          selectedValues={[hour]}
          getLabel={(value) => String(Number(value))}
          onPress={(value) => setRange({ ...range, [bound]: buildTimeOfDay(value, minute) })}
        />
      </Field>
      <Field label={t('console.hours.minute')}>
        <ChoiceGrid
          role="radio"
          columnCount={MINUTES.length}
          values={hour === END_OF_DAY_HOUR ? ['00'] : MINUTES}
          selectedValues={[minute]}
          getLabel={(value) => `:${value}`}
          onPress={(value) => setRange({ ...range, [bound]: buildTimeOfDay(hour, value) })}
        />
      </Field>
    </Sheet>
  );
}
