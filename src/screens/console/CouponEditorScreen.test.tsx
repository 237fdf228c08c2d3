import { screen } from '@testing-library/react-native';

import { sampleCoupon, sampleShop, sampleStaff } from '../../../dev/stub/samples';
import { saveEditor } from '../../../test/consoleSteps';
import { api, fillField, launchApp, pressButton, pressRadio } from '../../../test/testApp';

const openEditor = (params) => launchApp({ route: 'CouponEditor', params, account: sampleStaff });
const openSampleCoupon = () => openEditor({ couponId: sampleCoupon.id });

const saveChanges = () => saveEditor('PUT /coupons/{id}');

test('a new coupon needs only an amount, a title and a code', async () => {
  await openEditor();
  await fillField('Amount off', '３，０００円');
  await fillField('Title', ' New Year deal ');
  await fillField('Coupon code', 'NEWYEAR');

  await pressButton('Publish coupon');

  await screen.findByText('Coupon published');
  expect(api.getRequests('POST /coupons')[0].body).toEqual({
    purpose: 'inspection',
    title: 'New Year deal',
    terms: '',
    discountType: 'amount',
    value: 3000,
    code: 'NEWYEAR',
    validFrom: '2027-01-09',
    validTo: '2027-02-28',
    active: true,
  });
});

test('the preview follows the discount as it is typed', async () => {
  await openEditor();

  await pressRadio('Percent');
  await fillField('Percent off', '15');

  expect(screen.getByText('15% off')).toBeVisible();
});

test('an amount is refused as a percentage after the type changes', async () => {
  await openSampleCoupon();
  await pressRadio('Percent');

  await pressButton('Save changes');

  expect(await screen.findByText('Enter 100 or less.')).toBeVisible();
});

test('a free coupon is saved with the value 0', async () => {
  await openSampleCoupon();
  await pressRadio('Free');

  expect(await saveChanges()).toMatchObject({ discountType: 'free', value: 0 });
});

test("only the shop's purposes are offered", async () => {
  api.setResponse('GET /shops/{id}', { ...sampleShop, purposes: ['repair'] });

  await openEditor();

  expect(await screen.findByRole('radio', { name: 'Repair' })).toBeChecked();
  expect(screen.queryByRole('radio', { name: 'Inspection' })).toBeNull();
});

test('a start date after the end date is refused', async () => {
  api.setResponse('GET /coupons/{id}', { ...sampleCoupon, validTo: '2027-01-15' });
  await openSampleCoupon();
  await pressButton(/^Start date/);
  await pressRadio('Sat, Jan 16');

  await pressButton('Save changes');

  expect(await screen.findByText('Choose an end date on or after the start date.')).toBeVisible();
});

test('saving a later start date opens the Scheduled list', async () => {
  await openSampleCoupon();
  await pressButton(/^Start date/);
  await pressRadio('Sat, Jan 16');

  await saveChanges();

  expect(await screen.findByRole('radio', { name: 'Scheduled' })).toBeChecked();
});

test('editing does not reactivate a coupon', async () => {
  api.setResponse('GET /coupons/{id}', { ...sampleCoupon, active: false });
  await openSampleCoupon();
  await fillField('Title', 'Spring inspection deal');

  expect((await saveChanges()).active).toBe(false);
});
