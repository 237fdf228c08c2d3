import { SAMPLE_TIME, sampleCoupon, sampleShop } from '../../dev/stub/samples';
import {
  findDuplicatedSlotIndex,
  isCouponValidOnSlot,
  listBookableDates,
  listBookableSlots,
} from './bookingSlots';
import { formatJapanTime } from './japanTime';

const now = new Date(SAMPLE_TIME);

function listTimes(schedule, date) {
  return listBookableSlots(schedule, date, now).map((slot) => formatJapanTime(slot, 'time', 'en'));
}

test('slots run every half hour from opening until before closing', () => {
  const weeklyHours = [{ weekday: 0, opens: '09:30', closes: '11:00' }];

  expect(listTimes({ weeklyHours, closedDates: [] }, '2027-01-10')).toEqual([
    '9:30',
    '10:00',
    '10:30',
  ]);
});

test("today's slots start after the current time", () => {
  expect(listTimes(sampleShop, '2027-01-09')[0]).toBe('10:30');
});

test('the last slot is exactly 90 days ahead', () => {
  const lastDate = listBookableDates(sampleShop, now).at(-1);

  expect(listBookableSlots(sampleShop, lastDate, now).at(-1)).toBe('2027-04-09T01:00:00.000Z');
});

test('a closed weekday is not bookable', () => {
  expect(listBookableDates(sampleShop, now)).not.toContain('2027-01-13');
});

test('a shop without weekly hours is bookable from 9:00 to 17:30', () => {
  const times = listTimes({ weeklyHours: [], closedDates: [] }, '2027-01-13');

  expect([times[0], times.at(-1)]).toEqual(['9:00', '17:30']);
});

test.each([
  ['with', sampleShop.weeklyHours],
  ['without', []],
])('a closed date has no slots at a shop %s weekly hours', (_, weeklyHours) => {
  expect(listTimes({ weeklyHours, closedDates: ['2027-01-10'] }, '2027-01-10')).toEqual([]);
});

test('two forms of one instant are duplicates', () => {
  expect(
    findDuplicatedSlotIndex(['', '2027-02-10T06:00:00Z', '2027-02-10T15:00:00+09:00'], 2),
  ).toBe(1);
});

test('empty slots are not duplicates', () => {
  expect(findDuplicatedSlotIndex(['', '', ''], 2)).toBe(-1);
});

test.each([
  ['2027-01-03T14:59:00Z', false],
  ['2027-01-03T15:00:00Z', true],
  ['2027-03-31T14:59:00Z', true],
  ['2027-03-31T15:00:00Z', false],
])('the validity of a coupon at %s follows the day in Japan', (slot, expected) => {
  expect(isCouponValidOnSlot(sampleCoupon, slot)).toBe(expected);
});
