import type { ReactNode } from 'react';

import { SkeletonCards } from '../Skeleton';

export function CouponSkeleton({ count }: { count: number }): ReactNode {
  return <SkeletonCards count={count} imageSize={60} />;
}
