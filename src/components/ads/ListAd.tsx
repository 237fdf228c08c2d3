import type { ReactNode } from 'react';

export function ListAd(_props: { placement: string; rowIndex: number }): ReactNode {
  return null;
}
