import type { ReactNode } from 'react';

export function SignInCodeBanner(_props: { apiUrl: string }): ReactNode {
  return null;
}
