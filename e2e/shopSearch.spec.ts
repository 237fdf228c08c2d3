import { createPage, sampleShop } from '../dev/stub/samples';
import { ApiClient } from './support/ApiClient';
import { expect, test } from './support/fixtures';

test('acceptance check 1: area from postal code', async ({ phone }) => {
  await phone.page.goto('/');
  await phone.tapButton('Use current location');
  await expect(phone.getByText('Choose your area from the list')).toBeVisible();

  await phone.fillField('Postal code', '1000001');

  await expect(phone.getByText('Chiyoda-ku, Tokyo')).toBeVisible();
  await expect(phone.getByRole('button', 'Inspection')).toBeVisible();
});

test('acceptance check 2: purpose search', async ({ phone }) => {
  await phone.launch('/search');
  await phone.fillField('Shop name or job', 'Tsukiji Body');
  await expect(phone.getByText('Tsukiji Body Works')).toBeVisible();

  await phone.fillField('Shop name or job', 'inspection');
  await phone.page.keyboard.press('Enter');

  await expect(phone.getByText('Kanda Motors')).toBeVisible();
  await phone.fillField('Shop name or job', 'Tsukiji Body');
  await expect(phone.getByText('No shops match. Widen the radius.')).toBeVisible();
});

test('acceptance check 3: unlisted part', async ({ phone }) => {
  await phone.launch('/search');
  await phone.tapButton('Filters');
  await phone.tapRadio('Fit my parts');

  await phone.tapRadio('Other');

  await expect(phone.getByText(/For parts not on this list, contact the shop/)).toBeVisible();
});

test('the first result of the Inspection tile opens the nearest inspection shop', async ({
  phone,
}) => {
  const [nearestShop] = await new ApiClient().searchNearChiyoda('/shops', {
    purpose: 'inspection',
  });
  await phone.launch();
  await phone.tapButton('Inspection');

  await phone.tapButton(/\(\d+\) · [\d.]+ km/);

  await expect(phone.getByRole('heading', nearestShop.name)).toBeVisible();
});

test('the last results show after an offline restart', async ({ phone }) => {
  await phone.launch('/search');
  await phone.waitUntilCached('shopSearch');

  await phone.setOffline(true);
  await phone.page.reload();

  await expect(phone.getByText('Offline')).toBeVisible();
  await expect(phone.getByText('Kanda Motors')).toBeVisible();
});

test('a list of 500 shops mounts only the rows near the viewport', async ({ phone }) => {
  const shops = Array.from({ length: 500 }, (_, index) => ({
    ...sampleShop,
    id: `${index}`,
    name: `Shop ${index}`,
  }));
  await phone.interceptApi('/shops', createPage(shops));

  await phone.launch('/search');

  await expect(phone.getByText('Shop 3')).toBeVisible();
  expect(await phone.page.getByText(/^Shop \d+$/).count()).toBeLessThan(30);
});
