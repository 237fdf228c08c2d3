import { createPage } from '../../dev/stub/samples';
import { ApiClient } from '../support/ApiClient';
import { getStaffShopId } from '../support/bookings';
import { test } from '../support/fixtures';

test('work record search', async ({ phone, t, captureScene }) => {
  await phone.launch('/search', { client: ApiClient.forTestLogin('owner') });
  await phone.tapRadio(t('shops.segments.workRecords'));
  await captureScene('work-search');
  await phone.tapButton(t('workRecords.anyCar'));
  await captureScene('car-picker');
  await phone.tapButton(/^(Nissan ?日産|日産 ?Nissan)$/);
  await captureScene('car-picker-models');
  await phone.tapButton(t('catalog.allMakes'));
  await phone.fillField(t('catalog.searchCars'), 'ぷり');
  await captureScene('car-picker-search');
  await phone.tapButton(/^(Toyota Prius|トヨタ プリウス)$/);
  await phone.tapButton(t('workRecords.anyCategory'));
  await captureScene('work-search-categories');
  await phone.tapRadio(t('workTypes.categories.scratch_dent'));
  await captureScene('work-search-statistics');
  await phone.setOffline(true);
  await captureScene('work-search-offline');
});

test('work record search with few records', async ({ phone, t, captureScene }) => {
  await phone.launch('/search', { areaId: '01470' });
  await phone.tapRadio(t('shops.segments.workRecords'));
  await phone.tapButton(t('workTypes.categories.inspection'));
  await phone.getByText(t('workRecords.statistics.nationwideNote')).waitFor();
  await captureScene('work-search-nationwide');
  await phone.tapButton(t('workRecords.anyCar'));
  await phone.fillField(t('catalog.searchCars'), 'Elise');
  await captureScene('car-picker-no-matches');
  await phone.tapButton(new RegExp(t('catalog.unlisted')));
  await phone.tapButton(t('catalog.useCar'));
  await captureScene('car-picker-unlisted');
  await phone.fillField(t('catalog.make'), 'Lotus');
  await phone.tapButton(t('catalog.useCar'));
  await phone.getByText(t('workRecords.statistics.tooFewTitle')).waitFor();
  await captureScene('work-search-empty');
});

test('work record search without an answer', async ({ phone, t, captureScene }) => {
  await phone.interceptApi('/price-statistics', 'fail');
  await phone.launch('/search');
  await phone.tapRadio(t('shops.segments.workRecords'));
  await phone.tapButton(t('workTypes.categories.oil_change'));
  await phone.getByText(t('common.loadFailed')).waitFor();
  await captureScene('work-search-statistics-failed');
  await phone.interceptApi('/workrecords', 'fail');
  await phone.tapButton(t('workTypes.categories.oil_change'));
  await phone.tapRadio(t('workTypes.categories.inspection'));
  await phone.getByRole('heading', t('common.loadFailed')).waitFor();
  await captureScene('work-search-failed');
  await phone.interceptApi('/price-statistics', 'hang');
  await phone.interceptApi('/workrecords', 'hang');
  await phone.tapButton(t('common.retry'));
  await captureScene('work-search-loading', { isLoading: true });
});

for (const { layout, category } of [
  { layout: 'full', category: 'scratch_dent' },
  { layout: 'simple', category: 'inspection' },
]) {
  test(`work record detail in the ${layout} layout`, async ({ phone, t, captureScene }) => {
    const records = await new ApiClient().searchNearChiyoda('/workrecords', { category });
    await phone.launch(`/workrecords/${records.find((record) => record.layout === layout).id}`);
    await phone.getByText(t('workRecords.total')).waitFor();
    await captureScene(`work-record-${layout}`);
  });
}

test("a shop's work records", async ({ phone, t, captureScene }) => {
  const seeAllButton = phone.getByRole('button', new RegExp(`, ${t('workRecords.title')}$`));
  await phone.launch(`/shops/${getStaffShopId()}`);
  await seeAllButton.evaluate((button) => button.scrollIntoView({ block: 'center' }));
  await captureScene('work-records-shop-section');
  await seeAllButton.click();
  await captureScene('work-records-shop');
});

test('a shop without work records', async ({ phone, t, captureScene }) => {
  await phone.interceptApi('/workrecords', createPage([]));
  await phone.launch('/shops/1/workrecords');
  await phone.getByText(t('workRecords.shopEmptyTitle')).waitFor();
  await captureScene('work-records-shop-empty');
});
