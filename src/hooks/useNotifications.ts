import {
  type InfiniteData,
  keepPreviousData,
  skipToken,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import { navigationRef } from '../navigation/navigationRef';
import {
  listNotifications,
  listReminders,
  markNotificationsRead,
  type NotificationList,
  type NotificationSelection,
  type PushData,
  type Reminder,
} from '../services/generated';
import { ACCOUNT_SCOPE, cursorPagination, queryClient } from '../services/queryClient';
import { useUser } from '../stores/sessionStore';
import { useAccountQueryKey } from './useAccountQueryKey';

/** Lists the inbox, newest first. It stays idle for a guest. */
export function useNotifications(): UseInfiniteQueryResult<InfiniteData<NotificationList>> {
  const user = useUser();

  return useInfiniteQuery({
    queryKey: useAccountQueryKey('notifications'),
    queryFn: user
      ? ({ pageParam, signal }) => listNotifications({ query: { cursor: pageParam }, signal })
      : skipToken,
    ...cursorPagination,
    // A push that arrives in the background reaches no handler, so every return to the app refetches.
    staleTime: 0,
    meta: { persist: 'always' },
  });
}

export function useUnreadCount(): number {
  return useNotifications().data?.pages[0]?.unreadCount ?? 0;
}

export function useMarkNotificationsRead(): UseMutationResult<void, Error, NotificationSelection> {
  return useMutation({
    mutationFn: (body) => markNotificationsRead({ body }),
    onSuccess: () =>
      void queryClient.invalidateQueries({ queryKey: [ACCOUNT_SCOPE, 'notifications'] }),
  });
}

/** Returns a function that marks a notification as read and shows its subject, or else the inbox. */
export function useOpenNotification(): (notification: PushData) => void {
  const { mutate: markRead } = useMarkNotificationsRead();

  return ({ id, kind, bookingId }) => {
    markRead({ id });
    if (bookingId) navigationRef.navigate('BookingDetail', { bookingId });
    else navigationRef.navigate(kind === 'inspection_reminder' ? 'MyVehicles' : 'Notifications');
  };
}

/** Lists the unsent reminders, earliest first, and follows the user's reminder settings. */
export function useUpcomingReminders(): UseQueryResult<Reminder[]> {
  const user = useUser();

  return useQuery({
    queryKey: useAccountQueryKey('reminders', user?.remindersEnabled, user?.reminderLeadDays),
    queryFn: async ({ signal }) =>
      (await listReminders({ signal })).items.filter(({ sent }) => !sent),
    placeholderData: keepPreviousData,
    staleTime: 0,
  });
}
