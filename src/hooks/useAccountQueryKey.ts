import type { QueryKey } from '@tanstack/react-query';

import { ACCOUNT_SCOPE } from '../services/queryClient';
import { useUser } from '../stores/sessionStore';

/** Builds the key of a query whose data depends on the user. Signing in or out removes such queries. */
export function useAccountQueryKey(kind: string, ...parameters: unknown[]): QueryKey {
  return [ACCOUNT_SCOPE, kind, ...parameters, useUser()?.id ?? null];
}
