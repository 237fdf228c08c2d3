import { type ReactNode, useState } from 'react';

import { useLocale } from '../../hooks/useLocale';
import { useToday } from '../../hooks/useToday';
import { createThemedStyles, radii } from '../../theme';
import {
  type CalendarMonth,
  type DateRange,
  getCalendarYear,
  overlapsRange,
} from '../../utils/calendarMonth';
import { formatYearWithEra } from '../../utils/eraYear';
import { AppText } from '../AppText';
import { Column, layout, Row } from '../Layout';
import { SegmentedControl } from '../SegmentedControl';
import { Touchable } from '../Touchable';

const MONTH_NUMBERS = [
  '01',
  '02',
  '03',
  '04',
  '05',
  '06',
  '07',
  '08',
  '09',
  '10',
  '11',
  '12',
] as const;
/** From last year to the three years that a new car's inspection certificate lasts. */
const YEAR_OFFSETS = [-1, 0, 1, 2, 3];

interface MonthPickerProps {
  initialMonth: CalendarMonth;
  range: DateRange;
  onSelect: (month: CalendarMonth) => void;
}

export function MonthPicker({ initialMonth, range, onSelect }: MonthPickerProps): ReactNode {
  const styles = useStyles();
  const { t } = useLocale();
  const currentYear = getCalendarYear(useToday());
  const [year, setYear] = useState(String(getCalendarYear(initialMonth)));
  const years = YEAR_OFFSETS.map((offset) => String(currentYear + offset));

  return (
    <Column gap="md">
      <SegmentedControl
        values={years.filter((value) => overlapsRange(value, range))}
        selectedValue={year}
        getLabel={String}
        onChange={setYear}
      />
      <AppText variant="cardTitle" align="center">
        {formatYearWithEra(Number(year), t)}
      </AppText>
      <Row gap="sm" style={layout.wrap}>
        {MONTH_NUMBERS.map((monthNumber) => {
          const month = `${year}-${monthNumber}`;
          const isInitial = month === initialMonth;
          const isDisabled = !overlapsRange(month, range);
          return (
            <Touchable
              key={monthNumber}
              hasHaptics
              disabled={isDisabled}
              onPress={() => onSelect(month)}
              style={[styles.month, isInitial && styles.initial, isDisabled && styles.disabled]}
            >
              <AppText variant="cardTitle" weight={600} color={isInitial ? 'primary' : 'text'}>
                {t(`calendar.months.${monthNumber}`)}
              </AppText>
            </Touchable>
          );
        })}
      </Row>
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  month: {
    flexGrow: 1,
    flexBasis: '30%',
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: 55,
    borderWidth: 1.5,
    borderColor: colors.border,
    borderRadius: radii.field,
  },
  initial: { borderColor: colors.primary, backgroundColor: colors.primaryTint },
  disabled: { opacity: 0.3 },
}));
