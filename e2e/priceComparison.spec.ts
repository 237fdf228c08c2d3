import { sampleArticle } from '../dev/stub/samples';
import { addCalendarDays, toJapanDate } from '../src/utils/japanTime';
import { formatYen } from '../src/utils/numbers';
import { ApiClient } from './support/ApiClient';
import { getStaffShopId } from './support/bookings';
import { expect, test } from './support/fixtures';

async function searchPriusScratchRepairs(phone) {
  await phone.launch('/search');
  await phone.tapRadio('Work records');
  await phone.tapButton('Make or model');
  await phone.fillField('Search make or model', 'ぷりうす');
  await phone.tapButton('Toyota Prius');
  await phone.tapButton('Dents');
  // The statistics load separately and shift the rows below them.
  await phone.getByText(/^¥[\d,]+ – ¥[\d,]+$/).waitFor();
}

test('acceptance check 4: work record total', async ({ phone }) => {
  await searchPriusScratchRepairs(phone);

  await phone.tapButton(/Parts ¥12,000 Labor ¥8,000/);

  await expect(phone.getByRole('heading', 'Work record')).toBeVisible();
  await expect(phone.getByText('¥20,000')).toBeVisible();
});

test('acceptance check 5: expired coupon', async ({ phone }) => {
  const staff = ApiClient.forTestLogin('staff');
  const { items } = await staff.get(`/shops/${getStaffShopId()}/coupons?state=ended`);
  const yesterday = addCalendarDays(toJapanDate(new Date()), -1);
  // The demo coupon's validTo is the day before the seed, and Japan's date can change during a run.
  const expiredCoupon = items.find(({ active, validTo }) => active && validTo <= yesterday);
  // The list is virtualised, so the viewport must fit a whole page of results.
  await phone.page.setViewportSize({ width: 390, height: 2600 });
  await phone.launch('/search');

  await phone.tapRadio('Coupons');

  // A current coupon of the same shop shows that the results have loaded.
  await expect(
    phone.getByRole('button', new RegExp(`Early inspection deal ${expiredCoupon.shop.name}`)),
  ).toBeVisible();
  await expect(phone.getByText(expiredCoupon.title)).toHaveCount(0);
});

test("the typical total is the server's figure for the chosen car and job", async ({ phone }) => {
  const query = { make: 'Toyota', model: 'Prius', category: 'scratch_dent' };
  const { distribution } = await new ApiClient().getNearChiyoda('/price-statistics', query);

  await searchPriusScratchRepairs(phone);

  const expectedRange = `${formatYen(distribution.p25)} – ${formatYen(distribution.p75)}`;
  await expect(phone.getByText(expectedRange)).toBeVisible();
});

test('a link in an article opens outside the reader', async ({ phone }) => {
  const body = '<p><a href="https://example.com/fees">Fee table</a></p>';
  await phone.interceptApi(`/articles/${sampleArticle.id}`, { ...sampleArticle, body });
  await phone.launch(`/articles/${sampleArticle.id}`);

  await phone.page.frameLocator('iframe').getByRole('link', { name: 'Fee table' }).click();

  await expect(phone.getByText('A phone would open https://example.com/fees')).toBeVisible();
});
