import { createPage } from '../../dev/stub/samples';
import { ApiClient } from '../support/ApiClient';
import { getStaffShopId } from '../support/bookings';
import { test } from '../support/fixtures';
import { pickPhotos } from '../support/photos';

const getStaffClient = () => ApiClient.forTestLogin('staff');
const getShopPath = () => `/shops/${getStaffShopId()}`;
const launchAsStaff = (phone, path) => phone.launch(path, { client: getStaffClient() });
const matchPrefix = (text) => new RegExp(`^${text}`);

function scrollToText(phone, text) {
  return phone
    .getByText(text)
    .first()
    .evaluate((element) => {
      element.style.scrollMarginTop = '32px';
      element.scrollIntoView({ container: 'nearest' });
    });
}

test('console lists', async ({ phone, t, captureScene }) => {
  await launchAsStaff(phone, '/console?segment=records');
  await phone.getByText(t('console.records.tapToEdit')).waitFor();
  await captureScene('console-records');
  await phone.tapRadio(t('console.segments.coupons'));
  await captureScene('console-coupons');
  await phone.tapButton(matchPrefix(t('console.coupons.deactivate')));
  await captureScene('console-coupons-deactivate');
  await phone.answerDialog(t('common.cancel'));
  await phone.tapRadio(t('console.coupons.states.ended'));
  await captureScene('console-coupons-ended');
  await phone.setOffline(true);
  await captureScene('console-coupons-offline');
  await phone.setOffline(false);
  await phone.tapRadio(t('console.segments.profile'));
  await captureScene('console-profile');
  await scrollToText(phone, t('shops.services'));
  await captureScene('console-profile-end');
});

test('console of a new shop', async ({ phone, t, captureScene }) => {
  const shop = await getStaffClient().get(getShopPath());
  await phone.interceptApi(getShopPath(), {
    ...shop,
    photoUrls: [],
    hours: '',
    weeklyHours: [],
    closedDates: [],
    reviewCount: 0,
  });
  await phone.interceptApi('/workrecords', createPage([]));
  await phone.interceptApi(`${getShopPath()}/coupons`, createPage([]));
  await launchAsStaff(phone, '/console');
  for (const segment of ['records', 'coupons', 'profile']) {
    await phone.tapRadio(t(`console.segments.${segment}`));
    await captureScene(`console-${segment}-empty`);
  }
  await phone.tapButton(t('console.profile.edit'));
  await scrollToText(phone, t('console.hours.openDays'));
  await captureScene('editor-profile-no-hours');
});

test('console without an answer', async ({ phone, t, captureScene }) => {
  await phone.interceptApi(getShopPath(), 'hang');
  await phone.interceptApi(`${getShopPath()}/coupons`, 'fail');
  await launchAsStaff(phone, '/console?segment=coupons');
  await phone.getByText(t('common.loadFailed')).waitFor();
  await captureScene('console-coupons-failed');
  await phone.tapRadio(t('console.segments.profile'));
  await captureScene('console-profile-loading', { isLoading: true });
  await phone.tapButton(t('console.profile.edit'));
  await captureScene('editor-loading', { isLoading: true });
});

test('new work record', async ({ phone, t, captureScene }) => {
  await launchAsStaff(phone, '/console/workrecord');
  await phone.getByText(t('console.records.jobCard')).waitFor();
  await captureScene('editor-record-new');
  await phone.fillField(t('console.records.partsCost'), '20000000');
  await phone.tapButton(t('console.records.publish'));
  await scrollToText(phone, t('console.records.category'));
  await captureScene('editor-record-errors');
  await phone.tapRadio(t('console.records.layouts.simple'));
  await scrollToText(phone, t('console.records.layoutCard'));
  await captureScene('editor-record-simple');
});

test('work record from a booking', async ({ phone, t, captureScene }) => {
  const { items } = await getStaffClient().get(`/bookings?view=past&shopId=${getStaffShopId()}`);
  const booking = items.find(({ status }) => status === 'completed');
  await launchAsStaff(phone, `/console/workrecord?bookingId=${booking.id}`);
  await phone.getByText(t('console.records.prefilled')).waitFor();
  await captureScene('editor-record-prefilled');
  await phone.fillField(t('console.records.partsCost'), '12000');
  await phone.fillField(t('console.records.laborCost'), '8000');
  await scrollToText(phone, t('console.records.costCard'));
  await captureScene('editor-record-costs');

  await pickPhotos(phone, t('console.photos.add'), ['car-lift-liftback', 'car-oil-kei']);
  await phone.getByRole('button', t('console.photos.makeCover', { number: 2 })).waitFor();
  await phone.interceptApi('/photos', 'fail');
  await pickPhotos(phone, t('console.photos.add'), ['car-jack-suv']);
  await phone.getByRole('button', t('console.photos.retry', { number: 3 })).waitFor();
  await phone.interceptApi('/photos', 'hang');
  await pickPhotos(phone, t('console.photos.add'), ['car-lights-minivan']);
  await scrollToText(phone, t('console.records.layoutCard'));
  await captureScene('editor-record-photos');
});

test('existing work record', async ({ phone, t, captureScene }) => {
  await launchAsStaff(phone, '/console?segment=records');
  await phone.tapButton(/^Rear bumper scratch repaired/);
  await phone.getByRole('button', t('console.records.delete')).scrollIntoViewIfNeeded();
  await captureScene('editor-record-existing');
  await phone.tapButton(t('console.records.delete'));
  await captureScene('editor-record-delete');
});

test('coupon editor', async ({ phone, t, captureScene }) => {
  await launchAsStaff(phone, '/console?segment=coupons');
  await phone.tapButton(t('console.coupons.create'));
  await captureScene('editor-coupon-new');
  await phone.tapButton(t('common.back'));
  await phone.tapButton(matchPrefix(`${t('console.coupons.editShort')}, Early inspection deal`));
  await captureScene('editor-coupon-existing');
  await phone.tapRadio(t('console.coupons.discountTypes.free'));
  await captureScene('editor-coupon-free');
  await scrollToText(phone, t('console.coupons.listPreview'));
  await captureScene('editor-coupon-end');
  await phone.tapRadio(t('console.coupons.discountTypes.percent'));
  await phone.fillField(t('console.coupons.valueLabels.percent'), '150');
  await phone.tapButton(t('console.saveChanges'));
  await captureScene('editor-coupon-errors');
});

test('shop profile editor', async ({ phone, t, captureScene }) => {
  await launchAsStaff(phone, '/console/profile');
  await phone.getByText(t('console.photos.cover')).waitFor();
  await captureScene('editor-profile');
  await phone.tapButton(t('console.position.useLocation'));
  await phone.getByText(t('console.position.unavailable')).waitFor();
  await scrollToText(phone, t('console.position.label'));
  await captureScene('editor-profile-location-denied');
  await phone.tapButton(t('console.position.movePin'));
  await scrollToText(phone, t('console.position.label'));
  await phone.page.mouse.click(110, 260);
  await captureScene('editor-profile-pin');

  await phone.tapButton(matchPrefix(`${t('console.hours.title')},`));
  await captureScene('editor-profile-time-range');
  await phone.tapButton(t('common.close'));
  await phone.tapButton(t('console.hours.addDates'));
  await phone.tapButton(t('calendar.nextMonth'));
  for (const dayIndex of [19, 20]) {
    await phone.page.getByRole('dialog').getByRole('radio').nth(dayIndex).click();
  }
  await captureScene('editor-profile-closed-dates');
  await phone.tapButton(t('common.close'));
  await scrollToText(phone, t('console.hours.title'));
  await captureScene('editor-profile-hours');
  await phone.tapRadio(t('console.hours.modes.perDay'));
  await captureScene('editor-profile-hours-by-day');
  await scrollToText(phone, t('shops.services'));
  await captureScene('editor-profile-services');
});
