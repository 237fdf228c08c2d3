import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { i18n } from '../i18n';
import { zPushData } from '../services/generated/zod.gen';
import type { PushGateway, PushMessage, PushPermission } from './types';

const ANDROID_CHANNEL_ID = 'default';

function toPushMessage(
  notification: Notifications.Notification,
  wasOpened: boolean,
): PushMessage | undefined {
  const { title, body, data } = notification.request.content;
  const parsedData = zPushData.safeParse(data);
  return parsedData.success
    ? { title: title ?? '', body: body ?? '', data: parsedData.data, wasOpened }
    : undefined;
}

async function getPermission(): Promise<PushPermission> {
  const { status, canAskAgain } = await Notifications.getPermissionsAsync();
  if (Platform.OS === 'android' && status === 'denied' && canAskAgain) {
    // Android 13 also reports `denied` before its first prompt. The channel exists once `register` has asked.
    const channel = await Notifications.getNotificationChannelAsync(ANDROID_CHANNEL_ID);
    return channel ? 'denied' : 'undetermined';
  }
  return status;
}

/** No notification handler is set, so a foreground push reaches `onMessage` without a system banner. */
export const expoPushGateway: PushGateway = {
  platform: Platform.OS === 'ios' ? 'ios' : 'android',

  async register() {
    let permission = await getPermission();
    if (Platform.OS === 'android') {
      // Android 13 shows the permission prompt only once a channel exists.
      await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
        name: i18n.t('common.appName'),
        importance: Notifications.AndroidImportance.HIGH,
      });
    }
    // Only when it can prompt: on Android a request can pause the app, and resuming registers again.
    if (permission === 'undetermined') {
      permission = (await Notifications.requestPermissionsAsync()).status;
    }
    if (permission !== 'granted') return null;
    return String((await Notifications.getDevicePushTokenAsync()).data);
  },

  getPermission,

  onMessage(handler) {
    function deliverNotification(
      notification: Notifications.Notification,
      wasOpened: boolean,
    ): void {
      const message = toPushMessage(notification, wasOpened);
      if (wasOpened) Notifications.clearLastNotificationResponse();
      if (message) handler(message);
    }

    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) deliverNotification(launchResponse.notification, true);
    const subscriptions = [
      Notifications.addNotificationReceivedListener((notification) =>
        deliverNotification(notification, false),
      ),
      Notifications.addNotificationResponseReceivedListener(({ notification }) =>
        deliverNotification(notification, true),
      ),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  },
};
