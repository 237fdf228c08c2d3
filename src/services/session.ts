import type { TokenStorage } from '../adapters/types';
import { useSessionStore } from '../stores/sessionStore';
import type { Session, User } from './generated';
import { ACCOUNT_SCOPE, queryClient } from './queryClient';

function clearAccountQueries(): void {
  queryClient.removeQueries({ queryKey: [ACCOUNT_SCOPE] });
}

export async function startSession(tokenStorage: TokenStorage, session: Session): Promise<void> {
  await tokenStorage.writeToken(session.token);
  clearAccountQueries();
  useSessionStore.setState(session);
}

/** Ignores a late response that belongs to an account that has since signed out. */
export function updateSessionUser(user: User): void {
  if (useSessionStore.getState().user?.id === user.id) useSessionStore.setState({ user });
}

export async function endSession(tokenStorage: TokenStorage): Promise<void> {
  useSessionStore.setState({ token: null, user: null });
  clearAccountQueries();
  await tokenStorage.deleteToken();
}

/** Needs both halves: the iOS keychain keeps a token after the app is removed, and a backup restores only the user. */
export async function restoreSession(tokenStorage: TokenStorage): Promise<void> {
  const [token] = await Promise.all([
    tokenStorage.readToken().catch(() => null),
    useSessionStore.persist.rehydrate(),
  ]);
  if (token && useSessionStore.getState().user) {
    useSessionStore.setState({ token });
  } else {
    await endSession(tokenStorage);
  }
}
