import { type SearchState, useSearchStore } from '../stores/searchStore';
import { calculateDistanceKm, type Position } from '../utils/distance';
import { widenRadiusToNearest } from '../utils/searchRadius';
import { useOpenSearch } from './useOpenSearch';
import { useSearchArea } from './useSearchArea';

type OpenSearchNearShops = (filters: Partial<SearchState>, shops: Position[]) => void;

/** Like `useOpenSearch`, with the radius widened if needed to include the nearest of `shops`. */
export function useOpenSearchNearShops(): OpenSearchNearShops {
  const openSearch = useOpenSearch();
  const { origin } = useSearchArea();

  return (filters, shops) => {
    const distancesKm = shops.map((shop) => calculateDistanceKm(origin, shop));
    const radiusKm = widenRadiusToNearest(useSearchStore.getState().radiusKm, distancesKm);
    openSearch({ ...filters, radiusKm });
  };
}
