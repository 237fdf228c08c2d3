import type { ReactNode } from 'react';

export function AdBanner(_props: { placement: string }): ReactNode {
  return null;
}
