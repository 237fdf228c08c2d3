import { sampleVehicle } from '../../dev/stub/samples';
import { completedBooking, confirmedBooking } from '../../test/bookingSamples';
import { findInspectionBooking, suggestNextInspectionDue } from './nextInspection';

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

test.each([
  ['an upcoming inspection', confirmedBooking],
  ['a completed inspection whose due date is not updated', completedBooking],
])("%s is the vehicle's inspection booking", (_, booking) => {
  expect(findInspectionBooking([booking], sampleVehicle)).toBe(booking);
});

test.each([
  ['a repair', { service: 'repair' }],
  ["another vehicle's inspection", { vehicleId: 'another-id' }],
  ['a declined inspection', { status: 'declined' }],
  ['an inspection whose day has passed', { isPast: true }],
])("%s is not the vehicle's inspection booking", (_, overrides) => {
  expect(
    findInspectionBooking([{ ...confirmedBooking, ...overrides }], sampleVehicle),
  ).toBeUndefined();
});
