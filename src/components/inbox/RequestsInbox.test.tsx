import { screen } from '@testing-library/react-native';

import { createPage, sampleBooking, sampleCoupon, sampleStaff } from '../../../dev/stub/samples';
import { completedBooking, confirmedBooking } from '../../../test/bookingSamples';
import {
  adapters,
  advanceTime,
  api,
  fillField,
  launchApp,
  pressButton,
  pressRadio,
  setOnline,
} from '../../../test/testApp';
import { REQUEST_TIMEOUT_MS } from '../../services/apiClient';

const getSentPatches = () => api.getRequests('PATCH /bookings/{id}').map(({ body }) => body);

async function openInbox(booking = sampleBooking) {
  api.setResponse('GET /bookings', createPage([booking]));
  api.setResponse('GET /bookings/{id}', booking);
  await launchApp({ route: 'Console', account: sampleStaff });
  await screen.findByText(/^Demo Owner/);
}

test('Confirm sends the chosen slot and the message', async () => {
  await openInbox();
  await pressRadio(/Sun, Jan 17/);
  await pressButton('Confirm');
  await fillField('Message to the customer', 'A loan car is ready.');

  await pressButton('Confirm booking');

  await screen.findByText('Booking confirmed');
  expect(getSentPatches()).toEqual([
    {
      status: 'confirmed',
      confirmedSlot: sampleBooking.preferredSlots[1],
      shopMessage: 'A loan car is ready.',
    },
  ]);
});

test('Decline sends a quick reason', async () => {
  await openInbox();
  await pressButton('Decline');
  await pressRadio('Fully booked');

  await pressButton('Decline request');

  await screen.findByText('Request declined');
  expect(getSentPatches()).toEqual([
    { status: 'declined', declineReason: expect.stringContaining('fully booked') },
  ]);
});

test('Decline needs a reason', async () => {
  await openInbox();
  await pressButton('Decline');
  await fillField('Reason', '  ');

  await pressButton('Decline request');

  expect(await screen.findByText('Give the customer a reason.')).toBeVisible();
});

test('a typed reason is kept when the sheet is closed and reopened', async () => {
  await openInbox();
  await pressButton('Decline');
  await fillField('Reason', 'The lift is being repaired.');

  await pressButton('Close');
  await pressButton('Decline');

  expect(screen.getByLabelText('Reason')).toHaveDisplayValue('The lift is being repaired.');
});

test('a failed answer shows its error in the sheet', async () => {
  api.setFault({ kind: 'fail' }, 'PATCH /bookings/{id}');
  await openInbox();
  await pressButton('Confirm');

  await pressButton('Confirm booking');

  expect(await screen.findByText(/^Couldn't send/)).toBeVisible();
});

test('an answer that times out after its sheet is closed still shows its error', async () => {
  api.setFault({ kind: 'delay', delayMs: 2 * REQUEST_TIMEOUT_MS }, 'PATCH /bookings/{id}');
  await openInbox();
  await pressButton('Confirm');
  await pressButton('Confirm booking');
  await pressButton('Close');

  await advanceTime(REQUEST_TIMEOUT_MS);

  expect(await screen.findByText(/^Couldn't send/)).toBeVisible();
});

test('confirming a request that was cancelled meanwhile shows its current state', async () => {
  await openInbox();
  api.setFault(
    { kind: 'refuse', problem: { status: 409, code: 'booking_status_conflict' } },
    'PATCH /bookings/{id}',
  );
  api.setResponse('GET /bookings/{id}', { ...sampleBooking, status: 'cancelled' });
  await pressButton('Confirm');

  await pressButton('Confirm booking');

  expect(await screen.findByText('The customer cancelled')).toBeVisible();
});

test('a slot shows how many confirmed bookings hold it', async () => {
  await openInbox({ ...sampleBooking, slotBookingCounts: [0, 2, 0] });

  expect(screen.getByRole('radio', { name: /Sun, Jan 17/ })).toHaveTextContent(/2 booked/);
});

describe('when the first slot has passed', () => {
  const preferredSlots = ['2027-01-08T01:00:00Z', ...sampleBooking.preferredSlots.slice(1)];

  beforeEach(() => openInbox({ ...sampleBooking, preferredSlots }));

  test('it cannot be chosen', () => {
    expect(screen.getByRole('radio', { name: /Fri, Jan 8/ })).toBeDisabled();
  });

  test('the second slot is selected', () => {
    expect(screen.getByRole('radio', { name: /Sun, Jan 17/ })).toBeChecked();
  });
});

test("a slot outside the coupon's validity is flagged", async () => {
  await openInbox({ ...sampleBooking, coupon: { ...sampleCoupon, validTo: '2027-01-17' } });

  expect(screen.getByText("The coupon isn't valid on this day.")).toBeVisible();
});

test('a request cannot be answered offline', async () => {
  await openInbox();

  await setOnline(false);

  expect(screen.getByRole('button', { name: 'Confirm' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Decline' })).toBeDisabled();
});

test('the unopened Confirmed view shows its bookings offline', async () => {
  await openInbox(confirmedBooking);
  await setOnline(false);

  await pressRadio('Confirmed');

  expect(await screen.findByText('Sun, Jan 17 · 14:00')).toBeVisible();
});

test('the call button dials the customer', async () => {
  await openInbox();

  await pressButton('Call Demo Owner');

  expect(adapters.linkOpener.openUrl).toHaveBeenCalledWith('tel:09000000001');
});

test('the inbox warns while push is denied', async () => {
  adapters.pushGateway.permission = 'denied';

  await openInbox();

  expect(await screen.findByText('Notifications are off in system settings')).toBeVisible();
});

test('Mark completed is not offered before the confirmed slot', async () => {
  await openInbox(confirmedBooking);

  expect(screen.queryByRole('button', { name: 'Mark completed' })).toBeNull();
});

test('Mark completed completes a booking whose slot has passed', async () => {
  await openInbox({ ...completedBooking, status: 'confirmed' });

  await pressButton('Mark completed');

  await screen.findByText('Marked as completed');
  expect(getSentPatches()).toEqual([{ status: 'completed' }]);
});

test('Mark completed leads to Post a work record', async () => {
  await openInbox({ ...completedBooking, status: 'confirmed' });
  api.setResponse('GET /bookings/{id}', completedBooking);

  await pressButton('Mark completed');

  expect(await screen.findByRole('button', { name: 'Post a work record' })).toBeVisible();
});

test('a completed booking offers staff a work record and no review', async () => {
  await openInbox(completedBooking);

  await pressButton(/Completed/);

  expect(await screen.findByRole('button', { name: 'Post a work record' })).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Write review' })).toBeNull();
});
