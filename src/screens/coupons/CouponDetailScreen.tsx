import type { ReactNode } from 'react';

export function CouponDetailScreen(): ReactNode {
  return null;
}
