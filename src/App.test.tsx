import { screen } from '@testing-library/react-native';

import { adapters, api, launchApp, pressButton } from '../test/testApp';

test('a screen that throws shows the crash message, and Retry returns to Home', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  adapters.ShopMap = () => {
    throw new Error('The map failed to render');
  };
  await launchApp({ route: 'ShopLocation', params: { shopId: '1' } });
  await screen.findByText('Something went wrong');

  await pressButton('Retry');

  expect(await screen.findByText('Chiyoda-ku, Tokyo')).toBeVisible();
});

test('the language setting reaches the screens and the API', async () => {
  await launchApp({ route: 'Search', settings: { language: 'ja' } });

  expect(await screen.findByText('10 km以内に1件')).toBeVisible();
  expect(api.getRequests('GET /shops')[0].headers.get('Accept-Language')).toBe('ja');
});

test('the appearance setting reaches the native views', async () => {
  adapters.setNativeAppearance = jest.fn();

  await launchApp({ settings: { appearance: 'dark' } });

  expect(adapters.setNativeAppearance).toHaveBeenLastCalledWith('dark');
});
