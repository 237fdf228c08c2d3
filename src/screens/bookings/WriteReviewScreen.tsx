import type { ReactNode } from 'react';

export function WriteReviewScreen(): ReactNode {
  return null;
}
