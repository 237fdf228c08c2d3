import type { CalendarDate } from '../services/generated';
import { addCalendarDays, countDaysBetween } from './japanTime';

/** A month as YYYY-MM. Like calendar dates, months compare correctly as strings. */
export type CalendarMonth = string;

/** Both limits are inclusive. */
export interface DateRange {
  minDate?: CalendarDate;
  maxDate?: CalendarDate;
}

export function toCalendarMonth(date: CalendarDate): CalendarMonth {
  return date.slice(0, 'YYYY-MM'.length);
}

export function getCalendarYear(dateOrMonth: CalendarDate | CalendarMonth): number {
  return Number(dateOrMonth.slice(0, 'YYYY'.length));
}

export function getFirstDate(month: CalendarMonth): CalendarDate {
  return `${month}-01`;
}

export function addCalendarMonths(month: CalendarMonth, monthCount: number): CalendarMonth {
  const firstDay = new Date(`${getFirstDate(month)}T00:00:00Z`);
  firstDay.setUTCMonth(firstDay.getUTCMonth() + monthCount);
  return toCalendarMonth(firstDay.toISOString());
}

export function listMonthDates(month: CalendarMonth): CalendarDate[] {
  const firstDate = getFirstDate(month);
  const dayCount = countDaysBetween(firstDate, getFirstDate(addCalendarMonths(month, 1)));
  return Array.from({ length: dayCount }, (_, index) => addCalendarDays(firstDate, index));
}

/** Returns true if `period` (YYYY, YYYY-MM or YYYY-MM-DD) has a day inside the range. */
export function overlapsRange(period: string, { minDate, maxDate }: DateRange): boolean {
  return (
    (!minDate || period >= minDate.slice(0, period.length)) &&
    (!maxDate || period <= maxDate.slice(0, period.length))
  );
}

export function clampToRange(date: CalendarDate, { minDate, maxDate }: DateRange): CalendarDate {
  if (minDate && date < minDate) return minDate;
  return maxDate && date > maxDate ? maxDate : date;
}
