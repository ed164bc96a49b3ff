import { createStore } from 'zustand/vanilla';
import type { AppServices } from '../services/types';

export type SessionState =
  | { status: 'restoring' }
  | { status: 'signedOut' }
  | { status: 'signedIn'; userId: string; sessionId: string };

export function createSessionStore({ auth }: AppServices) {
  const store = createStore<SessionState>(() => ({ status: 'restoring' }));

  /** Follows Firebase Auth until the returned function is called. */
  function start() {
    return auth.watchIdentity(identity =>
      store.setState(
        identity?.sessionId
          ? {
              status: 'signedIn',
              userId: identity.userId,
              sessionId: identity.sessionId,
            }
          : { status: 'signedOut' },
        true,
      ),
    );
  }

  return { ...store, start };
}
