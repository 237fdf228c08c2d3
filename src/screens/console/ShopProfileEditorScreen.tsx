import type { ReactNode } from 'react';

export function ShopProfileEditorScreen(): ReactNode {
  return null;
}
