import {
  type InfiniteData,
  skipToken,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useMutation,
  type UseMutationResult,
} from '@tanstack/react-query';

import {
  listNotifications,
  markNotificationsRead,
  type NotificationList,
  type NotificationSelection,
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
