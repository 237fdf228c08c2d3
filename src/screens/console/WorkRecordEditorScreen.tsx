import type { ReactNode } from 'react';

export function WorkRecordEditorScreen(): ReactNode {
  return null;
}
