import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { useLocale } from '../../../hooks/useLocale';
import type { OpeningHours } from '../../../services/generated';
import { toggleItem } from '../../../utils/arrays';
import { WEEKDAYS } from '../../../utils/openingHours';
import {
  getUsualTimeRange,
  hasUniformHours,
  setOpenWeekdays,
  setTimeRange,
} from '../../../utils/weeklyHours';
import { AppText } from '../../AppText';
import { Field } from '../../form/Field';
import { Column, Row } from '../../Layout';
import { Notice } from '../../Notice';
import { SegmentedControl } from '../../SegmentedControl';
import { ChoiceGrid } from './ChoiceGrid';
import { TimeRangeField } from './TimeRangeField';

const MODES = ['uniform', 'perDay'] as const;
type Mode = (typeof MODES)[number];

interface WeeklyHoursFieldProps {
  value: OpeningHours[];
  onChange: (weeklyHours: OpeningHours[]) => void;
}

/** The open weekdays, with one time range for the whole week or one for each day. */
export function WeeklyHoursField({ value, onChange }: WeeklyHoursFieldProps): ReactNode {
  const { t } = useLocale();
  const openWeekdays = WEEKDAYS.filter((weekday) => value.some((day) => day.weekday === weekday));

  return (
    <>
      <Field label={t('console.hours.openDays')}>
        <ChoiceGrid
          role="checkbox"
          columnCount={WEEKDAYS.length}
          values={WEEKDAYS}
          selectedValues={openWeekdays}
          getLabel={(weekday) => t(`common.weekdays.${weekday}`)}
          onPress={(weekday) => onChange(setOpenWeekdays(value, toggleItem(openWeekdays, weekday)))}
        />
      </Field>
      {value.length > 0 ? (
        <TimeRangeFields value={value} onChange={onChange} />
      ) : (
        <Notice
          message={t('console.hours.noneSet')}
          action={{
            label: t('console.hours.selectAll'),
            onPress: () => onChange(setOpenWeekdays(value, WEEKDAYS)),
          }}
        />
      )}
    </>
  );
}

function TimeRangeFields({ value, onChange }: WeeklyHoursFieldProps): ReactNode {
  const { t } = useLocale();
  const [mode, setMode] = useState<Mode>(hasUniformHours(value) ? 'uniform' : 'perDay');
  const usualRange = getUsualTimeRange(value);

  function changeMode(nextMode: Mode): void {
    setMode(nextMode);
    if (nextMode === 'uniform') onChange(setTimeRange(value, usualRange));
  }

  function renderWeekday(weekday: (typeof WEEKDAYS)[number]): ReactNode {
    const hours = value.find((day) => day.weekday === weekday);
    if (!hours) return null;
    const weekdayName = t(`common.weekdays.${weekday}`);
    return (
      <Row key={weekday} gap="sm">
        <AppText aria-hidden variant="label" style={styles.weekday}>
          {weekdayName}
        </AppText>
        <Column fill>
          <TimeRangeField
            label={t('console.hours.onWeekday', { weekday: weekdayName })}
            value={hours}
            onChange={(range) => onChange(setTimeRange(value, range, weekday))}
          />
        </Column>
      </Row>
    );
  }

  return (
    <Column gap="sm">
      <SegmentedControl
        values={MODES}
        selectedValue={mode}
        getLabel={(option) => t(`console.hours.modes.${option}`)}
        onChange={changeMode}
      />
      {mode === 'perDay' ? (
        WEEKDAYS.map(renderWeekday)
      ) : (
        <TimeRangeField
          label={t('console.hours.title')}
          value={usualRange}
          onChange={(range) => onChange(setTimeRange(value, range))}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  weekday: { minWidth: 36 },
});
