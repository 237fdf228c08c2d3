import type { ReactNode } from 'react';

export function WorkRecordDetailScreen(): ReactNode {
  return null;
}
