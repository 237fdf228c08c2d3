import { createPage } from '../../dev/stub/samples';
import { ApiClient } from '../support/ApiClient';
import { test } from '../support/fixtures';

const SECTION_PATHS = ['/coupons', '/workrecords', '/articles', '/ads'];
const OTOINEPPU_AREA_ID = '01470';

test('home as a guest', async ({ phone, t, captureScene }) => {
  await phone.launch();
  await phone.getByRole('heading', t('coupons.nearby')).waitFor();
  await captureScene('home-guest');
  await phone
    .getByText(/min read|約\d+分/)
    .first()
    .scrollIntoViewIfNeeded();
  await captureScene('home-end');
  await phone.tapButton(t('ads.report'));
  await captureScene('home-report-ad');
});

test('home as an owner', async ({ phone, t, captureScene }) => {
  await phone.launch('/', { client: ApiClient.forTestLogin('owner') });
  await phone.getByRole('heading', t('coupons.nearby')).waitFor();
  await captureScene('home');
  await phone.setOffline(true);
  await captureScene('home-offline');
});

test('home while loading', async ({ phone, t, captureScene }) => {
  for (const path of SECTION_PATHS) await phone.interceptApi(path, 'hang');
  await phone.launch();
  await phone.getByRole('heading', t('coupons.nearby')).waitFor();
  await captureScene('home-loading', { isLoading: true });
});

test('home with a failed section', async ({ phone, t, captureScene }) => {
  await phone.interceptApi('/coupons', 'fail');
  await phone.launch();
  await phone.getByText(t('common.loadFailed')).waitFor();
  await captureScene('home-failed-section');
});

test('home without content', async ({ phone, t, captureScene }) => {
  for (const path of SECTION_PATHS) await phone.interceptApi(path, createPage([]));
  await phone.launch();
  await phone.getByText(t('coupons.noneNearby')).waitFor();
  await captureScene('home-empty');
});

test('home in a village in Hokkaido', async ({ phone, captureScene }) => {
  await phone.launch('/', { areaId: OTOINEPPU_AREA_ID });
  await phone.getByRole('button', / km/).first().waitFor();
  await captureScene('home-village');
});
