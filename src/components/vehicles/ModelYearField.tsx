import { type ReactNode, useState } from 'react';

import { useLocale } from '../../hooks/useLocale';
import { useToday } from '../../hooks/useToday';
import { zVehicleInput } from '../../services/generated/zod.gen';
import { getCalendarYear } from '../../utils/calendarMonth';
import { formatYearWithEra } from '../../utils/eraYear';
import { PickerField } from '../form/PickerField';
import { OptionSheet } from '../OptionSheet';

const MIN_YEAR = Number(zVehicleInput.shape.year.minValue);

interface ModelYearFieldProps {
  value: number | undefined;
  error: string | undefined;
  onChange: (year: number) => void;
}

export function ModelYearField({ value, error, onChange }: ModelYearFieldProps): ReactNode {
  const { t } = useLocale();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const currentYear = getCalendarYear(useToday());

  return (
    <>
      <PickerField
        label={t('vehicles.year')}
        placeholder={t('vehicles.chooseYear')}
        value={value ? formatYearWithEra(value, t) : undefined}
        error={error}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <OptionSheet
          title={t('vehicles.year')}
          values={Array.from({ length: currentYear - MIN_YEAR + 1 }, (_, age) => currentYear - age)}
          selectedValue={value}
          getLabel={(year) => formatYearWithEra(year, t)}
          onSelect={onChange}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
