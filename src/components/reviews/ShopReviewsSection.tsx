import type { ReactNode } from 'react';

export function ShopReviewsSection(_props: { shopId: string }): ReactNode {
  return null;
}
