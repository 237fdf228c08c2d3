import { sampleVehicle } from '../../dev/stub/samples';
import { completedBooking, confirmedBooking } from '../../test/bookingSamples';
import { suggestNextInspectionDue } from './nextInspection';

test.each([
  ['inside the window', '2027-01-05T01:00:00Z', '2029-02-20'],
  ['before the window', '2026-12-19T01:00:00Z', '2028-12-19'],
  ['after the due date', '2027-02-20T15:00:00Z', '2029-02-21'],
  ['on a leap day', '2028-02-29T01:00:00Z', '2030-02-28'],
])('an inspection %s, at %s, is next due on %s', (_, confirmedSlot, expectedDate) => {
  expect(suggestNextInspectionDue({ ...completedBooking, confirmedSlot }, sampleVehicle)).toBe(
    expectedDate,
  );
});

test.each([
  ['an inspection that is not completed', confirmedBooking, sampleVehicle],
  ['another service', { ...completedBooking, service: 'repair' }, sampleVehicle],
  [
    'a due date moved on by two years',
    completedBooking,
    { ...sampleVehicle, inspectionDue: '2029-02-20' },
  ],
  [
    'a due date moved on by one year',
    completedBooking,
    { ...sampleVehicle, inspectionDue: '2028-01-04' },
  ],
])('no due date is suggested for %s', (_, booking, vehicle) => {
  expect(suggestNextInspectionDue(booking, vehicle)).toBeUndefined();
});
