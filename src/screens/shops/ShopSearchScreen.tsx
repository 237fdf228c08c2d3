import { type ReactNode, useState } from 'react';

import { Screen } from '../../components/Screen';
import { SearchHeader } from '../../components/search/SearchHeader';
import { ShopFilterChips } from '../../components/shops/ShopFilterChips';
import { ShopKeywordField } from '../../components/shops/ShopKeywordField';
import { ShopResultsList } from '../../components/shops/ShopResultsList';
import { ShopResultsMap } from '../../components/shops/ShopResultsMap';
import { useSearchArea } from '../../hooks/useSearchArea';
import { useShopSearch } from '../../hooks/useShops';
import { useSearchStore } from '../../stores/searchStore';

export function ShopSearchScreen(): ReactNode {
  const filters = useSearchStore();
  const shopsQuery = useShopSearch(filters);
  const [prefersMap, setPrefersMap] = useState(false);
  const hasResults = Boolean(shopsQuery.data?.pages[0]?.totalCount);
  // A new search starts at the top of the list, with the map fitted to its pins.
  const searchKey = JSON.stringify([filters, useSearchArea().origin]);

  return (
    <Screen
      query={shopsQuery}
      header={
        <SearchHeader searchBar={<ShopKeywordField />}>
          <ShopFilterChips />
        </SearchHeader>
      }
    >
      {prefersMap && hasResults ? (
        <ShopResultsMap
          key={searchKey}
          query={shopsQuery}
          onShowList={() => setPrefersMap(false)}
        />
      ) : (
        <ShopResultsList key={searchKey} query={shopsQuery} onShowMap={() => setPrefersMap(true)} />
      )}
    </Screen>
  );
}
