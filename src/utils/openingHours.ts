import type { CalendarDate, OpeningHours, Shop } from '../services/generated';
import { addCalendarDays, getWeekday, toJapanDate, toJapanInstant } from './japanTime';

export type ShopSchedule = Pick<Shop, 'weeklyHours' | 'closedDates'>;

export type OpenState =
  { status: 'unknown' } | { status: 'open'; closes: string } | { status: 'closed'; opensAt?: Date };

/** Weekday numbers in display order, Monday first. */
export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 0] as const;

const NEXT_OPENING_SEARCH_DAYS = 31;

/** Returns the hours on `date`, or undefined when the shop is closed that day. */
export function getHoursOnDate(
  schedule: ShopSchedule,
  date: CalendarDate,
): OpeningHours | undefined {
  if (schedule.closedDates.includes(date)) return undefined;
  return schedule.weeklyHours.find((hours) => hours.weekday === getWeekday(date));
}

export function getOpenState(schedule: ShopSchedule, now: Date): OpenState {
  if (schedule.weeklyHours.length === 0) return { status: 'unknown' };

  const today = toJapanDate(now);
  for (let dayOffset = 0; dayOffset < NEXT_OPENING_SEARCH_DAYS; dayOffset++) {
    const date = addCalendarDays(today, dayOffset);
    const hours = getHoursOnDate(schedule, date);
    if (!hours) continue;
    const opensAt = toJapanInstant(date, hours.opens);
    if (now < opensAt) return { status: 'closed', opensAt };
    if (now < toJapanInstant(date, hours.closes)) return { status: 'open', closes: hours.closes };
  }
  return { status: 'closed' };
}

/** Formats HH:mm without a leading zero. */
export function formatTimeOfDay(time: string): string {
  return time.replace(/^0/, '');
}
