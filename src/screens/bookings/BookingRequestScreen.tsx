import type { ReactNode } from 'react';

export function BookingRequestScreen(): ReactNode {
  return null;
}
