import { navigationRef } from '../navigation/navigationRef';
import type { PushData } from '../services/generated';
import { useMarkNotificationsRead } from './useNotifications';

/** Returns a function that marks a notification as read and shows its subject, or else the inbox. */
export function useOpenNotification(): (notification: PushData) => void {
  const { mutate: markRead } = useMarkNotificationsRead();

  return ({ id, kind, bookingId }) => {
    markRead({ id });
    if (bookingId) navigationRef.navigate('BookingDetail', { bookingId });
    else navigationRef.navigate(kind === 'inspection_reminder' ? 'MyVehicles' : 'Notifications');
  };
}
