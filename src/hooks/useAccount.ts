import {
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useAdapters } from '../contexts/AdaptersContext';
import {
  type AccountPatch,
  deleteAccount,
  deleteSession,
  getAccount,
  updateAccount,
  type User,
} from '../services/generated';
import { ignoreRefusal } from '../services/ignoreRefusal';
import { ACCOUNT_SCOPE, queryClient } from '../services/queryClient';
import { endSession, updateSessionUser } from '../services/session';
import { useAccountQueryKey } from './useAccountQueryKey';

/** Keeps the session's user current: on mount, on return to the foreground and on reconnection. */
export function useUserRefresh(): UseQueryResult<User> {
  return useQuery({
    queryKey: useAccountQueryKey('user'),
    queryFn: async ({ signal }) => {
      const user = await getAccount({ signal });
      if (!signal.aborted) updateSessionUser(user);
      return user;
    },
    staleTime: 0,
  });
}

export function useUpdateAccount(): UseMutationResult<User, Error, AccountPatch> {
  return useMutation({
    // Each response holds the whole user, so updates run one at a time.
    scope: { id: 'updateAccount' },
    mutationFn: (body) => updateAccount({ body }),
    onSuccess: (user) => {
      // A refresh that started before this update would overwrite it.
      void queryClient.cancelQueries({ queryKey: [ACCOUNT_SCOPE, 'user'] });
      updateSessionUser(user);
    },
  });
}

/** Fails without the server, which would otherwise keep sending this account's pushes to the phone. */
export function useSignOut(): UseMutationResult<void, Error, void> {
  const { tokenStorage } = useAdapters();
  return useMutation({
    mutationFn: () => ignoreRefusal(deleteSession(), 'unauthenticated'),
    onSuccess: () => endSession(tokenStorage),
  });
}

export function useDeleteAccount(): UseMutationResult<void, Error, void> {
  const { tokenStorage } = useAdapters();
  return useMutation({
    mutationFn: () => deleteAccount(),
    onSuccess: () => endSession(tokenStorage),
  });
}
