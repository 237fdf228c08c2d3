import { act, screen, waitFor } from '@testing-library/react-native';

import {
  createPage,
  sampleArea,
  sampleBooking,
  sampleNotification,
  sampleOwner,
  sampleStaff,
  sampleVehicle,
} from '../../../dev/stub/samples';
import { returnToForeground } from '../../../test/accountSteps';
import { adapters, advanceTime, api, launchApp, pressButton } from '../../../test/testApp';
import { navigationRef } from '../../navigation/navigationRef';

const bookingRoute = { name: 'BookingDetail', params: { bookingId: sampleBooking.id } };
const bookingPush = {
  title: 'Booking confirmed',
  body: 'Kanda Motors expects you.',
  data: { id: '71', kind: 'booking_confirmed', bookingId: sampleBooking.id },
  wasOpened: false,
};

async function launchSignedIn(options) {
  await launchApp({ account: sampleOwner, ...options });
  await advanceTime(1000);
}

function emitPush(overrides) {
  return act(async () => adapters.pushGateway.emitMessage({ ...bookingPush, ...overrides }));
}

const listAccountUpdates = () => api.getRequests('PATCH /account').map(({ body }) => body);

test('a 401 signs the app out', async () => {
  api.setFault({ kind: 'refuse', problem: { status: 401 } }, 'GET /account');

  await launchSignedIn({ route: 'Account' });

  expect(screen.getByRole('button', { name: 'Sign in' })).toBeVisible();
  expect(await adapters.tokenStorage.readToken()).toBeNull();
});

test('an owner who became staff gets the console on return to the app', async () => {
  await launchSignedIn();
  const promotedUser = { ...sampleStaff, id: sampleOwner.id };
  api.setResponse('GET /account', promotedUser);
  api.setResponse('PATCH /account', promotedUser);

  await returnToForeground();

  expect(await screen.findByText('Console')).toBeVisible();
});

test("an owner's launch neither asks for push permission nor updates the account", async () => {
  await launchSignedIn();

  expect(adapters.pushGateway.registrationCount).toBe(0);
  expect(listAccountUpdates()).toEqual([]);
});

test("the phone's language and area are sent to the server", async () => {
  await launchSignedIn({ settings: { language: 'ja', area: { ...sampleArea, id: '13102' } } });

  expect(listAccountUpdates()).toContainEqual({ language: 'ja', defaultAreaId: '13102' });
});

test('a failed sync is repeated on return to the app, and not before', async () => {
  api.setFault({ kind: 'fail' }, 'PATCH /account');
  await launchSignedIn({ settings: { language: 'ja' } });
  const attemptCount = listAccountUpdates().length;
  await advanceTime(60_000);

  await returnToForeground();

  expect(listAccountUpdates()).toHaveLength(attemptCount + 1);
});

test('allowing pushes in system settings sends the device token on return', async () => {
  adapters.pushGateway.permission = 'denied';
  await launchSignedIn();
  adapters.pushGateway.permission = 'granted';

  await returnToForeground();

  await waitFor(() =>
    expect(listAccountUpdates()).toEqual([{ pushToken: 'test-device-token', pushPlatform: 'ios' }]),
  );
});

test('a device token that the server already holds is not sent again', async () => {
  const account = { ...sampleOwner, pushToken: adapters.pushGateway.token };
  api.setResponse('GET /account', account);
  adapters.pushGateway.permission = 'granted';

  await launchSignedIn({ account });

  expect(listAccountUpdates()).toEqual([]);
});

test("a push refreshes the account's data", async () => {
  await launchSignedIn();
  api.setResponse('GET /notifications', { ...createPage([sampleNotification]), unreadCount: 2 });

  await emitPush();

  expect(await screen.findByRole('button', { name: 'Notifications, 2 unread' })).toBeVisible();
});

test('a foreground push opens its subject only when its toast is tapped', async () => {
  await launchSignedIn();
  await emitPush();
  expect(navigationRef.getCurrentRoute().name).toBe('Home');

  await pressButton(/Booking confirmed/);

  expect(navigationRef.getCurrentRoute()).toMatchObject(bookingRoute);
});

test.each([
  { kind: 'booking_confirmed', subject: { bookingId: sampleBooking.id }, route: bookingRoute },
  {
    kind: 'inspection_reminder',
    subject: { vehicleId: sampleVehicle.id },
    route: { name: 'MyVehicles' },
  },
  { kind: 'booking_removed', subject: {}, route: { name: 'Notifications' } },
])('an opened $kind push shows $route.name', async ({ kind, subject, route }) => {
  await launchSignedIn();

  await emitPush({ wasOpened: true, data: { id: '71', kind, ...subject } });

  expect(navigationRef.getCurrentRoute()).toMatchObject(route);
});

test('the push that launched the app opens its subject above the tabs', async () => {
  adapters.pushGateway.launchMessage = { ...bookingPush, wasOpened: true };

  await launchSignedIn();

  expect(navigationRef.getRootState().routes).toMatchObject([{ name: 'Tabs' }, bookingRoute]);
});
