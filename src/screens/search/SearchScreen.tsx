import type { ReactNode } from 'react';

import { useSearchStore } from '../../stores/searchStore';
import { CouponSearchScreen } from '../coupons/CouponSearchScreen';
import { ShopSearchScreen } from '../shops/ShopSearchScreen';
import { WorkRecordSearchScreen } from '../workRecords/WorkRecordSearchScreen';

const SCREEN_BY_SEGMENT = {
  shops: ShopSearchScreen,
  workRecords: WorkRecordSearchScreen,
  coupons: CouponSearchScreen,
};

export function SearchScreen(): ReactNode {
  const SegmentScreen = SCREEN_BY_SEGMENT[useSearchStore((state) => state.segment)];

  return <SegmentScreen />;
}
