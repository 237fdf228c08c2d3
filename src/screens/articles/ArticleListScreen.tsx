import type { ReactNode } from 'react';

export function ArticleListScreen(): ReactNode {
  return null;
}
