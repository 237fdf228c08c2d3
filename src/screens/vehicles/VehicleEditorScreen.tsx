import type { ReactNode } from 'react';

export function VehicleEditorScreen(): ReactNode {
  return null;
}
