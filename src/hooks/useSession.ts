import { useStore } from 'zustand';
import type { SessionState } from '../stores/session/sessionState';
import { useStores } from './useStores';

export function useSession<Selection>(
  selector: (session: SessionState) => Selection,
): Selection {
  return useStore(useStores().session, selector);
}

/** Undefined without a live MFA session. */
export function useUserId(): string | undefined {
  return useSession(session =>
    session.status === 'signedIn' ? session.userId : undefined,
  );
}

/** False while the stored session is being restored. */
export function useIsSignedOut(): boolean {
  return useSession(session => session.status === 'signedOut');
}

export function useBiometricLock() {
  return useStore(useStores().session.biometricLock);
}
