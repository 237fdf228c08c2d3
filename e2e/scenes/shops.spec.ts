import { ApiClient } from '../support/ApiClient';
import { test } from '../support/fixtures';

test('area picker', async ({ phone, t, captureScene }) => {
  await phone.page.goto('/');
  await phone.getByRole('button', /東京都/).waitFor();
  await captureScene('area-first-launch');
  await phone.fillField(t('area.postalCode'), '0000000');
  await phone.getByText(t('area.chooseFromList')).scrollIntoViewIfNeeded();
  await captureScene('area-unknown-postal-code');
  await phone.fillField(t('area.postalCode'), '4980000');
  await phone.getByText(t('area.severalAreas')).waitFor();
  await captureScene('area-several-matches');
});

test('area change', async ({ phone, captureScene }) => {
  await phone.launch('/area');
  await phone.tapButton(/東京都/);
  await captureScene('area-cities');
});

test('shop search', async ({ phone, t, captureScene }) => {
  await phone.launch();
  await phone.tapButton(t('workTypes.purposes.inspection'));
  await captureScene('shop-search');
  await phone.setOffline(true);
  await captureScene('shop-search-offline');
  await phone.setOffline(false);
  await phone.tapButton(t('shops.map'));
  await captureScene('shop-search-map');
  await phone.tapButton(/^Kanda Motors/);
  await captureScene('shop-search-map-card');
  await phone.tapButton(t('shops.list'));
  await phone.tapButton(t('shops.filters'));
  await phone.tapRadio(t('workTypes.purposes.parts_install'));
  await phone.tapRadio(t('workTypes.categories.other'));
  await captureScene('shop-search-filters');
  await phone.tapButton(t('common.close'));
  await phone.tapButton(t('shops.sortChips.distance'));
  await captureScene('shop-search-sort');
  await phone.tapButton(t('common.close'));
  await phone.fillField(t('shops.searchPlaceholder'), 'in');
  await captureScene('shop-search-suggestions');
  await phone.fillField(t('shops.searchPlaceholder'), 'zzz');
  await phone.getByText(t('shops.emptyTitle')).waitFor();
  await captureScene('shop-search-empty');
});

test('shop search without an answer', async ({ phone, t, captureScene }) => {
  await phone.interceptApi('/shops', 'fail');
  await phone.launch('/search');
  await phone.getByText(t('common.loadFailed')).waitFor();
  await captureScene('shop-search-failed');
  await phone.interceptApi('/shops', 'hang');
  await phone.tapButton(t('common.retry'));
  await captureScene('shop-search-loading', { isLoading: true });
});

test('shop detail', async ({ phone, t, captureScene }) => {
  const [shop] = await new ApiClient().searchNearChiyoda('/shops');
  await phone.launch(`/shops/${shop.id}`);
  await phone.getByRole('button', t('shops.book')).waitFor();
  await captureScene('shop-detail');
  await phone.page.getByRole('button', { expanded: false }).first().click();
  await captureScene('shop-detail-hours');
  await phone.getByText(shop.phone).scrollIntoViewIfNeeded();
  await captureScene('shop-detail-end');
  await phone.tapButton(new RegExp(t('shops.openMap')));
  await captureScene('shop-location');
});
