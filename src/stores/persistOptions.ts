import AsyncStorage from '@react-native-async-storage/async-storage';
import { createJSONStorage, type PersistOptions } from 'zustand/middleware';

/**
 * Options for a store that `useAppStartup` restores from AsyncStorage.
 * When the stored shape changes, raise `version` and add a `migrate` function beside these options.
 */
export function createPersistOptions<State>(name: string, version: number): PersistOptions<State> {
  return {
    name: `machipit.${name}`,
    version,
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  };
}
