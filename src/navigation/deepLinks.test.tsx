import { act, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { sampleOwner, sampleStaff } from '../../dev/stub/samples';
import { launchApp, pressButton } from '../../test/testApp';
import { navigationRef } from './navigationRef';

function launchFromLink(path, account) {
  Linking.getInitialURL.mockResolvedValueOnce(`machipit://${path}`);
  return launchApp({ account });
}

function openLink(path) {
  const [, listener] = Linking.addEventListener.mock.lastCall;
  return act(async () => listener({ url: `machipit://${path}` }));
}

function getFocusedRoute() {
  const { name, params } = navigationRef.getCurrentRoute();
  return { name, params };
}

test('Back from the screen of a launch link leads to Home', async () => {
  await launchFromLink('articles');

  await pressButton('Back');

  expect(await screen.findByText('Chiyoda-ku, Tokyo')).toBeVisible();
});

test('valid query parameters reach the screen', async () => {
  await launchFromLink('shops/1/book?service=inspection&couponId=7', sampleOwner);

  expect(getFocusedRoute().params).toEqual({ shopId: '1', service: 'inspection', couponId: '7' });
});

test.each([
  ['legal/terms?document=unknown', { name: 'LegalDocument', params: { document: 'terms' } }],
  ['vehicles/edit?inspectionDue=soon', { name: 'VehicleEditor' }],
  ['console?segment=unknown', { name: 'Console' }],
  ['shops/1/book?note=a&note=b&service=%', { name: 'BookingRequest', params: { shopId: '1' } }],
])('%s opens without its invalid parameters', async (path, expectedRoute) => {
  await launchFromLink(path, sampleStaff);

  expect(getFocusedRoute()).toEqual(expectedRoute);
});

test.each(['unknown', 'legal/unknown', 'console/profile'])(
  '%s opens Home for an owner',
  async (path) => {
    await launchFromLink(path, sampleOwner);

    expect(getFocusedRoute().name).toBe('Home');
  },
);

describe("a guest's link to a booking asks for sign-in first", () => {
  const expectedRoute = {
    name: 'SignIn',
    params: { nextRoute: { name: 'BookingDetail', params: { bookingId: '56' } } },
  };

  test('when it launches the app', async () => {
    await launchFromLink('bookings/56');

    expect(getFocusedRoute()).toEqual(expectedRoute);
  });

  test('while the app is running', async () => {
    await launchApp();

    await openLink('bookings/56');

    expect(getFocusedRoute()).toEqual(expectedRoute);
  });
});
