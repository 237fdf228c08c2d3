import { type ReactNode, useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { useAdapters } from '../../../contexts/AdaptersContext';
import { useLocale } from '../../../hooks/useLocale';
import type { OpeningHours } from '../../../services/generated';
import { toggleItem } from '../../../utils/arrays';
import { WEEKDAYS } from '../../../utils/openingHours';
import {
  formatTimeRange,
  getMostFrequentTimeRange,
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

/** The narrowest screen on which seven 44-point tiles fit inside a card. */
const SINGLE_ROW_MIN_WIDTH = 370;

const MODES = ['uniform', 'perDay'] as const;
type Mode = (typeof MODES)[number];

interface WeeklyHoursFieldProps {
  value: OpeningHours[];
  onChange: (weeklyHours: OpeningHours[]) => void;
}

/** The open weekdays, with one time range for the whole week or one for each day. */
export function WeeklyHoursField({ value, onChange }: WeeklyHoursFieldProps): ReactNode {
  const { t } = useLocale();
  const rowCount = useWindowDimensions().width < SINGLE_ROW_MIN_WIDTH ? 2 : 1;
  const openWeekdays = WEEKDAYS.filter((weekday) => value.some((day) => day.weekday === weekday));

  return (
    <>
      <Field label={t('console.hours.openDays')}>
        <ChoiceGrid
          role="checkbox"
          columnCount={Math.ceil(WEEKDAYS.length / rowCount)}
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
  const { requestConfirmation } = useAdapters();
  const [mode, setMode] = useState<Mode>(hasUniformHours(value) ? 'uniform' : 'perDay');
  const mostFrequentRange = getMostFrequentTimeRange(value);

  function confirmUniformHours(): Promise<boolean> {
    return requestConfirmation({
      title: t('console.hours.unifyTitle'),
      message: t('console.hours.unifyMessage', { range: formatTimeRange(mostFrequentRange) }),
      confirmLabel: t('console.hours.unify'),
      cancelLabel: t('common.cancel'),
    });
  }

  async function changeMode(nextMode: Mode): Promise<void> {
    const overwritesHours = nextMode === 'uniform' && !hasUniformHours(value);
    if (overwritesHours && !(await confirmUniformHours())) return;
    setMode(nextMode);
    if (nextMode === 'uniform') onChange(setTimeRange(value, mostFrequentRange));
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
          value={mostFrequentRange}
          onChange={(range) => onChange(setTimeRange(value, range))}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  weekday: { minWidth: 36 },
});
