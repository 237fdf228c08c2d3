import { addCalendarMonths, clampToRange, listMonthDates, overlapsRange } from './calendarMonth';

const range = { minDate: '2027-01-09', maxDate: '2027-04-09' };

test.each([
  ['2027-12', 1, '2028-01'],
  ['2027-01', -1, '2026-12'],
])('%s plus %i months is %s', (month, monthCount, expected) => {
  expect(addCalendarMonths(month, monthCount)).toBe(expected);
});

test.each([
  ['2027-02', '2027-02-28'],
  ['2028-02', '2028-02-29'],
  ['2027-12', '2027-12-31'],
])('the dates of %s end on %s', (month, expected) => {
  expect(listMonthDates(month).at(-1)).toBe(expected);
});

test.each(['2027', '2027-01', '2027-04', '2027-01-09', '2027-04-09'])(
  '%s overlaps the range',
  (period) => {
    expect(overlapsRange(period, range)).toBe(true);
  },
);

test.each(['2026', '2027-05', '2027-01-08', '2027-04-10'])('%s is outside the range', (period) => {
  expect(overlapsRange(period, range)).toBe(false);
});

test.each([
  ['2026-12-31', '2027-01-09'],
  ['2027-02-01', '2027-02-01'],
  ['2028-01-01', '2027-04-09'],
])('%s is clamped to %s', (date, expected) => {
  expect(clampToRange(date, range)).toBe(expected);
});
