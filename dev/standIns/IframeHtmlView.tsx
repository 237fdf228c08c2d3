import type { ReactNode } from 'react';

export function IframeHtmlView(): ReactNode {
  return null;
}
