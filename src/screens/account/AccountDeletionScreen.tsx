import type { ReactNode } from 'react';

export function AccountDeletionScreen(): ReactNode {
  return null;
}
