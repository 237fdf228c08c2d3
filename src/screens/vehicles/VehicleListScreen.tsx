import type { ReactNode } from 'react';

export function VehicleListScreen(): ReactNode {
  return null;
}
