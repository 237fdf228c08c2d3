import type { ReactNode } from 'react';

export function ShopWorkRecordsSection(_props: { shopId: string }): ReactNode {
  return null;
}
