import type { ReactNode } from 'react';

export function NativeHtmlView(): ReactNode {
  return null;
}
