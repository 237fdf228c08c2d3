import type { ReactNode } from 'react';

export function SessionEffects(): ReactNode {
  return null;
}
