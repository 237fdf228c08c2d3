import type { CalendarDate } from '../services/generated';
import { countDaysBetween, type DateStyle } from './japanTime';

const MAX_DAYS_WITHOUT_YEAR = 180;

/** Omits the year while `date` is near enough to `today` to be unambiguous. */
export function getCompactDateStyle(date: CalendarDate, today: CalendarDate): DateStyle {
  return Math.abs(countDaysBetween(today, date)) <= MAX_DAYS_WITHOUT_YEAR ? 'monthDay' : 'fullDate';
}
