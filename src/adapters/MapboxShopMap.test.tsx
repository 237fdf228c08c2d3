import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { createPage, sampleShop } from '../../dev/stub/samples';
import { adapters, api, launchApp, pressButton } from '../../test/testApp';
import { isMapboxConfigured, MapboxShopMap } from './MapboxShopMap';

jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'MapView',
  Circle: 'Circle',
  Marker: 'Marker',
  UrlTile: 'UrlTile',
}));

beforeEach(() => {
  process.env.EXPO_PUBLIC_MAPBOX_TOKEN = 'pk.test';
});

async function openMap(settings) {
  adapters.ShopMap = MapboxShopMap;
  await launchApp({ route: 'Search', settings });
  await pressButton('Map');
}

test('Mapbox is not used without a token', () => {
  process.env.EXPO_PUBLIC_MAPBOX_TOKEN = '';

  expect(isMapboxConfigured()).toBe(false);
});

test('a token alone is enough on iOS but not on Android', () => {
  expect(isMapboxConfigured()).toBe(Platform.OS === 'ios');
});

test('the dark theme loads dark tiles with the token', async () => {
  await openMap({ appearance: 'dark' });

  expect(screen.UNSAFE_getByType('UrlTile').props.urlTemplate).toBe(
    'https://api.mapbox.com/styles/v1/mapbox/dark-v11/tiles/256/{z}/{x}/{y}@2x?access_token=pk.test',
  );
});

test('the map shows the required attribution links', async () => {
  await openMap();

  for (const name of ['© Mapbox', '© OpenStreetMap', 'Improve this map']) {
    expect(screen.getByRole('link', { name })).toBeVisible();
  }
});

test("pressing a marker shows that shop's card", async () => {
  api.setResponse(
    'GET /shops',
    createPage([sampleShop, { ...sampleShop, id: '2', name: 'Garage Hongo' }]),
  );
  await openMap();

  fireEvent.press(screen.UNSAFE_getByProps({ title: 'Garage Hongo' }));

  expect(screen.getByText('Garage Hongo')).toBeVisible();
});
