import { screen, waitFor } from '@testing-library/react-native';

import { sampleCoupon, sampleOwner, sampleShop, sampleStaff } from '../../../dev/stub/samples';
import { enterCode, requestCode } from '../../../test/accountSteps';
import {
  adapters,
  advanceTime,
  api,
  launchApp,
  pressButton,
  setOnline,
} from '../../../test/testApp';
import { navigationRef } from '../../navigation/navigationRef';

async function openCodeStep(email = sampleOwner.email) {
  await launchApp({ route: 'SignIn' });
  await requestCode(email);
  await screen.findByText('Check your email');
}

function waitForRoute(expectedRoute) {
  return waitFor(() => expect(navigationRef.getCurrentRoute()).toMatchObject(expectedRoute));
}

test('signing in returns to the screen that asked for it', async () => {
  await launchApp({ route: 'Vehicles' });
  await pressButton('Sign in');
  await requestCode(sampleOwner.email);

  await enterCode('481203');

  expect(await screen.findByText('Inspection due Feb 20, 2027')).toBeVisible();
});

test('the session token goes to the token storage', async () => {
  api.setResponse('POST /auth/verify', { token: 'new-token', user: sampleOwner });
  await openCodeStep();

  await enterCode('481203');

  await waitForRoute({ name: 'Home' });
  expect(await adapters.tokenStorage.readToken()).toBe('new-token');
});

test('a guest who tapped Book lands on the form, coupon intact', async () => {
  await launchApp({ route: 'CouponDetail', params: { couponId: sampleCoupon.id } });
  await pressButton('Use in booking');

  await requestCode(sampleOwner.email);
  await enterCode('481203');

  await waitForRoute({
    name: 'BookingRequest',
    params: { shopId: sampleShop.id, couponId: sampleCoupon.id },
  });
  expect(navigationRef.getRootState().routes.map(({ name }) => name)).not.toContain('SignIn');
});

test("a guest who tapped Home's invitation lands on the vehicle form", async () => {
  await launchApp();
  await pressButton(/Never miss an inspection/);

  await requestCode(sampleOwner.email);
  await enterCode('481203');

  expect(await screen.findByRole('heading', { name: 'Add vehicle' })).toBeVisible();
});

test.each(['４８１２０３', ' 481-203 ', '481203 is your code for 10 minutes'])(
  'pasting "%s" submits its six digits',
  async (text) => {
    await openCodeStep();

    await enterCode(text);

    await waitForRoute({ name: 'Home' });
    expect(api.getRequests('POST /auth/verify')).toMatchObject([{ body: { code: '481203' } }]);
  },
);

test('an incomplete code cannot be submitted', async () => {
  await openCodeStep();

  await enterCode('48120');

  expect(screen.getByRole('button', { name: 'Sign in' })).toBeDisabled();
  expect(api.getRequests('POST /auth/verify')).toHaveLength(0);
});

test("a refused code is cleared, with the server's message", async () => {
  api.setFault(
    { kind: 'refuse', problem: { detail: "That code isn't right." } },
    'POST /auth/verify',
  );
  await openCodeStep();

  await enterCode('000000');

  expect(await screen.findByText("That code isn't right.")).toBeVisible();
  expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue('');
});

test('after a server failure, Sign in sends the same code again', async () => {
  api.setFault({ kind: 'fail' }, 'POST /auth/verify');
  await openCodeStep();
  await enterCode('481203');
  await screen.findByText(/Couldn't send/);
  api.clearFaults();

  await pressButton('Sign in');

  await waitForRoute({ name: 'Home' });
  expect(api.getRequests('POST /auth/verify')[1].body.code).toBe('481203');
});

test('a new code is not offered during the countdown', async () => {
  await openCodeStep();

  await advanceTime(6000);

  expect(screen.getByText('Send a new code in 0:24')).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Send a new code' })).toBeNull();
});

describe('requesting a new code after 30 seconds', () => {
  beforeEach(async () => {
    await openCodeStep();
    await advanceTime(30_000);
    await pressButton('Send a new code');
  });

  test('sends a second code request', async () => {
    await waitFor(() => expect(api.getRequests('POST /auth/code')).toHaveLength(2));
  });

  test('restarts the countdown', async () => {
    expect(await screen.findByText('Send a new code in 0:30')).toBeVisible();
  });
});

test('Back from the code step keeps the email for correction', async () => {
  await openCodeStep();

  await pressButton('Back');

  expect(screen.getByLabelText('Email')).toHaveDisplayValue(sampleOwner.email);
});

test.each([
  { status: 400, errors: [{ field: 'email', code: 'invalid_email', detail: 'No code was sent.' }] },
  { status: 429, code: 'too_many_sign_in_codes', detail: 'No code was sent.' },
  { status: 503, code: 'mail_unavailable', detail: 'No code was sent.' },
])("a code request that answers $status shows the server's message once", async (problem) => {
  api.setFault({ kind: 'refuse', problem }, 'POST /auth/code');
  await launchApp({ route: 'SignIn' });

  await requestCode(sampleOwner.email);

  expect(await screen.findByText('No code was sent.')).toBeVisible();
});

test('a code cannot be requested offline', async () => {
  await launchApp({ route: 'SignIn' });

  await setOnline(false);

  expect(screen.getByRole('button', { name: 'Send code' })).toBeDisabled();
});

test.each([
  ['staff are', sampleStaff, 'granted'],
  ['an owner is not', sampleOwner, 'undetermined'],
])('%s asked for push permission on sign-in', async (_, account, expectedPermission) => {
  await openCodeStep(account.email);

  await enterCode('481203');

  await waitForRoute({ name: 'Home' });
  expect(adapters.pushGateway.permission).toBe(expectedPermission);
});
