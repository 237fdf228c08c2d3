import { sampleBooking, sampleShop } from '../../dev/stub/samples';
import { getBookingStage, listRequestCategories } from './bookingRules';

test.each([
  ['2027-01-23T00:29:00Z', 'requested'],
  ['2027-01-23T00:30:00Z', 'expired'],
])('at %s, a request whose last slot is at 00:30 UTC is %s', (now, expectedStage) => {
  expect(getBookingStage(sampleBooking, new Date(now))).toBe(expectedStage);
});

test("the categories of a request are the shop's, the prefilled one and other", () => {
  expect(listRequestCategories(sampleShop, 'repair', 'engine')).toEqual([
    'scratch_dent',
    'engine',
    'other',
  ]);
});

test('a prefilled category of another service is not offered', () => {
  expect(listRequestCategories(sampleShop, 'parts_install', 'engine')).not.toContain('engine');
});
