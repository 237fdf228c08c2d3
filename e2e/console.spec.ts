import { randomUUID } from 'node:crypto';

import { ApiClient } from './support/ApiClient';
import { expect, test } from './support/fixtures';
import { pickPhotos } from './support/photos';

const createUniqueTitle = (prefix) => `${prefix} ${randomUUID().slice(0, 8)}`;

test('a guest finds a record with its photo from publication until deletion', async ({
  phone,
  secondPhone: guestPhone,
}) => {
  const title = createUniqueTitle('Full repaint');
  await phone.launch('/console', { client: ApiClient.forTestLogin('staff') });
  await phone.tapRadio('Records');
  await phone.tapButton('New work record');
  await phone.fillField('Title', title);
  await phone.tapButton(/^Category/);
  await phone.tapRadio('Repainting');
  await phone.tapButton(/^Car,/);
  await phone.tapButton(/^Honda/);
  await phone.tapButton(/^N-BOX/);
  await phone.fillField('Parts cost', '４５，０００円');
  await phone.fillField('Labor cost', '¥132,000');
  await pickPhotos(phone, 'Add photos', ['car-paint-kei']);
  await phone.getByRole('button', 'Remove photo 1').waitFor();
  await phone.tapButton('Publish record');
  await expect(phone.getByText(title)).toBeVisible();

  await guestPhone.launch('/search');
  await guestPhone.tapRadio('Work records');
  await guestPhone.getByText(title).click();
  await expect(guestPhone.getByText('¥177,000')).toBeVisible();
  const photo = guestPhone.getByRole('group', 'Photos').locator('img');
  await expect.poll(() => photo.evaluate((image) => image.naturalWidth)).toBeGreaterThan(0);

  await phone.getByText(title).click();
  await phone.tapButton('Delete record');
  await phone.answerDialog('Delete');
  await phone.getByText('Shop console').waitFor();
  const records = await new ApiClient().searchNearChiyoda('/workrecords');
  expect(records.map((record) => record.title)).not.toContain(title);
});

test('a guest finds a coupon from publication until deactivation', async ({
  phone,
  secondPhone: guestPhone,
}) => {
  const title = createUniqueTitle('Repair week');
  await phone.launch('/console', { client: ApiClient.forTestLogin('staff') });
  await phone.tapRadio('Coupons');
  await phone.tapButton('New coupon');
  await phone.tapRadio('Percent');
  await phone.fillField('Percent off', '１５％');
  await phone.fillField('Title', title);
  await phone.tapRadio('Repair');
  await phone.fillField('Coupon code', 'ＲＥＰＡＩＲ１５');
  await phone.tapButton('Publish coupon');
  await phone.getByRole('button', `Deactivate, ${title}`).waitFor();

  await guestPhone.launch('/search');
  await guestPhone.tapRadio('Coupons');
  await guestPhone.getByText(title).click();
  await expect(guestPhone.getByText('15% off')).toBeVisible();
  await expect(guestPhone.getByText('REPAIR15')).toBeVisible();

  await phone.tapButton(`Deactivate, ${title}`);
  await phone.answerDialog('Deactivate');
  await expect(phone.getByText(title)).toHaveCount(0);
  const coupons = await new ApiClient().searchNearChiyoda('/coupons');
  expect(coupons.map((coupon) => coupon.title)).not.toContain(title);
});

test('a shop position outside Japan is refused', async ({ phone, context }) => {
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: 51.5, longitude: -0.12 });
  await phone.launch('/console/profile', { client: ApiClient.forTestLogin('staff') });
  await phone.tapButton('Use my location');
  await phone.getByText('51.50000, -0.12000').waitFor();

  await phone.tapButton('Save changes');

  await expect(phone.getByText('Choose a position in Japan.').first()).toBeVisible();
});
