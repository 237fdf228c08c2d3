import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import type { Unsubscribe } from './types';

// The default reachability probe calls a Google host, and only `isConnected` is read here.
NetInfo.configure({ reachabilityShouldRun: () => false });

export function onNetInfoChange(listener: (isOnline: boolean) => void): Unsubscribe {
  const unsubscribeNetInfo = NetInfo.addEventListener((state) =>
    listener(state.isConnected !== false),
  );
  // iOS reports no change that happened while the app was in the background.
  const appStateSubscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') void NetInfo.refresh();
  });

  return () => {
    unsubscribeNetInfo();
    appStateSubscription.remove();
  };
}
