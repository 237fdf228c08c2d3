import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { expoPushGateway } from './expoPushGateway';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  setNotificationChannelAsync: jest.fn(),
  getNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  getDevicePushTokenAsync: async () => ({ data: 'device-token' }),
  getLastNotificationResponse: jest.fn(() => null),
  clearLastNotificationResponse: jest.fn(),
  addNotificationReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
}));

const GRANTED = { status: 'granted', granted: true, canAskAgain: true };
const UNDETERMINED = { status: 'undetermined', granted: false, canAskAgain: true };
const DENIED = { status: 'denied', granted: false, canAskAgain: false };
const data = { id: '71', kind: 'booking_confirmed', bookingId: '51' };
const content = { title: 'Booking confirmed', body: 'See you on Sunday.', data };
const handler = jest.fn();

beforeEach(() => jest.clearAllMocks());

function subscribeHandler() {
  return {
    unsubscribe: expoPushGateway.onMessage(handler),
    receiveNotification: Notifications.addNotificationReceivedListener.mock.lastCall[0],
    receiveResponse: Notifications.addNotificationResponseReceivedListener.mock.lastCall[0],
  };
}

test.each([GRANTED, DENIED, UNDETERMINED])(
  'a permission that is $status is read as such',
  async (response) => {
    Notifications.getPermissionsAsync.mockResolvedValue(response);

    expect(await expoPushGateway.getPermission()).toBe(response.status);
  },
);

test.each([
  ['before', 'undetermined', null],
  ['after', 'denied', { id: 'default' }],
])(
  '%s its first prompt, "denied" on Android 13 is read as %s',
  async (_, expectedPermission, channel) => {
    const platformName = jest.replaceProperty(Platform, 'OS', 'android');
    Notifications.getPermissionsAsync.mockResolvedValue({ ...DENIED, canAskAgain: true });
    Notifications.getNotificationChannelAsync.mockResolvedValue(channel);

    const permission = await expoPushGateway.getPermission().finally(platformName.restore);

    expect(permission).toBe(expectedPermission);
  },
);

test.each([
  { answer: GRANTED, expectedToken: 'device-token' },
  { answer: DENIED, expectedToken: null },
])(
  'register resolves to $expectedToken when the prompt is $answer.status',
  async ({ answer, expectedToken }) => {
    Notifications.getPermissionsAsync.mockResolvedValue(UNDETERMINED);
    Notifications.requestPermissionsAsync.mockResolvedValue(answer);

    expect(await expoPushGateway.register()).toBe(expectedToken);
  },
);

test('register does not request a permission that it already has', async () => {
  Notifications.getPermissionsAsync.mockResolvedValue(GRANTED);

  await expoPushGateway.register();

  expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();
});

test("register creates the server's channel on Android only", async () => {
  Notifications.getPermissionsAsync.mockResolvedValue(GRANTED);

  await expoPushGateway.register();

  const channelIds = Notifications.setNotificationChannelAsync.mock.calls.map(([id]) => id);
  expect(channelIds).toEqual(Platform.select({ android: ['default'], ios: [] }));
});

test('a foreground push is delivered as not opened', () => {
  subscribeHandler().receiveNotification({ request: { content } });

  expect(handler).toHaveBeenCalledWith({ ...content, wasOpened: false });
});

test('a tapped push is delivered as opened, also without the text that Android omits', () => {
  const notification = { request: { content: { title: null, body: null, data } } };

  subscribeHandler().receiveResponse({ notification });

  expect(handler).toHaveBeenCalledWith({ title: '', body: '', data, wasOpened: true });
});

test('the push that launched the app is delivered and then cleared', () => {
  Notifications.getLastNotificationResponse.mockReturnValueOnce({
    notification: { request: { content } },
  });

  subscribeHandler();

  expect(handler).toHaveBeenCalledWith({ ...content, wasOpened: true });
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});

test('a push with unknown data is ignored', () => {
  subscribeHandler().receiveNotification({
    request: { content: { ...content, data: { url: 'x' } } },
  });

  expect(handler).not.toHaveBeenCalled();
});

test.each(['addNotificationReceivedListener', 'addNotificationResponseReceivedListener'])(
  'unsubscribing removes the listener of %s',
  (functionName) => {
    subscribeHandler().unsubscribe();

    expect(Notifications[functionName].mock.results[0].value.remove).toHaveBeenCalled();
  },
);
