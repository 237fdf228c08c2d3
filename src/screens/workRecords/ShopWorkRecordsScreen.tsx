import type { ReactNode } from 'react';

export function ShopWorkRecordsScreen(): ReactNode {
  return null;
}
