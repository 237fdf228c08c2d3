import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import type { User } from '../services/generated';
import { createPersistOptions } from './persistOptions';

interface SessionState {
  token: string | null;
  user: User | null;
}

export const useSessionStore = create<SessionState>()(
  persist((): SessionState => ({ token: null, user: null }), {
    ...createPersistOptions<SessionState>('session', 1),
    // The token is stored in TokenStorage only.
    partialize: ({ user }) => ({ user, token: null }),
  }),
);

/** Returns the signed-in user, or null for a guest. */
export function useUser(): User | null {
  return useSessionStore((state) => state.user);
}
