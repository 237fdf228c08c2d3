import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';

import type { CalendarDate, CouponOffer } from '../services/generated';
import { addCalendarDays, toJapanDate, toJapanInstant } from './japanTime';
import { getHoursOnDate, type ShopSchedule } from './openingHours';
import { DEFAULT_TIME_RANGE, type TimeRange } from './weeklyHours';

export const MAX_ADVANCE_DAYS = 90;

const SLOT_INTERVAL_MS = 30 * millisecondsInMinute;

export type SlotProblem =
  | { kind: 'duplicate'; earlierIndex: number }
  | { kind: 'passed' }
  | { kind: 'outsideCoupon'; coupon: CouponOffer };

export function hasSlotPassed(slot: string, now: Date): boolean {
  return new Date(slot) <= now;
}

/** Compares instants, since one instant has several RFC 3339 forms. Returns -1 without a match. */
export function findSlotIndex(slots: string[], slot: string): number {
  return slots.findIndex((candidate) => Date.parse(candidate) === Date.parse(slot));
}

function isCouponValidOnDate(coupon: CouponOffer, date: CalendarDate): boolean {
  return coupon.validFrom <= date && date <= coupon.validTo;
}

export function isCouponValidOnSlot(coupon: CouponOffer, slot: string): boolean {
  return isCouponValidOnDate(coupon, toJapanDate(slot));
}

/** Returns why `slots[slotIndex]` cannot be requested. An empty slot has no problem yet. */
export function findSlotProblem(
  slots: string[],
  slotIndex: number,
  now: Date,
  coupon: CouponOffer | undefined,
): SlotProblem | undefined {
  const slot = slots[slotIndex];
  if (!slot) return undefined;

  const earlierIndex = findSlotIndex(slots.slice(0, slotIndex), slot);
  if (earlierIndex !== -1) return { kind: 'duplicate', earlierIndex };
  if (hasSlotPassed(slot, now)) return { kind: 'passed' };
  if (slotIndex === 0 && coupon && !isCouponValidOnSlot(coupon, slot)) {
    return { kind: 'outsideCoupon', coupon };
  }
  return undefined;
}

/** A shop that has not entered its weekly hours offers the default range on every weekday. */
function getBookableHours(schedule: ShopSchedule, date: CalendarDate): TimeRange | undefined {
  if (schedule.weeklyHours.length > 0) return getHoursOnDate(schedule, date);
  return schedule.closedDates.includes(date) ? undefined : DEFAULT_TIME_RANGE;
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

/** Prefers a date on which `coupon` is valid, and then one after `today`, so that the shop has time to answer. */
export function suggestSlotDate(
  bookableDates: CalendarDate[],
  today: CalendarDate,
  coupon: CouponOffer | undefined,
): CalendarDate {
  const couponDates = bookableDates.filter((date) => coupon && isCouponValidOnDate(coupon, date));
  const candidateDates = couponDates.length > 0 ? couponDates : bookableDates;
  return candidateDates.find((date) => date > today) ?? today;
}
