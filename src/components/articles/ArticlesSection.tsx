import type { ReactNode } from 'react';

export function ArticlesSection(): ReactNode {
  return null;
}
