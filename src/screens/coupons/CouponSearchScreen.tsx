import type { ReactNode } from 'react';

export function CouponSearchScreen(): ReactNode {
  return null;
}
