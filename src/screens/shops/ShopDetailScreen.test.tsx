import { screen } from '@testing-library/react-native';

import { createPage, sampleShop, sampleStaff, sampleWorkRecord } from '../../../dev/stub/samples';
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

test('records of the searched job are listed before newer ones', async () => {
  const oilRecord = { ...sampleWorkRecord, id: '12', title: 'Oil record' };
  const tireRecord = { ...sampleWorkRecord, id: '13', title: 'Tire record' };
  api.setResponse('GET /workrecords', ({ query }) =>
    createPage(query.category === 'tires_wheels' ? [tireRecord] : [oilRecord, tireRecord]),
  );

  await openShop({ params: { shopId: sampleShop.id, category: 'tires_wheels' } });

  const titles = await screen.findAllByText(/^(Oil|Tire) record$/);
  expect(titles.map(({ props }) => props.children)).toEqual(['Tire record', 'Oil record']);
});
