import type { ReactNode } from 'react';

import { Column } from './Layout';
import { RadioRow } from './RadioRow';
import { Sheet } from './Sheet';

interface OptionSheetProps<Value> {
  title: string;
  values: readonly Value[];
  selectedValue?: Value;
  getLabel: (value: Value) => string;
  onSelect: (value: Value) => void;
  onClose: () => void;
}

/** A single choice that closes when the user picks. */
export function OptionSheet<Value extends string | number>({
  title,
  values,
  selectedValue,
  getLabel,
  onSelect,
  onClose,
}: OptionSheetProps<Value>): ReactNode {
  function selectValue(value: Value): void {
    onClose();
    onSelect(value);
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <Column gap="sm" role="radiogroup">
        {values.map((value) => (
          <RadioRow
            key={value}
            label={getLabel(value)}
            isSelected={value === selectedValue}
            onPress={() => selectValue(value)}
          />
        ))}
      </Column>
    </Sheet>
  );
}
