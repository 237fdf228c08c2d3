import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Calendar } from 'react-native-calendars';

import { useLocale } from '../../hooks/useLocale';
import { useToday } from '../../hooks/useToday';
import type { CalendarDate } from '../../services/generated';
import { MIN_TOUCH_SIZE, spacing } from '../../theme';
import {
  type CalendarMonth,
  clampToRange,
  type DateRange,
  getFirstDate,
  listMonthDates,
  overlapsRange,
  toCalendarMonth,
} from '../../utils/calendarMonth';
import { AppText } from '../AppText';
import { layout, Row } from '../Layout';
import { CalendarDay, WEEKEND_COLORS } from './CalendarDay';
import { CalendarPager } from './CalendarPager';

const WEEKDAYS = ['0', '1', '2', '3', '4', '5', '6'] as const;
const WEEKDAY_ROW_HEIGHT = 28;
const MAX_WEEK_COUNT = 6;
const CALENDAR_THEME = { calendarBackground: 'transparent', weekVerticalMargin: 0 };

interface MonthCalendarProps extends DateRange {
  selectedDate?: CalendarDate;
  /** For a choice of several dates. */
  selectedDates?: CalendarDate[];
  isDateDisabled?: (date: CalendarDate) => boolean;
  onSelect: (date: CalendarDate) => void;
  /** Defaults to the month of `selectedDate`, or else of today. */
  initialMonth?: CalendarMonth;
  /** Makes the title a button. Receives the visible month. */
  onPressTitle?: (month: CalendarMonth) => void;
}

/** One month of days. Dates are plain strings, so the phone's time zone has no effect. */
export function MonthCalendar({
  selectedDate,
  selectedDates,
  isDateDisabled,
  onSelect,
  initialMonth,
  onPressTitle,
  ...range
}: MonthCalendarProps): ReactNode {
  const today = useToday();
  const [month, setMonth] = useState(
    initialMonth ?? toCalendarMonth(clampToRange(selectedDate || today, range)),
  );
  const markedDates = Object.fromEntries(
    listMonthDates(month).map((date) => [
      date,
      {
        today: date === today,
        selected: date === selectedDate || selectedDates?.includes(date),
        disabled: !overlapsRange(date, range) || isDateDisabled?.(date),
      },
    ]),
  );

  return (
    <View style={styles.container}>
      <CalendarPager month={month} range={range} onChange={setMonth} onPressTitle={onPressTitle} />
      <Calendar
        // A mounted Calendar announces each new month in English, whatever the app's language.
        key={month}
        current={getFirstDate(month)}
        hideExtraDays
        markedDates={markedDates}
        customHeader={WeekdayRow}
        dayComponent={CalendarDay}
        onDayPress={(day) => onSelect(day.dateString)}
        theme={CALENDAR_THEME}
        style={styles.grid}
      />
    </View>
  );
}

function WeekdayRow(): ReactNode {
  const { t } = useLocale();

  return (
    <Row aria-hidden style={styles.weekdays}>
      {WEEKDAYS.map((weekday) => (
        <AppText
          key={weekday}
          variant="caption"
          color={WEEKEND_COLORS[weekday] ?? 'textMuted'}
          align="center"
          maxFontSizeMultiplier={1.3}
          style={layout.fill}
        >
          {t(`common.weekdays.${weekday}`)}
        </AppText>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  // Seven 44-point columns need part of the gutter on a 320-point screen.
  container: { marginHorizontal: -spacing.md },
  // The height is constant, so that a sheet's buttons stay in place from month to month.
  grid: {
    height: WEEKDAY_ROW_HEIGHT + MAX_WEEK_COUNT * MIN_TOUCH_SIZE,
    paddingLeft: 0,
    paddingRight: 0,
  },
  weekdays: { height: WEEKDAY_ROW_HEIGHT },
});
