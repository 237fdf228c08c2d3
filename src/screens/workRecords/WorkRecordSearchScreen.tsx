import type { ReactNode } from 'react';

export function WorkRecordSearchScreen(): ReactNode {
  return null;
}
