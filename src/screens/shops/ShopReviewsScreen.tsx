import type { ReactNode } from 'react';

export function ShopReviewsScreen(): ReactNode {
  return null;
}
