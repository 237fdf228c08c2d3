import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import type {
  CarName,
  PartCategory,
  Purpose,
  RepairType,
  ShopSort,
  WorkCategory,
} from '../services/generated';
import { DEFAULT_RADIUS_KM } from '../utils/distance';
import { createPersistOptions } from './persistOptions';

export type SearchSegment = 'shops' | 'workRecords' | 'coupons';

/** The job that a shop must offer. */
export interface JobFilter {
  purpose?: Purpose;
  partCategory?: PartCategory;
  repairType?: RepairType;
}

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
