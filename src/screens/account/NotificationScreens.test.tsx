import { screen, waitFor } from '@testing-library/react-native';

import {
  createPage,
  sampleNotification,
  sampleOwner,
  sampleVehicle,
} from '../../../dev/stub/samples';
import { returnToForeground } from '../../../test/accountSteps';
import {
  adapters,
  advanceTime,
  api,
  launchApp,
  pressButton,
  setOnline,
  user,
} from '../../../test/testApp';
import { navigationRef } from '../../navigation/navigationRef';

describe('the inbox', () => {
  test('tapping a row opens its subject', async () => {
    await launchApp({ account: sampleOwner });
    await pressButton('Notifications, 1 unread');

    await pressButton(/Booking confirmed/);

    expect(navigationRef.getCurrentRoute().params).toEqual({
      bookingId: sampleNotification.bookingId,
    });
  });

  test('tapping a row marks it as read', async () => {
    await launchApp({ route: 'Notifications', account: sampleOwner });

    await pressButton(/Booking confirmed/);

    await waitFor(() =>
      expect(api.getRequests('POST /notifications/read')).toMatchObject([
        { body: { id: sampleNotification.id } },
      ]),
    );
  });

  test("Mark all as read clears the bell's badge", async () => {
    api.setResponse('POST /notifications/read', () =>
      api.setResponse('GET /notifications', {
        ...createPage([{ ...sampleNotification, read: true }]),
        unreadCount: 0,
      }),
    );
    await launchApp({ route: 'Notifications', account: sampleOwner });

    await pressButton('Mark all as read');

    await pressButton('Back');
    expect(await screen.findByRole('button', { name: 'Notifications' })).toBeVisible();
  });

  test('a guest is told what signing in gives', async () => {
    await launchApp();

    await pressButton('Notifications');

    expect(await screen.findByText('Hear back from shops')).toBeVisible();
    expect(api.getRequests('GET /notifications')).toHaveLength(0);
  });
});

describe('the settings', () => {
  const DENIED_MESSAGE = 'Notifications are off in system settings';
  const openSettings = (account = sampleOwner) =>
    launchApp({ route: 'NotificationSettings', account });
  const getReminderSwitch = () => screen.getByRole('switch', { name: 'Inspection reminders' });

  test('turning reminders off is saved', async () => {
    await openSettings();

    await user.press(getReminderSwitch());

    await advanceTime(1000);
    expect(api.getRequests('PATCH /account')).toMatchObject([
      { body: { remindersEnabled: false } },
    ]);
    expect(getReminderSwitch()).not.toBeChecked();
  });

  test('turning reminders on asks for push permission', async () => {
    const account = { ...sampleOwner, remindersEnabled: false };
    api.setResponse('GET /account', account);
    adapters.pushGateway.promptAnswer = 'denied';
    await openSettings(account);

    await user.press(getReminderSwitch());

    expect(await screen.findByText(DENIED_MESSAGE)).toBeVisible();
  });

  test('two quick changes on a slow connection are both kept', async () => {
    api.setFault({ kind: 'delay', delayMs: 3000 }, 'PATCH /account');
    await openSettings();

    await user.press(screen.getByRole('checkbox', { name: '60 days before' }));
    await user.press(screen.getByRole('checkbox', { name: '7 days before' }));

    await advanceTime(10_000);
    expect(api.getRequests('PATCH /account').at(-1).body.reminderLeadDays).toEqual([30]);
    expect(screen.getAllByRole('checkbox', { checked: true })).toHaveLength(1);
  });

  test('a change that cannot be saved is undone and reported', async () => {
    api.setFault({ kind: 'fail' }, 'PATCH /account');
    await openSettings();

    await user.press(getReminderSwitch());

    expect(await screen.findByText(/Couldn't send/)).toBeOnTheScreen();
    await waitFor(() => expect(getReminderSwitch()).toBeChecked());
  });

  test('the settings are read-only offline', async () => {
    await openSettings();

    await setOnline(false);

    expect(getReminderSwitch()).toBeDisabled();
  });

  test('only unsent reminders are listed', async () => {
    const reminder = { vehicleId: sampleVehicle.id, leadDays: 30 };
    api.setResponse(
      'GET /reminders',
      createPage([
        { ...reminder, id: '1', fireAt: '2026-12-22T00:00:00Z', sent: true },
        { ...reminder, id: '2', fireAt: '2027-01-21T00:00:00Z', sent: false },
      ]),
    );

    await openSettings();

    expect(await screen.findByText('Jan 21, 2027 · 9:00')).toBeVisible();
    expect(screen.queryByText(/Dec 22/)).toBeNull();
  });

  test('a denied permission links to the system settings', async () => {
    adapters.pushGateway.permission = 'denied';
    await openSettings();

    await pressButton('Open settings');

    expect(adapters.linkOpener.openSettings).toHaveBeenCalled();
  });

  test('the permission is checked again on return to the app', async () => {
    adapters.pushGateway.permission = 'denied';
    await openSettings();
    await screen.findByText(DENIED_MESSAGE);
    adapters.pushGateway.permission = 'granted';

    await returnToForeground();

    expect(screen.queryByText(DENIED_MESSAGE)).toBeNull();
  });
});
