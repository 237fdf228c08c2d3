import type { ReactNode } from 'react';

import { useAccountSync } from '../../hooks/useAccountSync';
import { usePushMessages } from '../../hooks/usePushMessages';

/** Mounted while a user is signed in and navigation is ready. */
export function SessionEffects(): ReactNode {
  useAccountSync();
  usePushMessages();
  return null;
}
