import type { ReactNode } from 'react';

export function CouponEditorScreen(): ReactNode {
  return null;
}
