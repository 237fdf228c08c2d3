import type { ReactNode } from 'react';

export function NearbyCouponsSection(): ReactNode {
  return null;
}
