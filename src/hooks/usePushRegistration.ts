import { useQuery } from '@tanstack/react-query';

import type { PushPermission } from '../adapters/types';
import { useAdapters } from '../contexts/AdaptersContext';
import { queryClient } from '../services/queryClient';
import { useSessionStore } from '../stores/sessionStore';
import { useUpdateAccount } from './useAccount';

const PERMISSION_QUERY_KEY = ['pushPermission'];

interface PushRegistration {
  /** Undefined until it is read. It is read again on each return to the foreground. */
  permission: PushPermission | undefined;
  /** Asks for permission if needed and sends the device token to the server. It never rejects. */
  requestPush(): Promise<void>;
}

export function usePushRegistration(): PushRegistration {
  const { pushGateway } = useAdapters();
  const accountUpdate = useUpdateAccount();
  const { data: permission } = useQuery({
    queryKey: PERMISSION_QUERY_KEY,
    queryFn: () => pushGateway.getPermission(),
    staleTime: 0,
    networkMode: 'always',
  });

  async function requestPush(): Promise<void> {
    try {
      const pushToken = await pushGateway.register();
      if (pushToken && pushToken !== useSessionStore.getState().user?.pushToken) {
        await accountUpdate.mutateAsync({ pushToken, pushPlatform: pushGateway.platform });
      }
    } catch {
      // useAccountSync registers again on the next return to the foreground.
    }
    await queryClient.invalidateQueries({ queryKey: PERMISSION_QUERY_KEY });
  }

  return { permission, requestPush };
}
