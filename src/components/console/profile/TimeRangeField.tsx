import { type ReactNode, useState } from 'react';

import { formatTimeRange, type TimeRange } from '../../../utils/weeklyHours';
import { PickerField } from '../../form/PickerField';
import { TimeRangeSheet } from './TimeRangeSheet';

interface TimeRangeFieldProps {
  label: string;
  value: TimeRange;
  onChange: (range: TimeRange) => void;
}

export function TimeRangeField({ label, value, onChange }: TimeRangeFieldProps): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <PickerField
        isLabelHidden
        label={label}
        icon="time-outline"
        value={formatTimeRange(value)}
        placeholder=""
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <TimeRangeSheet
          title={label}
          initialRange={value}
          onSelect={onChange}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
