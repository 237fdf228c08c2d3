import {
  addCalendarDays,
  countDaysBetween,
  formatJapanTime,
  toJapanDate,
  toJapanInstant,
} from './japanTime';

test('a slot is formatted in Japan time', () => {
  expect(formatJapanTime('2027-02-10T06:00:00Z', 'slot', 'en')).toBe('Wed, Feb 10 · 15:00');
  expect(formatJapanTime('2027-02-10T06:00:00Z', 'slot', 'ja')).toBe('2月10日(水) 15:00');
});

test('a calendar date is formatted as the same day in any zone', () => {
  expect(formatJapanTime('2027-09-30', 'fullDate', 'en')).toBe('Sep 30, 2027');
});

test('the date in Japan changes at 15:00 UTC', () => {
  expect(toJapanDate('2027-01-09T14:59:59Z')).toBe('2027-01-09');
  expect(toJapanDate('2027-01-09T15:00:00Z')).toBe('2027-01-10');
});

test('24:00 is the start of the next day', () => {
  expect(toJapanInstant('2027-01-09', '24:00')).toEqual(toJapanInstant('2027-01-10'));
});

test("day arithmetic ignores the phone's daylight saving change", () => {
  expect(addCalendarDays('2027-03-13', 3)).toBe('2027-03-16');
  expect(countDaysBetween('2027-03-13', '2027-03-16')).toBe(3);
});

test('a time that daylight saving skips in Los Angeles is formatted unchanged', () => {
  expect(formatJapanTime('2027-03-13T17:30:00Z', 'time', 'en')).toBe('2:30');
});
