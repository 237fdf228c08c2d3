import { getCompactDateStyle } from './compactDate';

test.each([
  ['2026-12-22', 'monthDay'],
  ['2026-01-20', 'fullDate'],
  ['2028-01-05', 'fullDate'],
])('seen on 2027-01-09, %s uses the %s style', (date, expectedStyle) => {
  expect(getCompactDateStyle(date, '2027-01-09')).toBe(expectedStyle);
});
