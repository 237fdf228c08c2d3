import { useNavigation } from '@react-navigation/native';

import { type SearchState, updateSearch } from '../stores/searchStore';

/** Returns a function that applies `filters` and shows the Search tab. */
export function useOpenSearch(): (filters: Partial<SearchState>) => void {
  const navigation = useNavigation();

  return (filters) => {
    updateSearch({ shopKeyword: '', ...filters });
    navigation.navigate('Tabs', { screen: 'Search' }, { pop: true });
  };
}
