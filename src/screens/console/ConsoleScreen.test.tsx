import { screen } from '@testing-library/react-native';

import { createPage, sampleCoupon, sampleStaff } from '../../../dev/stub/samples';
import {
  adapters,
  api,
  launchApp,
  pressButton,
  pressRadio,
  setOnline,
} from '../../../test/testApp';

async function openSegment(name) {
  await launchApp({ route: 'Console', account: sampleStaff });
  await pressRadio(name);
}

test("the header names the staff's shop", async () => {
  await openSegment('Requests');

  expect(await screen.findByRole('heading', { name: 'Kanda Motors' })).toBeVisible();
});

test('an empty record list leads to the editor', async () => {
  api.setResponse('GET /workrecords', createPage([]));
  await openSegment('Records');

  await pressButton('Post your first record');

  expect(await screen.findByRole('heading', { name: 'New work record' })).toBeVisible();
});

test('a state chip lists the coupons in that state', async () => {
  api.setResponse('GET /shops/{id}/coupons', ({ query }) =>
    createPage([{ ...sampleCoupon, title: `A ${query.state} coupon` }]),
  );
  await openSegment('Coupons');

  await pressRadio('Scheduled');

  expect(await screen.findByText('A scheduled coupon')).toBeVisible();
});

test('deactivating keeps edits that are newer than the list', async () => {
  api.setResponse('GET /coupons/{id}', { ...sampleCoupon, value: 7000 });
  await openSegment('Coupons');

  await pressButton(/^Deactivate/);

  await screen.findByText('Coupon deactivated and moved to Ended');
  expect(api.getRequests('PUT /coupons/{id}')[0].body).toMatchObject({
    active: false,
    value: 7000,
  });
});

test('a coupon stays active when the confirmation is declined', async () => {
  adapters.requestConfirmation.mockResolvedValue(false);
  await openSegment('Coupons');

  await pressButton(/^Deactivate/);

  expect(api.getRequests('PUT /coupons/{id}')).toEqual([]);
});

test('a failed deactivation is reported', async () => {
  api.setFault({ kind: 'fail' }, 'PUT /coupons/{id}');
  await openSegment('Coupons');

  await pressButton(/^Deactivate/);

  expect(await screen.findByText(/Couldn't send/)).toBeOnTheScreen();
});

test('an inactive coupon can be reactivated', async () => {
  const inactiveCoupon = { ...sampleCoupon, active: false };
  api.setResponse('GET /shops/{id}/coupons', createPage([inactiveCoupon]));
  api.setResponse('GET /coupons/{id}', inactiveCoupon);
  await openSegment('Coupons');

  await pressButton(/^Reactivate/);

  await screen.findByText('Coupon reactivated');
  expect(api.getRequests('PUT /coupons/{id}')[0].body.active).toBe(true);
});

test('an expired coupon offers new dates in place of reactivation', async () => {
  const expiredCoupon = { ...sampleCoupon, active: false, validTo: '2027-01-08' };
  api.setResponse('GET /shops/{id}/coupons', createPage([expiredCoupon]));

  await openSegment('Coupons');

  expect(await screen.findByRole('button', { name: /^Set new dates/ })).toBeVisible();
  expect(screen.queryByRole('button', { name: /^Reactivate/ })).toBeNull();
});

test('Deactivate is disabled offline', async () => {
  await openSegment('Coupons');
  await screen.findByRole('button', { name: /^Deactivate/ });

  await setOnline(false);

  expect(screen.getByRole('button', { name: /^Deactivate/ })).toBeDisabled();
});

test("the profile links to the customers' view of the shop", async () => {
  await openSegment('Profile');

  await pressButton('View as a customer');

  expect(await screen.findByRole('button', { name: /^Call/ })).toBeVisible();
});
