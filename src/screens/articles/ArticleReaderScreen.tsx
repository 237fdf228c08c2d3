import type { ReactNode } from 'react';

export function ArticleReaderScreen(): ReactNode {
  return null;
}
