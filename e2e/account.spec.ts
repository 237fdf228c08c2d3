import { ApiClient, createUniqueEmail } from './support/ApiClient';
import { expect, test } from './support/fixtures';

const getCodeBanner = (phone) => phone.getByRole('status', 'Development mail');
const getCodeField = (phone) => phone.getByRole('textbox', '6-digit code');

/** Requests a code for a new email, and reads it from the preview's banner. */
async function requestCode(phone) {
  const email = createUniqueEmail();
  await phone.tapButton('Sign in');
  await phone.fillField('Email', email);
  await phone.tapButton('Send code');
  await expect(getCodeField(phone)).toBeFocused();
  return {
    email,
    code: await getCodeBanner(phone)
      .getByText(/^\d{6}$/)
      .textContent(),
  };
}

test('a newcomer signs in with the code that the preview shows', async ({ phone }) => {
  await phone.launch('/account');
  const { email, code } = await requestCode(phone);

  await phone.page.keyboard.type(code);

  await expect(phone.getByRole('button', `Add your name ${email}`)).toBeVisible();
  await expect(getCodeBanner(phone)).toBeHidden();
});

test('the right code works after a wrong one', async ({ phone }) => {
  await phone.launch('/account');
  const { code } = await requestCode(phone);
  await phone.fillField('6-digit code', code === '000000' ? '111111' : '000000');
  await expect(phone.getByText(/That code isn't right/)).toBeVisible();
  await expect(getCodeField(phone)).toBeEmpty();

  await phone.page.keyboard.type(code);

  await expect(phone.getByRole('button', 'Sign out')).toBeVisible();
});

test('signing out ends the session on the server', async ({ phone }) => {
  const client = await ApiClient.signIn();
  await phone.launch('/account', { client });

  await phone.tapButton('Sign out');
  await phone.answerDialog('Sign out');

  await expect(phone.getByRole('button', 'Sign in')).toBeVisible();
  await expect(client.get('/account')).rejects.toThrow('answered 401');
});

test('a deleted account is gone when its email signs in again', async ({ phone }) => {
  const client = await ApiClient.signIn();
  await phone.launch('/account', { client });

  await phone.tapButton('Delete account');
  await phone.tapButton('Delete my account');
  await phone.answerDialog('Delete');

  await expect(phone.getByRole('button', 'Sign in')).toBeVisible();
  const { session } = await ApiClient.signIn(client.session.user.email);
  expect(session.user.id).not.toBe(client.session.user.id);
});
