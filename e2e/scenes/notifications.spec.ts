import { PUSH_PERMISSION_KEY } from '../../dev/standIns/storageKeys';
import { ApiClient } from '../support/ApiClient';
import { test } from '../support/fixtures';

test('notifications and their settings', async ({ phone, t, captureScene }) => {
  await phone.launch('/notifications', { client: ApiClient.forTestLogin('owner') });
  await phone.getByRole('button', t('notifications.settings')).waitFor();
  await captureScene('notifications');
  await phone.tapButton(t('notifications.settings'));
  await captureScene('notification-settings');
  await phone.page.evaluate((key) => localStorage.setItem(key, 'denied'), PUSH_PERMISSION_KEY);
  await phone.page.reload();
  await phone.getByText(t('notifications.pushDenied')).waitFor();
  await captureScene('notification-settings-denied');
});

test('notifications of a new account', async ({ phone, t, captureScene }) => {
  await phone.launch('/notifications', { client: await ApiClient.signIn() });
  await phone.getByText(t('notifications.emptyTitle')).waitFor();
  await captureScene('notifications-empty');
  await phone.tapButton(t('notifications.settings'));
  await phone.getByRole('switch', t('notifications.reminders')).click();
  await captureScene('notification-settings-off');
});

test('a push while the app is open', async ({ phone, t, captureScene }) => {
  const client = ApiClient.forTestLogin('owner');
  const [notification] = (await client.get('/notifications')).items;
  await phone.interceptApi('/dev/pushes', { items: [{ ...notification, data: notification }] });
  await phone.launch('/account/notifications', { client: await ApiClient.signIn() });
  await phone.tapButton(t('notifications.allowPush'));
  await phone.getByText(notification.title).waitFor();
  await captureScene('notification-toast');
});

test('notifications as a guest', async ({ phone, t, captureScene }) => {
  await phone.launch('/notifications');
  await phone.getByText(t('notifications.guestTitle')).waitFor();
  await captureScene('notifications-guest');
});
