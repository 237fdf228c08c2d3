import { screen } from '@testing-library/react-native';

import { sampleShop, sampleStaff } from '../../../dev/stub/samples';
import { adapters, api, launchApp, pressButton } from '../../../test/testApp';

const openShop = (options) =>
  launchApp({ route: 'ShopDetail', params: { shopId: sampleShop.id }, ...options });

test('Call opens the dialer', async () => {
  await openShop();

  await pressButton('Call');

  expect(adapters.linkOpener.openUrl).toHaveBeenCalledWith('tel:0300000001');
});

test('a shop without staff shows Call in place of Book', async () => {
  api.setResponse('GET /shops/{id}', { ...sampleShop, acceptsBookings: false });

  await openShop();

  expect(await screen.findByRole('button', { name: 'Call to book' })).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Book' })).toBeNull();
});

test('staff are not offered a booking at their own shop', async () => {
  await openShop({ account: sampleStaff });

  await screen.findByRole('heading', { name: 'Kanda Motors' });

  expect(screen.queryByRole('button', { name: 'Book' })).toBeNull();
});

test('the hours row expands to the whole week', async () => {
  await openShop();

  await pressButton(/closed Wed/);

  expect(screen.getAllByText('9:00 – 19:00')).toHaveLength(6);
});
