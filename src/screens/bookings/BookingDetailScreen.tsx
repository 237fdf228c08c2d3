import type { ReactNode } from 'react';

export function BookingDetailScreen(): ReactNode {
  return null;
}
