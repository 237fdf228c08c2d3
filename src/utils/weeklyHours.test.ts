import { buildTimeOfDay, hasUniformHours, setOpenWeekdays } from './weeklyHours';

const sunday = { weekday: 0, opens: '10:00', closes: '15:00' };
const monday = { weekday: 1, opens: '08:30', closes: '19:00' };
const tuesday = { ...monday, weekday: 2 };

test('a newly opened day gets the most frequent hours', () => {
  expect(setOpenWeekdays([sunday, monday, tuesday], [0, 1, 2, 3])).toEqual([
    sunday,
    monday,
    tuesday,
    { ...monday, weekday: 3 },
  ]);
});

test('closing a day keeps the hours of the other days', () => {
  expect(setOpenWeekdays([sunday, monday, tuesday], [2, 0])).toEqual([sunday, tuesday]);
});

test('a week with one shorter day is not uniform', () => {
  expect(hasUniformHours([sunday, monday, tuesday])).toBe(false);
});

test('no time is later than 24:00', () => {
  expect(buildTimeOfDay('24', '30')).toBe('24:00');
});
