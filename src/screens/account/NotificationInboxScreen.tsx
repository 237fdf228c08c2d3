import type { ReactNode } from 'react';

export function NotificationInboxScreen(): ReactNode {
  return null;
}
