import { SAMPLE_TIME, sampleCoupon, sampleShop } from '../../dev/stub/samples';
import {
  findSlotProblem,
  isCouponValidOnSlot,
  listBookableDates,
  listBookableSlots,
  suggestSlotDate,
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
  const slots = ['', '2027-02-10T06:00:00Z', '2027-02-10T15:00:00+09:00'];

  expect(findSlotProblem(slots, 2, now)).toEqual({ kind: 'duplicate', earlierIndex: 1 });
});

test('empty slots are not duplicates', () => {
  expect(findSlotProblem(['', '', ''], 2, now)).toBeUndefined();
});

test('a slot at the current time has passed', () => {
  expect(findSlotProblem([SAMPLE_TIME], 0, now)).toEqual({ kind: 'passed' });
});

test("only the first slot must be inside the coupon's validity", () => {
  const slots = ['2027-04-01T01:00:00Z', '2027-04-02T01:00:00Z'];

  const problemKinds = slots.map(
    (_, index) => findSlotProblem(slots, index, now, sampleCoupon)?.kind,
  );

  expect(problemKinds).toEqual(['outsideCoupon', undefined]);
});

test.each([
  ['no coupon', '2027-01-10', undefined],
  ['a coupon that ends today', '2027-01-09', { ...sampleCoupon, validTo: '2027-01-09' }],
  [
    'a coupon that starts on a closed day',
    '2027-01-14',
    { ...sampleCoupon, validFrom: '2027-01-13' },
  ],
  [
    'a coupon that starts after 90 days',
    '2027-01-10',
    { validFrom: '2027-05-01', validTo: '2027-05-31' },
  ],
])('with %s, the suggested date is %s', (_, expectedDate, coupon) => {
  expect(suggestSlotDate(listBookableDates(sampleShop, now), '2027-01-09', coupon)).toBe(
    expectedDate,
  );
});

test.each([
  ['2027-01-03T14:59:00Z', false],
  ['2027-01-03T15:00:00Z', true],
  ['2027-03-31T14:59:00Z', true],
  ['2027-03-31T15:00:00Z', false],
])('the validity of a coupon at %s follows the day in Japan', (slot, expected) => {
  expect(isCouponValidOnSlot(sampleCoupon, slot)).toBe(expected);
});
