import { screen } from '@testing-library/react-native';

import { createPage, sampleOwner } from '../../../dev/stub/samples';
import { completedBooking, confirmedBooking } from '../../../test/bookingSamples';
import {
  adapters,
  api,
  launchApp,
  openRoute,
  pressButton,
  pressRadio,
  restartApp,
  setOnline,
} from '../../../test/testApp';

const openBookings = () => launchApp({ route: 'Bookings', account: sampleOwner });

async function restartOffline() {
  const pastBooking = { ...completedBooking, id: '52' };
  const bookingsByView = {
    all: [confirmedBooking, pastBooking],
    upcoming: [confirmedBooking],
    past: [pastBooking],
  };
  api.setResponse('GET /bookings', ({ query }) => createPage(bookingsByView[query.view]));
  await openBookings();
  await screen.findByText('Confirmed');
  await setOnline(false);
  await restartApp();
  await openRoute('Bookings');
}

test('a guest is asked to sign in', async () => {
  await launchApp({ route: 'Bookings' });

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeVisible();
  expect(api.getRequests('GET /bookings')).toEqual([]);
});

test('the slot 2027-02-10T06:00:00Z shows as February 10, 15:00', async () => {
  api.setResponse(
    'GET /bookings',
    createPage([{ ...confirmedBooking, confirmedSlot: '2027-02-10T06:00:00Z' }]),
  );

  await openBookings();

  expect(await screen.findByText('Wed, Feb 10 · 15:00')).toBeVisible();
});

test.each([
  ['Upcoming', 'Confirmed'],
  ['Past', 'Completed'],
])(
  'the unopened segment %s shows its bookings after an offline restart',
  async (segment, expectedStatus) => {
    await restartOffline();

    await pressRadio(segment);

    expect(await screen.findByText(/^(Confirmed|Completed)$/)).toHaveTextContent(expectedStatus);
  },
);

test.each(['Cancel', 'Write review'])('%s is disabled after an offline restart', async (name) => {
  await restartOffline();

  expect(await screen.findByRole('button', { name })).toBeDisabled();
});

test('a booking opens read-only after an offline restart', async () => {
  await restartOffline();

  await pressButton(/Confirmed/);

  expect(await screen.findByRole('button', { name: 'Cancel booking' })).toBeDisabled();
});

test('a cancellation shows in the list even when the refetch fails', async () => {
  await openBookings();
  await screen.findByText('Requested');
  api.setFault({ kind: 'fail' }, 'GET /bookings');

  await pressButton('Cancel');

  expect(await screen.findByText('Cancelled')).toBeVisible();
});

test('Cancel sends nothing when the user keeps the booking', async () => {
  adapters.requestConfirmation.mockResolvedValue(false);
  await openBookings();

  await pressButton('Cancel');

  expect(adapters.requestConfirmation).toHaveBeenCalled();
  expect(api.getRequests('PATCH /bookings/{id}')).toEqual([]);
});
