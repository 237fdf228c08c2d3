import NetInfo from '@react-native-community/netinfo';

import type { Unsubscribe } from './types';

// The default reachability probe calls a Google host, and only `isConnected` is read here.
NetInfo.configure({ reachabilityShouldRun: () => false });

export function onNetInfoChange(listener: (isOnline: boolean) => void): Unsubscribe {
  return NetInfo.addEventListener((state) => listener(state.isConnected !== false));
}
