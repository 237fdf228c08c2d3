import type { OpeningHours } from '../services/generated';
import { formatTimeOfDay } from './openingHours';

export type TimeRange = Pick<OpeningHours, 'opens' | 'closes'>;

export const DEFAULT_TIME_RANGE: TimeRange = { opens: '09:00', closes: '18:00' };
export const END_OF_DAY_HOUR = '24';

function countDaysWithRange(weeklyHours: OpeningHours[], { opens, closes }: TimeRange): number {
  return weeklyHours.filter((day) => day.opens === opens && day.closes === closes).length;
}

/** Returns the most frequent range, or a default for a week without hours. */
export function getMostFrequentTimeRange(weeklyHours: OpeningHours[]): TimeRange {
  const [{ opens, closes } = DEFAULT_TIME_RANGE] = [...weeklyHours].sort(
    (first, second) =>
      countDaysWithRange(weeklyHours, second) - countDaysWithRange(weeklyHours, first),
  );
  return { opens, closes };
}

export function hasUniformHours(weeklyHours: OpeningHours[]): boolean {
  return (
    countDaysWithRange(weeklyHours, getMostFrequentTimeRange(weeklyHours)) === weeklyHours.length
  );
}

/** Returns a week that is open on exactly `weekdays`. A newly opened day gets the usual range. */
export function setOpenWeekdays(
  weeklyHours: OpeningHours[],
  weekdays: readonly number[],
): OpeningHours[] {
  const mostFrequentRange = getMostFrequentTimeRange(weeklyHours);
  return [...weekdays]
    .sort((first, second) => first - second)
    .map(
      (weekday) =>
        weeklyHours.find((day) => day.weekday === weekday) ?? { weekday, ...mostFrequentRange },
    );
}

/** Sets the range of `weekday`, or of every open day when `weekday` is undefined. */
export function setTimeRange(
  weeklyHours: OpeningHours[],
  { opens, closes }: TimeRange,
  weekday?: number,
): OpeningHours[] {
  return weeklyHours.map((day) =>
    weekday === undefined || day.weekday === weekday ? { ...day, opens, closes } : day,
  );
}

/** Joins zero-padded parts to HH:mm. The latest time is 24:00. */
export function buildTimeOfDay(hour: string, minute: string): string {
  return `${hour}:${hour === END_OF_DAY_HOUR ? '00' : minute}`;
}

export function formatTimeRange({ opens, closes }: TimeRange): string {
  return `${formatTimeOfDay(opens)} – ${formatTimeOfDay(closes)}`;
}
