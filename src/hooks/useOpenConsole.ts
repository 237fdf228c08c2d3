import { useNavigation } from '@react-navigation/native';

import type { TabParamList } from '../navigation/types';

/** Returns a function that closes the pushed screens and shows one list of the Console tab. */
export function useOpenConsole(): (params: TabParamList['Console']) => void {
  const navigation = useNavigation();

  return (params) => navigation.navigate('Tabs', { screen: 'Console', params }, { pop: true });
}
