import type { ReactNode } from 'react';

import { Chip, ChipGroup } from '../Chip';
import { Field, type FieldProps } from './Field';

interface OptionalChoiceFieldProps<Value> extends FieldProps {
  values: readonly Value[];
  selectedValue: Value | undefined;
  getLabel: (value: Value) => string;
  onChange: (value: Value | undefined) => void;
}

/** Chips of which at most one is selected. Tapping the selected chip clears it. */
export function OptionalChoiceField<Value extends string>({
  values,
  selectedValue,
  getLabel,
  onChange,
  ...fieldProps
}: OptionalChoiceFieldProps<Value>): ReactNode {
  return (
    <Field {...fieldProps}>
      <ChipGroup>
        {values.map((value) => (
          <Chip
            key={value}
            label={getLabel(value)}
            isSelected={value === selectedValue}
            onPress={() => onChange(value === selectedValue ? undefined : value)}
          />
        ))}
      </ChipGroup>
    </Field>
  );
}
