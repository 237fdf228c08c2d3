import { getInspectionStatus } from './inspectionStatus';

const vehicle = { year: 2020, inspectionDue: '2027-04-30', inspectionWindowStart: '2027-02-28' };

test.each([
  ['2027-02-27', 'beforeWindow'],
  ['2027-02-28', 'inWindow'],
  ['2027-04-30', 'inWindow'],
  ['2027-05-01', 'overdue'],
])('on %s the phase is %s', (today, expected) => {
  expect(getInspectionStatus(vehicle, today).phase).toBe(expected);
});

test.each([
  ['2027-01-20', { kind: 'months', count: 3 }],
  ['2027-01-21', { kind: 'days', count: 99 }],
  ['2027-04-30', { kind: 'today', count: 0 }],
  ['2027-05-03', { kind: 'overdue', count: 3 }],
])('on %s the countdown is %o', (today, expected) => {
  expect(getInspectionStatus(vehicle, today).countdown).toEqual(expected);
});

test.each([
  ['2024-01-01', 0],
  ['2026-04-30', 0.5],
  ['2028-01-01', 1],
])('on %s the progress of a two-year certificate is %d', (today, expected) => {
  expect(getInspectionStatus(vehicle, today).progress).toBeCloseTo(expected);
});

test("a new car's first certificate runs for three years", () => {
  expect(getInspectionStatus({ ...vehicle, year: 2024 }, '2026-04-30').progress).toBeCloseTo(2 / 3);
});
