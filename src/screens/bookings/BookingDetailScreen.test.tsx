import { act, screen } from '@testing-library/react-native';

import {
  sampleBooking,
  sampleCoupon,
  sampleNotification,
  sampleOwner,
  sampleReview,
} from '../../../dev/stub/samples';
import { completedBooking, confirmedBooking, expiredBooking } from '../../../test/bookingSamples';
import {
  adapters,
  api,
  fillField,
  launchApp,
  pressButton,
  pressRadio,
} from '../../../test/testApp';

function openBooking(booking, route = 'BookingDetail') {
  api.setResponse('GET /bookings/{id}', booking);
  return launchApp({ route, params: { bookingId: booking.id }, account: sampleOwner });
}

test('a push updates the open booking', async () => {
  await openBooking(sampleBooking);
  await screen.findByText('Waiting for the shop');
  api.setResponse('GET /bookings/{id}', confirmedBooking);

  await act(async () =>
    adapters.pushGateway.emitMessage({
      ...sampleNotification,
      data: sampleNotification,
      wasOpened: false,
    }),
  );

  expect(await screen.findByText('The shop confirmed your 2nd choice')).toBeVisible();
});

test("a declined booking shows the shop's reason", async () => {
  await openBooking({
    ...sampleBooking,
    status: 'declined',
    declineReason: 'We are fully booked.',
  });

  expect(await screen.findByText('We are fully booked.')).toBeVisible();
});

test('an expired coupon still shows on its booking', async () => {
  await openBooking({ ...completedBooking, coupon: { ...sampleCoupon, validTo: '2027-01-08' } });

  expect(await screen.findByText('Code SHAKEN5000')).toBeVisible();
});

test('a cancellation that is too late offers to call the shop', async () => {
  api.setFault(
    { kind: 'refuse', problem: { code: 'cancellation_too_late' } },
    'PATCH /bookings/{id}',
  );
  await openBooking(confirmedBooking);
  await pressButton('Cancel booking');

  await pressButton('Call');

  expect(adapters.linkOpener.openUrl).toHaveBeenCalledWith('tel:0300000001');
});

test('a request whose slots have all passed says so', async () => {
  await openBooking(expiredBooking);

  expect(await screen.findByText('These times have passed')).toBeVisible();
});

test('Request again prefills the form from the booking', async () => {
  await openBooking({ ...expiredBooking, couponId: sampleCoupon.id, coupon: sampleCoupon });

  await pressButton('Request again');

  expect(await screen.findByText('¥5,000 off · Early inspection deal')).toBeVisible();
  expect(screen.getByLabelText('Note for the shop')).toHaveDisplayValue(sampleBooking.note);
});

test('Request again omits a coupon that has expired', async () => {
  const coupon = { ...sampleCoupon, validTo: '2027-01-08' };
  await openBooking({ ...expiredBooking, couponId: coupon.id, coupon });

  await pressButton('Request again');
  await screen.findByRole('button', { name: 'Send request' });

  expect(screen.queryByRole('button', { name: 'Remove the coupon' })).toBeNull();
});

test('a completed inspection opens the vehicle with the due date two years on', async () => {
  await openBooking(completedBooking);

  await pressButton('Update the due date');

  expect(await screen.findByText('Feb 20, 2029')).toBeVisible();
});

describe('Write review', () => {
  async function postReview(text) {
    await pressRadio('4 stars');
    await fillField('Your review', text);
    await pressButton('Post review');
  }

  test('a posted review replaces Write review with its rating', async () => {
    await openBooking(completedBooking);
    await pressButton('Write review');
    api.setResponse('POST /reviews', ({ body }) => {
      api.setResponse('GET /bookings/{id}', { ...completedBooking, reviewRating: body.rating });
      return { ...sampleReview, ...body };
    });

    await postReview('Ready the same day.');

    expect(await screen.findByRole('img', { name: '4 stars' })).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Write review' })).toBeNull();
  });

  test('surrounding spaces do not count towards the minimum length', async () => {
    await openBooking(completedBooking, 'WriteReview');

    await postReview('   Good     ');

    expect(await screen.findByText('Enter at least 10 characters.')).toBeVisible();
  });

  test('a link to the review form of a confirmed booking shows no form', async () => {
    await openBooking(confirmedBooking, 'WriteReview');

    expect(await screen.findByText(/once the shop has completed your booking/)).toBeVisible();
  });
});
