import type { ReactNode } from 'react';

export function LegalDocumentScreen(): ReactNode {
  return null;
}
