import type { ReactNode } from 'react';

export function BookingListScreen(): ReactNode {
  return null;
}
