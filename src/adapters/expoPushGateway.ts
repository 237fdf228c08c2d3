import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { i18n } from '../i18n';
import { zPushData } from '../services/generated/zod.gen';
import type { PushGateway, PushMessage } from './types';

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

export const expoPushGateway: PushGateway = {
  platform: Platform.OS === 'ios' ? 'ios' : 'android',

  async register() {
    if (Platform.OS === 'android') {
      // Android 13 shows the permission prompt only once a channel exists.
      await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
        name: i18n.t('common.appName'),
        importance: Notifications.AndroidImportance.HIGH,
      });
    }
    const permission = await Notifications.requestPermissionsAsync();
    return permission.granted ? String((await Notifications.getDevicePushTokenAsync()).data) : null;
  },

  async getPermission() {
    return (await Notifications.getPermissionsAsync()).status;
  },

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
