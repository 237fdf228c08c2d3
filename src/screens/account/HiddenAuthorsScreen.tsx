import type { ReactNode } from 'react';

export function HiddenAuthorsScreen(): ReactNode {
  return null;
}
