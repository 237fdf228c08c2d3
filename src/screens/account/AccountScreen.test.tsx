import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';

import { sampleOwner, sampleStaff, sampleVehicle } from '../../../dev/stub/samples';
import { enterCode, requestCode } from '../../../test/accountSteps';
import {
  adapters,
  api,
  fillField,
  launchApp,
  openRoute,
  pressButton,
  pressRadio,
  restartApp,
  setOnline,
  waitForCacheWrite,
} from '../../../test/testApp';
import { darkColors } from '../../theme';

const openAccount = (account = sampleOwner) => launchApp({ route: 'Account', account });

async function readStoredText() {
  return String(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
}

function waitForAccountUpdate(expectedBody) {
  return waitFor(() =>
    expect(api.getRequests('PATCH /account').at(-1)?.body).toMatchObject(expectedBody),
  );
}

test('choosing a language translates the app', async () => {
  await launchApp({ route: 'Account' });
  await pressButton(/^Language/);

  await pressRadio('日本語');

  expect(await screen.findByRole('heading', { name: 'アカウント' })).toBeVisible();
});

test('choosing an appearance changes the colours', async () => {
  await launchApp({ route: 'Account' });
  await pressButton(/^Appearance/);

  await pressRadio('Dark');

  expect(screen.getByRole('heading', { name: 'Account' })).toHaveStyle({ color: darkColors.text });
});

test.each([
  ['Terms of use', /24 hours before the confirmed time/],
  ['Privacy policy', /neither stores nor logs it/],
  ['Data credits', /Digital Agency/],
])('a guest can read %s', async (title, expectedText) => {
  await launchApp({ route: 'Account' });

  await pressButton(title);

  expect(await screen.findByText(expectedText)).toBeVisible();
});

test('staff reach their own vehicles from Account', async () => {
  await openAccount(sampleStaff);

  await pressButton('My vehicles');

  expect(await screen.findByText('Inspection due Feb 20, 2027')).toBeVisible();
});

test('a saved name shows on Account', async () => {
  await openAccount();
  await pressButton(/Demo Owner/);
  await fillField('Name', 'Prius commuter');

  await pressButton('Save');

  expect(await screen.findByRole('button', { name: /Prius commuter/ })).toBeVisible();
});

test('an invalid phone number is not sent', async () => {
  await launchApp({ route: 'ProfileEditor', account: sampleOwner });
  await fillField('Phone', '090-12');

  await pressButton('Save');

  expect(await screen.findByText(/10 or 11 digits/)).toBeVisible();
  expect(api.getRequests('PATCH /account')).toHaveLength(0);
});

test('signing out removes the session token', async () => {
  await openAccount();

  await pressButton('Sign out');

  await screen.findByText('Signed out');
  expect(await adapters.tokenStorage.readToken()).toBeNull();
});

test("signing out removes the account's data from the stored cache", async () => {
  await openAccount();
  await waitForCacheWrite();
  expect(await readStoredText()).toContain(sampleVehicle.plate);

  await pressButton('Sign out');
  await waitForCacheWrite();

  expect(await readStoredText()).not.toContain(sampleVehicle.plate);
});

test('signing out of a session that has expired succeeds', async () => {
  api.setFault(
    { kind: 'refuse', problem: { status: 401, code: 'unauthenticated' } },
    'DELETE /auth/session',
  );
  await openAccount();

  await pressButton('Sign out');

  expect(await screen.findByText('Signed out')).toBeOnTheScreen();
});

test('the user stays signed in when the server cannot end the session', async () => {
  api.setFault({ kind: 'fail' }, 'DELETE /auth/session');
  await openAccount();

  await pressButton('Sign out');

  expect(await screen.findByText(/Couldn't sign out/)).toBeOnTheScreen();
  expect(screen.getByText(sampleOwner.email)).toBeVisible();
});

test('deleting the account returns to Account as a guest', async () => {
  await openAccount();
  await pressButton('Delete account');

  await pressButton('Delete my account');

  expect(await screen.findByText('Get more from Machipit')).toBeVisible();
  expect(api.getRequests('DELETE /account')).toHaveLength(1);
});

test('the account is not deleted without confirmation', async () => {
  adapters.requestConfirmation.mockResolvedValue(false);
  await launchApp({ route: 'AccountDeletion', account: sampleOwner });

  await pressButton('Delete my account');

  expect(api.getRequests('DELETE /account')).toHaveLength(0);
});

describe('after one user signs out and another signs in', () => {
  const nextUser = { ...sampleOwner, id: '49', email: 'next@example.com' };

  beforeEach(async () => {
    adapters.pushGateway.permission = 'granted';
    await launchApp({ account: sampleOwner });
    await screen.findByText(/Toyota Prius · due/);
    await openRoute('Bookings');
    await openRoute('Account');
    await pressButton('Sign out');
    await pressButton('Sign in');
    api.setResponse('POST /auth/verify', { token: 'next-token', user: nextUser });
    api.setResponse('GET /account', nextUser);
    api.setResponse('PATCH /account', nextUser);
    // The next user's lists never arrive, so anything shown would come from the cache.
    api.setFault({ kind: 'fail' }, 'GET /vehicles');
    api.setFault({ kind: 'fail' }, 'GET /bookings');
    await requestCode(nextUser.email);
    await enterCode('481203');
    await screen.findByRole('button', { name: 'Sign out' });
  });

  test.each(['Vehicles', 'Bookings'])("%s shows none of the first user's data", async (route) => {
    await openRoute(route);

    await screen.findByText("Couldn't load. Retry.");
    expect(screen.queryByText(/Prius/)).toBeNull();
  });

  test("an offline restart finds none of the first user's data on the phone", async () => {
    await setOnline(false);

    await restartApp();

    const storedText = await readStoredText();
    expect(storedText).toContain(nextUser.email);
    expect(storedText).not.toContain(sampleOwner.email);
    expect(storedText).not.toContain(sampleVehicle.plate);
  });

  test('the device token moves to the new session', async () => {
    await waitForAccountUpdate({ pushToken: adapters.pushGateway.token });

    expect(api.getRequests('PATCH /account').at(-1).headers.get('Authorization')).toBe(
      'Bearer next-token',
    );
  });
});
