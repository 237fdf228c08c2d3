import type { ReactNode } from 'react';

export function RecentWorkSection(): ReactNode {
  return null;
}
