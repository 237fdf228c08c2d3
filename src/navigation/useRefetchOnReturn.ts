import { useEffect } from 'react';

import { queryClient } from '../services/queryClient';
import { navigationRef } from './navigationRef';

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
      if (key !== focusedKey && visitedKeys.has(key)) {
        void queryClient.refetchQueries({ type: 'active', stale: true }, { cancelRefetch: false });
      }
      focusedKey = key;
      visitedKeys.add(key);
    });
  }, [isNavigationReady]);
}
