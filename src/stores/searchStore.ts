import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import type { CarName, Purpose, ShopSort, WorkCategory } from '../services/generated';
import { DEFAULT_RADIUS_KM } from '../utils/searchRadius';
import type { JobFilter } from '../utils/workTypes';
import { createPersistOptions } from './persistOptions';

export type SearchSegment = 'shops' | 'workRecords' | 'coupons';

export interface SearchState {
  segment: SearchSegment;
  radiusKm: number;
  shopKeyword: string;
  shopJob: JobFilter;
  shopSort: ShopSort;
  workRecordCar?: CarName;
  workRecordCategory?: WorkCategory;
  couponPurpose?: Purpose;
}

/** The filters are stored, so that the last results are found in the cache after an offline restart. */
export const useSearchStore = create<SearchState>()(
  persist(
    (): SearchState => ({
      segment: 'shops',
      radiusKm: DEFAULT_RADIUS_KM,
      shopKeyword: '',
      shopJob: {},
      shopSort: 'distance',
    }),
    createPersistOptions('search', 1),
  ),
);

export function updateSearch(changes: Partial<SearchState>): void {
  useSearchStore.setState(changes);
}
