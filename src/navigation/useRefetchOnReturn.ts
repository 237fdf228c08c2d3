import { useEffect } from 'react';

import { queryClient, STALE_TIME_MS } from '../services/queryClient';
import { navigationRef } from './navigationRef';

function refetchStaleQueries(): void {
  void queryClient.refetchQueries(
    // The predicate keeps a query with `staleTime: 0` from being refetched on every tab change.
    { type: 'active', stale: true, predicate: (query) => query.isStaleByTime(STALE_TIME_MS) },
    { cancelRefetch: false },
  );
}

/**
 * Refetches stale queries when the user returns to a screen. Tabs and the screens under
 * a pushed one stay mounted, so `refetchOnMount` does not apply to them.
 */
export function useRefetchOnReturn(isNavigationReady: boolean): void {
  useEffect(() => {
    if (!isNavigationReady) return;
    let focusedKey = navigationRef.getCurrentRoute()?.key;
    const visitedKeys = new Set([focusedKey]);

    return navigationRef.addListener('state', () => {
      const key = navigationRef.getCurrentRoute()?.key;
      if (key !== focusedKey && visitedKeys.has(key)) refetchStaleQueries();
      focusedKey = key;
      visitedKeys.add(key);
    });
  }, [isNavigationReady]);
}
