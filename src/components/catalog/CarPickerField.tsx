import { type ReactNode, useState } from 'react';

import { useLocale } from '../../hooks/useLocale';
import type { CarName } from '../../services/generated';
import type { FieldProps } from '../form/Field';
import { PickerField } from '../form/PickerField';
import { CarPickerSheet } from './CarPickerSheet';

interface CarPickerFieldProps extends FieldProps {
  value: CarName | undefined;
  onChange: (car: CarName) => void;
}

export function CarPickerField({ value, onChange, ...fieldProps }: CarPickerFieldProps): ReactNode {
  const { t, formatCarName } = useLocale();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <PickerField
        {...fieldProps}
        value={value && formatCarName(value)}
        placeholder={t('catalog.placeholder')}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <CarPickerSheet onSelect={onChange} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
