import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';

import type { CalendarDate, CouponOffer } from '../services/generated';
import { addCalendarDays, toJapanDate, toJapanInstant } from './japanTime';
import { getHoursOnDate, type ShopSchedule } from './openingHours';

export const MAX_ADVANCE_DAYS = 90;

const SLOT_INTERVAL_MS = 30 * millisecondsInMinute;
/** Offered on every weekday for a shop that has not entered its weekly hours. */
const DEFAULT_HOURS = { opens: '09:00', closes: '18:00' };

export function hasSlotPassed(slot: string, now: Date): boolean {
  return new Date(slot) <= now;
}

/** Compares instants, since one instant has several RFC 3339 forms. Returns -1 without a match. */
export function findSlotIndex(slots: string[], slot: string): number {
  return slots.findIndex((candidate) => Date.parse(candidate) === Date.parse(slot));
}

/** Returns the index of the earlier choice that `slots[slotIndex]` repeats, or -1. Empty slots never match. */
export function findDuplicatedSlotIndex(slots: string[], slotIndex: number): number {
  const slot = slots[slotIndex];
  return slot ? findSlotIndex(slots.slice(0, slotIndex), slot) : -1;
}

export function isCouponValidOnSlot(coupon: CouponOffer, slot: string): boolean {
  const date = toJapanDate(slot);
  return coupon.validFrom <= date && date <= coupon.validTo;
}

function getBookableHours(
  schedule: ShopSchedule,
  date: CalendarDate,
): typeof DEFAULT_HOURS | undefined {
  if (schedule.weeklyHours.length > 0) return getHoursOnDate(schedule, date);
  return schedule.closedDates.includes(date) ? undefined : DEFAULT_HOURS;
}

/** Returns the start times on `date` that are in opening hours, in the future and at most 90 days ahead. */
export function listBookableSlots(schedule: ShopSchedule, date: CalendarDate, now: Date): string[] {
  const hours = getBookableHours(schedule, date);
  if (!hours) return [];

  const opensAtMs = toJapanInstant(date, hours.opens).getTime();
  const closesAtMs = toJapanInstant(date, hours.closes).getTime();
  const latestMs = now.getTime() + MAX_ADVANCE_DAYS * millisecondsInDay;
  const slots: string[] = [];
  for (let slotMs = opensAtMs; slotMs < closesAtMs; slotMs += SLOT_INTERVAL_MS) {
    if (slotMs > now.getTime() && slotMs <= latestMs) slots.push(new Date(slotMs).toISOString());
  }
  return slots;
}

/** Returns the dates that have a bookable slot, earliest first. */
export function listBookableDates(schedule: ShopSchedule, now: Date): CalendarDate[] {
  const today = toJapanDate(now);
  return Array.from({ length: MAX_ADVANCE_DAYS + 1 }, (_, dayOffset) =>
    addCalendarDays(today, dayOffset),
  ).filter((date) => listBookableSlots(schedule, date, now).length > 0);
}
