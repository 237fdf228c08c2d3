import type { ReactNode } from 'react';

export function ShopCouponsSection(_props: { shopId: string }): ReactNode {
  return null;
}
