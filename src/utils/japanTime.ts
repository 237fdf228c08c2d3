import { addHours } from 'date-fns/addHours';
import { formatInTimeZone } from 'date-fns-tz';
import { millisecondsInDay } from 'date-fns/constants';
import { enUS } from 'date-fns/locale/en-US';
import { ja } from 'date-fns/locale/ja';
import { parseISO } from 'date-fns/parseISO';

import type { CalendarDate, Language } from '../services/generated';

/** An offset, because a named zone goes through Intl, which is unreliable on Hermes. */
const JAPAN_OFFSET = '+09:00';
const JAPAN_OFFSET_HOURS = 9;

const DATE_PATTERNS = {
  time: { en: 'H:mm', ja: 'H:mm' },
  weekday: { en: 'EEE', ja: 'E曜' },
  monthDay: { en: 'MMM d', ja: 'M月d日' },
  monthDayTime: { en: 'MMM d, H:mm', ja: 'M月d日 H:mm' },
  weekdayMonthDay: { en: 'EEE, MMM d', ja: 'M月d日(E)' },
  slot: { en: 'EEE, MMM d · H:mm', ja: 'M月d日(E) H:mm' },
  yearMonth: { en: 'MMMM yyyy', ja: 'yyyy年M月' },
  fullDate: { en: 'MMM d, yyyy', ja: 'yyyy年M月d日' },
} satisfies Record<string, Record<Language, string>>;

export type DateStyle = keyof typeof DATE_PATTERNS;

/** Returns the instant of `time` (HH:mm) on `date` in Japan. */
export function toJapanInstant(date: CalendarDate, time = '00:00'): Date {
  return parseISO(`${date}T${time}${JAPAN_OFFSET}`);
}

/** Returns the calendar date in Japan at `instant`. */
export function toJapanDate(instant: Date | string): CalendarDate {
  return formatInTimeZone(instant, JAPAN_OFFSET, 'yyyy-MM-dd');
}

export function addCalendarDays(date: CalendarDate, dayCount: number): CalendarDate {
  return toJapanDate(new Date(toJapanInstant(date).getTime() + dayCount * millisecondsInDay));
}

/** Returns the number of days from `from` to `to`, negative when `to` is earlier. */
export function countDaysBetween(from: CalendarDate, to: CalendarDate): number {
  return (toJapanInstant(to).getTime() - toJapanInstant(from).getTime()) / millisecondsInDay;
}

/** Returns the weekday of `date`, with 0 for Sunday. */
export function getWeekday(date: CalendarDate): number {
  return new Date(`${date}T00:00:00Z`).getUTCDay();
}

/** Formats an instant or a calendar date in Japan time, whatever the phone's zone and calendar. */
export function formatJapanTime(
  value: Date | string,
  style: DateStyle,
  language: Language,
): string {
  const instant = typeof value === 'string' && !value.includes('T') ? toJapanInstant(value) : value;
  // formatInTimeZone adds an hour to a time that the phone's zone skips for daylight saving.
  const hour = addHours(instant, JAPAN_OFFSET_HOURS).getUTCHours();
  const pattern = DATE_PATTERNS[style][language].replace('H', String(hour));
  return formatInTimeZone(instant, JAPAN_OFFSET, pattern, {
    locale: language === 'ja' ? ja : enUS,
  });
}
