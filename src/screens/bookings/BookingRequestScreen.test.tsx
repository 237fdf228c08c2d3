import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  createPage,
  sampleBooking,
  sampleCoupon,
  sampleOwner,
  sampleShop,
  sampleStaff,
  sampleVehicle,
} from '../../../dev/stub/samples';
import { returnToForeground } from '../../../test/accountSteps';
import {
  adapters,
  advanceTime,
  api,
  fillField,
  launchApp,
  openRoute,
  pressButton,
  pressRadio,
  setOnline,
  user,
} from '../../../test/testApp';
import { REQUEST_TIMEOUT_MS } from '../../services/apiClient';

const secondVehicle = {
  ...sampleVehicle,
  id: '11111111-8f5a-4c57-9d0e-3f1a2b3c4d5e',
  model: 'Aqua',
};
const defaultPrefill = { shopId: sampleShop.id, service: 'inspection' };

const getSentRequests = () => api.getRequests('POST /bookings');
const getIdempotencyKeys = () =>
  getSentRequests().map(({ headers }) => headers.get('Idempotency-Key'));
const findMyBookings = () => screen.findByRole('heading', { name: 'My bookings' });

function openForm(prefill = {}, account = sampleOwner) {
  return launchApp({ route: 'BookingRequest', params: { ...defaultPrefill, ...prefill }, account });
}

async function pressLabels(labels) {
  for (const label of labels) await user.press(screen.getByLabelText(label));
}

/** Picks `times` on the day that the sheet preselects, Sunday, January 10. */
async function chooseTimes(times = ['9:00', '10:00', '11:00']) {
  await pressButton(/^1st choice/);
  await pressLabels(times);
}

describe('sending', () => {
  test('a request carries the prefilled job and the chosen slots in Japan time', async () => {
    await openForm({ service: 'repair', category: 'scratch_dent' });
    await chooseTimes(['9:00', '18:30']);
    await pressLabels(['Sat, Jan 16', '15:00']);

    await pressButton('Send request');

    await findMyBookings();
    expect(getSentRequests()[0].body).toEqual({
      shopId: sampleShop.id,
      vehicleId: sampleVehicle.id,
      service: 'repair',
      category: 'scratch_dent',
      preferredSlots: [
        '2027-01-10T00:00:00.000Z',
        '2027-01-10T09:30:00.000Z',
        '2027-01-16T06:00:00.000Z',
      ],
      note: '',
      contactName: sampleOwner.displayName,
      contactPhone: sampleOwner.phone,
    });
  });

  test('a sent request asks for push permission', async () => {
    await openForm();
    await chooseTimes();
    expect(adapters.pushGateway.permission).toBe('undetermined');

    await pressButton('Send request');

    await waitFor(() => expect(adapters.pushGateway.permission).toBe('granted'));
  });

  test('the next form starts with the name that the server saved', async () => {
    await openForm();
    await chooseTimes();
    adapters.pushGateway.promptAnswer = 'denied';
    api.setResponse('GET /account', { ...sampleOwner, displayName: 'Weekend driver' });
    await pressButton('Send request');
    await screen.findByText('Requested');

    await openRoute('BookingRequest', defaultPrefill);

    expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Weekend driver');
  });

  test('a sent request returns My bookings to the All segment', async () => {
    await launchApp({ route: 'Bookings', account: sampleOwner });
    await pressRadio('Past');
    await openRoute('BookingRequest', defaultPrefill);
    await chooseTimes();

    await pressButton('Send request');

    expect(await screen.findByRole('radio', { name: 'All' })).toBeChecked();
  });

  test('staff who book another shop land on My bookings', async () => {
    api.setResponse('GET /shops/{id}', { ...sampleShop, id: '2' });
    await openForm({ shopId: '2' }, sampleStaff);
    await chooseTimes();

    await pressButton('Send request');

    expect(await findMyBookings()).toBeVisible();
  });

  test('a double tap uses one idempotency key', async () => {
    await openForm();
    await chooseTimes();
    const sendButton = screen.getByRole('button', { name: 'Send request' });

    await act(async () => {
      fireEvent.press(sendButton);
      fireEvent.press(sendButton);
    });

    await findMyBookings();
    expect([...new Set(getIdempotencyKeys())]).toEqual([expect.any(String)]);
  });

  test('a resubmit after a timeout uses the same idempotency key', async () => {
    await openForm();
    await chooseTimes();
    api.setFault({ kind: 'delay', delayMs: 2 * REQUEST_TIMEOUT_MS }, 'POST /bookings');
    await pressButton('Send request');
    await advanceTime(REQUEST_TIMEOUT_MS);
    api.clearFaults();

    await pressButton('Send request');

    await findMyBookings();
    const [firstKey] = getIdempotencyKeys();
    expect(getIdempotencyKeys()).toEqual([expect.any(String), firstKey]);
  });

  test('a failed request keeps the form as typed', async () => {
    api.setFault({ kind: 'fail' }, 'POST /bookings');
    await openForm();
    await chooseTimes();
    await fillField('Note for the shop', 'The brakes squeak.');

    await pressButton('Send request');

    expect(await screen.findByText(/^Couldn't send/)).toBeVisible();
    expect(screen.getByLabelText('Note for the shop')).toHaveDisplayValue('The brakes squeak.');
    expect(screen.getByText('Sun, Jan 10 · 11:00')).toBeVisible();
  });

  test('a failed request is not sent again, also after a reconnection', async () => {
    api.setFault({ kind: 'fail' }, 'POST /bookings');
    await openForm();
    await chooseTimes();
    await pressButton('Send request');

    await setOnline(false);
    await setOnline(true);
    await advanceTime(REQUEST_TIMEOUT_MS);

    expect(getSentRequests()).toHaveLength(1);
  });

  test('a tap on Send request while offline is not queued', async () => {
    await openForm();
    await chooseTimes();
    await setOnline(false);

    await pressButton('Send request');
    await setOnline(true);
    await advanceTime(REQUEST_TIMEOUT_MS);

    expect(getSentRequests()).toEqual([]);
  });

  test("the server's error for a slot shows until that slot changes", async () => {
    const errors = [
      { field: 'preferredSlots.2', code: 'slot_too_far_ahead', detail: 'Too far ahead.' },
    ];
    api.setFault({ kind: 'refuse', problem: { status: 400, errors } }, 'POST /bookings');
    await openForm();
    await chooseTimes();
    await pressButton('Send request');
    // Under the field, and above the submit button.
    expect(await screen.findAllByText('Too far ahead.')).toHaveLength(2);

    await pressButton(/^3rd choice/);
    await user.press(screen.getByLabelText('12:00'));

    expect(screen.queryByText('Too far ahead.')).toBeNull();
  });

  test('a reused idempotency key offers the booking that was already sent', async () => {
    const problem = { status: 409, code: 'idempotency_key_reused', bookingId: sampleBooking.id };
    api.setFault({ kind: 'refuse', problem }, 'POST /bookings');
    await openForm();
    await chooseTimes();
    await pressButton('Send request');

    await pressButton('View the request you sent');

    expect(await screen.findByText('Waiting for the shop')).toBeVisible();
  });
});

describe('slots', () => {
  test('a duplicate slot shows its error before a submit', async () => {
    await openForm();

    await chooseTimes(['9:00', '9:00']);

    expect(screen.getByText('Choose a time different from your 1st choice.')).toBeVisible();
  });

  test("the shop's closed day cannot be chosen", async () => {
    await openForm();

    await pressButton(/^1st choice/);

    expect(screen.getByLabelText('Wed, Jan 13')).toBeDisabled();
  });

  test("a later slot outside the coupon's validity is flagged", async () => {
    api.setResponse('GET /coupons/{id}', { ...sampleCoupon, validTo: '2027-01-10' });
    await openForm({ couponId: sampleCoupon.id });
    await chooseTimes(['9:00', '10:00']);

    await pressLabels(['Mon, Jan 11', '9:00']);

    expect(screen.getByText("The coupon isn't valid on this day.")).toBeVisible();
  });

  test('a request with a duplicate slot is not sent', async () => {
    await openForm();
    await chooseTimes(['9:00', '10:00', '9:00']);

    await pressButton('Send request');

    expect(getSentRequests()).toEqual([]);
  });

  test('a request whose slot passed while the form was open is not sent', async () => {
    await openForm();
    await chooseTimes();
    jest.setSystemTime(new Date('2027-01-10T00:00:00Z'));
    await returnToForeground();

    await pressButton('Send request');

    expect(getSentRequests()).toEqual([]);
  });
});

describe("a first slot outside the coupon's validity", () => {
  beforeEach(async () => {
    api.setResponse('GET /coupons/{id}', { ...sampleCoupon, validTo: '2027-01-10' });
    await openForm({ couponId: sampleCoupon.id });
    await pressButton(/^1st choice/);
    await pressLabels(['Mon, Jan 11', '9:00', '10:00', '11:00']);
  });

  test('shows its error before a submit', () => {
    expect(screen.getByText(/^The coupon is valid Jan 4 – Jan 10\./)).toBeVisible();
  });

  test('is not sent', async () => {
    await pressButton('Send request');

    expect(getSentRequests()).toEqual([]);
  });

  test.each([
    ['removing the coupon', () => pressButton('Remove the coupon')],
    ['changing the service', () => pressRadio('Repair')],
  ])('is no longer an error after %s', async (_, detachCoupon) => {
    await pressButton('Send request');

    await detachCoupon();

    await waitFor(() =>
      expect(screen.queryByText(/^The coupon is valid|Check the highlighted fields/)).toBeNull(),
    );
  });
});

describe('vehicle, service and coupon', () => {
  test('of several vehicles, an inspection selects the one that is due first', async () => {
    api.setResponse('GET /vehicles', createPage([sampleVehicle, secondVehicle]));

    await openForm();

    expect(await screen.findByRole('radio', { name: /Prius/ })).toBeChecked();
  });

  test("an inspection slot after the vehicle's due date is flagged", async () => {
    api.setResponse(
      'GET /vehicles',
      createPage([{ ...sampleVehicle, inspectionDue: '2027-01-10' }]),
    );
    await openForm();
    await chooseTimes(['9:00', '10:00']);

    await pressLabels(['Mon, Jan 11', '9:00']);

    expect(screen.getByText(/after.*Jan 10/i)).toBeVisible();
  });

  test('of several vehicles, a repair selects none', async () => {
    api.setResponse('GET /vehicles', createPage([sampleVehicle, secondVehicle]));
    await openForm({ service: 'repair' });
    await screen.findByRole('radio', { name: /Aqua/ });

    await pressButton('Send request');

    expect(await screen.findByText('Choose a vehicle.')).toBeVisible();
  });

  test('a vehicle added from the form is selected', async () => {
    await openForm();
    await pressButton('Add a vehicle');
    await pressButton(/^Make and model/);
    await pressButton(/^Toyota/);
    await pressButton(/^Aqua/);
    await pressButton(/^Year/);
    await pressRadio('2027 (Reiwa 9)');
    await pressButton(/^Inspection due date/);
    await pressButton('Feb');
    await pressRadio('Sat, Feb 20');
    api.setResponse('PUT /vehicles/{id}', secondVehicle);
    api.setResponse('GET /vehicles', createPage([sampleVehicle, secondVehicle]));

    await pressButton('Save');

    expect(await screen.findByRole('radio', { name: /Aqua/ })).toBeChecked();
  });

  test("only the shop's services are offered", async () => {
    api.setResponse('GET /shops/{id}', { ...sampleShop, purposes: ['oil_change'] });

    await openForm();

    expect(await screen.findByRole('radio', { name: 'Oil' })).toBeChecked();
    expect(screen.queryByRole('radio', { name: 'Inspection' })).toBeNull();
  });

  test('choosing a coupon selects its service', async () => {
    await openForm({ service: undefined });
    await pressButton(/Add a coupon/);

    await pressButton(/Early inspection deal/);

    expect(screen.getByRole('radio', { name: 'Inspection' })).toBeChecked();
  });

  test('choosing a coupon shows no error under the slots that are still empty', async () => {
    await openForm({ service: undefined });
    await pressButton(/Add a coupon/);

    await pressButton(/Early inspection deal/);

    expect(screen.queryByText('Choose a date and time.')).toBeNull();
  });

  test('changing the service removes the coupon', async () => {
    await openForm({ couponId: sampleCoupon.id });
    await screen.findByText('¥5,000 off · Early inspection deal');

    await pressRadio('Repair');

    expect(screen.queryByText('¥5,000 off · Early inspection deal')).toBeNull();
  });

  test('a shop without staff offers Call in place of the form', async () => {
    api.setResponse('GET /shops/{id}', { ...sampleShop, acceptsBookings: false });

    await openForm();

    expect(await screen.findByRole('button', { name: 'Call to book' })).toBeVisible();
  });
});
