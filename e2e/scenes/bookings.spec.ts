import { createPage } from '../../dev/stub/samples';
import { ApiClient } from '../support/ApiClient';
import {
  createConfirmedBooking,
  findDemoBooking,
  getStaffShopId,
  tapTimeChips,
} from '../support/bookings';
import { test } from '../support/fixtures';

const launchAsOwner = (phone, path) =>
  phone.launch(path, { client: ApiClient.forTestLogin('owner') });

test('booking request', async ({ phone, t, captureScene }) => {
  await launchAsOwner(phone, `/shops/${getStaffShopId()}/book?service=repair`);
  await phone.getByRole('radio', /N-BOX/).waitFor();
  await captureScene('booking-request');
  await phone.tapButton(new RegExp(`^${t('shops.repairType')}`));
  await captureScene('booking-request-category');
  await phone.tapButton(t('common.close'));
  await phone.tapRadio(/Prius|プリウス/);
  await phone.tapRadio(t('bookings.request.services.inspection'));
  await phone.tapButton(/^(Add a coupon|クーポンを使う)/);
  await captureScene('booking-request-coupons');
  await phone.tapButton(/^¥5,000/);
  await phone.tapButton(new RegExp(`^${t('bookings.ranks.first')}`));
  await tapTimeChips(phone, [2]);
  await captureScene('booking-request-slots');
  await tapTimeChips(phone, [10, 10]);
  await phone.getByText(t('bookings.request.slotsHint')).scrollIntoViewIfNeeded();
  await captureScene('booking-request-duplicate');
  await phone.fillField(t('bookings.request.contactPhone'), '123');
  await phone.tapButton(t('bookings.request.submit'));
  await phone.getByText(t('account.phoneInvalid')).scrollIntoViewIfNeeded();
  await captureScene('booking-request-contact');
});

test('booking request without a vehicle', async ({ phone, t, captureScene }) => {
  await phone.launch(`/shops/${getStaffShopId()}/book`, { client: await ApiClient.signIn() });
  await phone.tapButton(t('bookings.request.submit'));
  await captureScene('booking-request-incomplete');
});

test('my bookings', async ({ phone, t, captureScene }) => {
  await launchAsOwner(phone, '/bookings');
  await phone.getByText(t('bookings.statuses.confirmed')).waitFor();
  await captureScene('booking-list');
  await phone.tapRadio(t('bookings.list.views.past'));
  await captureScene('booking-list-past');
  await phone.setOffline(true);
  await phone.tapRadio(t('bookings.list.views.upcoming'));
  await captureScene('booking-list-offline');
});

test('my bookings without bookings', async ({ phone, t, captureScene }) => {
  await phone.interceptApi('/bookings', 'fail');
  await launchAsOwner(phone, '/bookings');
  await phone.getByText(t('common.loadFailed')).waitFor();
  await captureScene('booking-list-failed');
  await phone.interceptApi('/bookings', createPage([]));
  await phone.tapButton(t('common.retry'));
  await captureScene('booking-list-empty');
  await phone.interceptApi('/bookings', 'hang');
  await phone.tapRadio(t('bookings.list.views.past'));
  await phone.tapButton(t('common.retry'));
  await captureScene('booking-list-loading', { isLoading: true });
});

test('my bookings as a guest', async ({ phone, t, captureScene }) => {
  await phone.launch('/bookings');
  await phone.getByText(t('bookings.list.signInTitle')).waitFor();
  await captureScene('booking-list-guest');
});

test('my bookings as staff', async ({ phone, t, captureScene }) => {
  await phone.launch('/account/bookings', { client: ApiClient.forTestLogin('staff') });
  await phone.getByText(t('bookings.statuses.confirmed')).waitFor();
  await captureScene('booking-list-staff');
});

test('booking detail', async ({ phone, t, captureScene }) => {
  const viewByStatus = {
    requested: 'upcoming',
    confirmed: 'upcoming',
    completed: 'past',
    declined: 'past',
    cancelled: 'past',
  };
  await launchAsOwner(phone, '/bookings');
  for (const [status, view] of Object.entries(viewByStatus)) {
    await phone.tapRadio(t(`bookings.list.views.${view}`));
    await phone.tapButton(new RegExp(t(`bookings.statuses.${status}`)));
    await captureScene(`booking-detail-${status}`);
    await phone.tapButton(t('common.back'));
  }
});

test('booking detail after the times have passed', async ({ phone, t, captureScene }) => {
  const declinedBooking = await findDemoBooking('declined');
  const path = `/bookings/${declinedBooking.id}`;
  await phone.interceptApi(path, { ...declinedBooking, status: 'requested' });
  await launchAsOwner(phone, path);
  await phone.getByText(t('bookings.timesPassed')).waitFor();
  await captureScene('booking-detail-expired');
});

test('late cancellation', async ({ phone, t, captureScene }) => {
  const { owner, booking } = await createConfirmedBooking(12);
  await phone.launch(`/bookings/${booking.id}`, { client: owner });
  await phone.tapButton(t('bookings.cancel.action'));
  await phone.answerDialog(t('bookings.cancel.action'));
  await phone.getByRole('button', t('common.call')).waitFor();
  await captureScene('booking-detail-late-cancel');
});
