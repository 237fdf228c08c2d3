import { createPage } from '../../dev/stub/samples';
import { toJapanDate } from '../../src/utils/japanTime';
import { ApiClient } from '../support/ApiClient';
import { getStaffShopId } from '../support/bookings';
import { test } from '../support/fixtures';

test('coupon search and detail', async ({ phone, t, captureScene }) => {
  await phone.page.context().grantPermissions(['clipboard-write']);
  await phone.launch('/search');
  await phone.tapRadio(t('shops.segments.coupons'));
  await captureScene('coupon-search');
  await phone.tapRadio(t('workTypes.purposes.inspection'));
  await phone.tapButton(/Early inspection deal/);
  await captureScene('coupon-detail');
  await phone.setOffline(true);
  await captureScene('coupon-detail-offline');
  await phone.setOffline(false);
  await phone.tapButton(t('coupons.copyCode'));
  await phone.getByText(t('coupons.copied')).waitFor();
  await captureScene('coupon-detail-copied');
});

test('coupon search without results', async ({ phone, t, captureScene }) => {
  await phone.interceptApi('/coupons', 'fail');
  await phone.launch('/search');
  await phone.tapRadio(t('shops.segments.coupons'));
  await phone.getByText(t('common.loadFailed')).waitFor();
  await captureScene('coupon-search-failed');
  await phone.interceptApi('/coupons', 'hang');
  await phone.tapButton(t('common.retry'));
  await captureScene('coupon-search-loading', { isLoading: true });
  await phone.interceptApi('/coupons', createPage([]));
  await phone.tapRadio(t('workTypes.purposes.inspection'));
  await captureScene('coupon-search-empty');
});

test('a coupon that starts later', async ({ phone, t, captureScene }) => {
  const coupons = await new ApiClient().searchNearChiyoda('/coupons');
  const coupon = coupons.find(({ validFrom }) => validFrom > toJapanDate(new Date()));
  await phone.launch(`/coupons/${coupon.id}`);
  await phone.getByText(t('coupons.terms')).waitFor();
  await captureScene('coupon-detail-scheduled');
});

test('an ended coupon', async ({ phone, t, captureScene }) => {
  const staff = ApiClient.forTestLogin('staff');
  const { items } = await staff.get(`/shops/${getStaffShopId()}/coupons?state=ended`);
  await phone.launch(`/coupons/${items.find(({ code }) => code === 'YEAREND30').id}`);
  await phone.getByText(t('coupons.endedNote')).waitFor();
  await captureScene('coupon-detail-ended');
});
