import { randomUUID } from 'node:crypto';

import { ApiClient } from '../support/ApiClient';
import { test } from '../support/fixtures';

test('sign-in', async ({ phone, t, captureScene }) => {
  await phone.page.clock.install();
  await phone.interceptApi('/dev/mail', { items: [] });
  await phone.launch('/sign-in');
  await phone.getByRole('textbox', t('signIn.email')).waitFor();
  await captureScene('sign-in-email');
  await phone.fillField(t('signIn.email'), 'driver@example');
  await phone.tapButton(t('signIn.sendCode'));
  await phone.page.getByRole('alert').waitFor();
  await captureScene('sign-in-email-invalid');
  await phone.fillField(t('signIn.email'), `driver.${randomUUID().slice(0, 4)}@example.com`);
  await phone.tapButton(t('signIn.sendCode'));
  await phone.fillField(t('signIn.code'), '481');
  await captureScene('sign-in-code');
  await phone.fillField(t('signIn.code'), '481000');
  await phone.page.getByRole('alert').waitFor();
  await phone.page.clock.fastForward('00:30');
  await captureScene('sign-in-code-incorrect');
  await phone.setOffline(true);
  await captureScene('sign-in-offline');
});

test("the preview's code banner", async ({ phone, t, captureScene }) => {
  await phone.launch('/sign-in');
  await phone.fillField(t('signIn.email'), 'newcomer@example.com');
  await phone.tapButton(t('signIn.sendCode'));
  await phone.getByRole('status', 'Development mail').waitFor();
  await captureScene('sign-in-preview-banner');
});

test('account as a guest', async ({ phone, t, captureScene }) => {
  await phone.launch('/account');
  await phone.getByText(t('account.guestTitle')).waitFor();
  await captureScene('account-guest');
  await phone.tapButton(new RegExp(`^${t('account.language')}`));
  await captureScene('account-language');
  await phone.tapButton(t('common.close'));
  for (const document of ['terms', 'privacy', 'credits']) {
    await phone.tapButton(t(`legal.${document}.title`));
    await captureScene(`legal-${document}`);
    await phone.tapButton(t('common.back'));
  }
});

test('account as an owner', async ({ phone, t, captureScene }) => {
  await phone.launch('/account', { client: ApiClient.forTestLogin('owner') });
  await phone.getByText('owner@example.com').waitFor();
  await captureScene('account');
  await phone.tapButton(t('account.signOut'));
  await captureScene('account-sign-out');
  await phone.answerDialog(t('common.cancel'));
  await phone.tapButton(t('account.deletion.title'));
  await captureScene('account-deletion');
  await phone.tapButton(t('common.back'));
  await phone.tapButton(/owner@example.com/);
  await captureScene('account-profile');
  await phone.fillField(t('account.phone'), '090-12');
  await phone.tapButton(t('common.save'));
  await captureScene('account-profile-invalid');
});

test('account as staff', async ({ phone, t, captureScene }) => {
  await phone.launch('/account', { client: ApiClient.forTestLogin('staff') });
  await phone.getByText(t('account.staff')).waitFor();
  await captureScene('account-staff');
});
