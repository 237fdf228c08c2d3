import { randomUUID } from 'node:crypto';

import { formatJapanTime } from '../src/utils/japanTime';
import { ApiClient, createUniqueEmail } from './support/ApiClient';
import {
  createConfirmedBooking,
  createOwnerWithVehicle,
  createRequestedBooking,
  getStaffShopId,
  tapTimeChips,
} from './support/bookings';
import { expect, test } from './support/fixtures';

async function openSlotSheet(phone, owner) {
  await phone.launch(`/shops/${getStaffShopId()}`, { client: owner });
  await phone.tapButton('Book');
  // The vehicles and coupons load after the form and shift the fields below them.
  await expect(phone.getByRole('radio', /^Aqua/)).toBeChecked();
  await phone.getByRole('button', /^Add a coupon/).waitFor();
  await phone.tapRadio('Inspection');
  await phone.tapButton(/^1st choice/);
}

/** Scrolls until the virtualised list has mounted the request's row. */
async function openInboxRequest(phone, booking) {
  const row = phone.getByRole('button', new RegExp(booking.vehicle.model));
  await phone.getByRole('radiogroup', 'Choose a time').hover();
  await expect(async () => {
    await phone.page.mouse.wheel(0, 400);
    await expect(row).toBeVisible({ timeout: 1000 });
  }).toPass();
  await row.click();
}

test('acceptance check 6: booking submission', async ({ phone }) => {
  const { owner } = await createOwnerWithVehicle();
  await openSlotSheet(phone, owner);
  await tapTimeChips(phone, [0, 2, 4]);

  await phone.tapButton('Send request');

  await expect(phone.getByRole('heading', 'My bookings')).toBeVisible();
  await expect(phone.getByRole('button', /^Inspection Kanda Motors Requested/)).toBeVisible();
  expect((await owner.get('/bookings')).items).toMatchObject([{ status: 'requested' }]);
});

test('acceptance check 7: duplicate slots', async ({ phone }) => {
  const { owner } = await createOwnerWithVehicle();
  await openSlotSheet(phone, owner);
  await tapTimeChips(phone, [0, 2, 2]);

  await phone.tapButton('Send request');

  await expect(phone.getByText('Choose a time different from your 2nd choice.')).toBeVisible();
  await expect(phone.getByText('Check the highlighted fields.')).toBeVisible();
  expect((await owner.get('/bookings')).items).toEqual([]);
});

test('acceptance check 8: staff confirm', async ({
  phone: ownerPhone,
  secondPhone: staffPhone,
}) => {
  // The unique model name identifies this request in an inbox that other tests also fill.
  const { owner, booking } = await createRequestedBooking({ model: randomUUID() });
  const secondSlotLabel = formatJapanTime(booking.preferredSlots[1], 'slot', 'en');
  await ownerPhone.launch(`/bookings/${booking.id}`, { client: owner, pushPermission: 'granted' });
  await expect(ownerPhone.getByText('Requested')).toBeVisible();
  await expect.poll(async () => (await owner.get('/account')).pushToken).toBeTruthy();
  await staffPhone.launch('/console', { client: ApiClient.forTestLogin('staff') });

  await openInboxRequest(staffPhone, booking);
  await staffPhone.tapRadio(secondSlotLabel);
  await staffPhone.tapButton('Confirm');
  await staffPhone.tapButton('Confirm booking');

  await expect(
    ownerPhone.getByRole('button', /^Booking confirmed Inspection at Kanda Motors/),
  ).toBeVisible();
  await expect(ownerPhone.getByText('Confirmed')).toBeVisible();
  await expect(ownerPhone.getByRole('heading', secondSlotLabel)).toBeVisible();
});

test('acceptance check 9: late cancel', async ({ phone }) => {
  const { owner, booking } = await createConfirmedBooking(12);
  await phone.launch('/bookings', { client: owner });

  await phone.tapButton('Cancel');
  await phone.answerDialog('Cancel booking');

  await expect(phone.getByText(/up to 24 hours before the confirmed time/)).toBeVisible();
  await expect(phone.getByRole('button', 'Call')).toBeVisible();
  expect((await owner.get(`/bookings/${booking.id}`)).status).toBe('confirmed');
});

test('acceptance check 11: review rights', async ({ phone }) => {
  const { owner, booking } = await createConfirmedBooking(72);

  await phone.launch(`/bookings/${booking.id}`, { client: owner });

  await expect(phone.getByText('Confirmed')).toBeVisible();
  await expect(phone.getByRole('button', 'Write review')).toHaveCount(0);
});

test('acceptance check 12: offline cache', async ({ phone }) => {
  const { owner, booking } = await createRequestedBooking();
  await phone.launch('/bookings', { client: owner });
  await expect(phone.getByRole('button', 'Cancel')).toBeEnabled();
  await phone.waitUntilCached('"view":"all"');

  await phone.setOffline(true);
  await phone.page.reload();

  await expect(phone.getByText('Offline')).toBeVisible();
  await expect(phone.getByRole('button', new RegExp(booking.vehicle.model))).toBeVisible();
  await expect(phone.getByRole('button', 'Cancel')).toBeDisabled();
});

test('a guest who taps Use in booking signs in and lands on the form with the coupon', async ({
  phone,
}) => {
  const guest = new ApiClient();
  const email = createUniqueEmail();
  const { items: coupons } = await guest.get(`/coupons?shopId=${getStaffShopId()}`);
  const coupon = coupons.find(({ code }) => code === 'SHAKEN5000');
  await phone.launch(`/coupons/${coupon.id}`);

  await phone.tapButton('Use in booking');
  await phone.fillField('Email', email);
  await phone.tapButton('Send code');
  await phone.getByText('Check your email').waitFor();
  await phone.fillField('6-digit code', await guest.readSignInCode(email));

  await expect(phone.getByRole('heading', 'Book Kanda Motors')).toBeVisible();
  await expect(phone.getByText(`¥5,000 off · ${coupon.title}`)).toBeVisible();
  await expect(phone.getByRole('radio', 'Inspection')).toBeChecked();
});
