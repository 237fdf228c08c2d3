import type { ReactNode } from 'react';

export function ConsoleScreen(): ReactNode {
  return null;
}
