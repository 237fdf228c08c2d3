import type { ReactNode } from 'react';

export function RequestsInbox(): ReactNode {
  return null;
}
