import type { ReactNode } from 'react';

export function InspectionCountdownCard(): ReactNode {
  return null;
}
