import { createStore } from 'zustand/vanilla';
import type { Identity } from '../../client/authService';
import { toRefusalError } from '../../domain/core/RefusalError';
import { SECOND_MS } from '../../domain/time/duration';
import type { BiometricPrompt } from '../services/device/keychainTypes';
import type { AppServices } from '../services/types';
import { watchWithRetry } from '../services/watchWithRetry';
import { createActivityTracker } from './session/activityTracker';
import { createBiometricLockStore } from './session/biometricLockStore';
import type { SessionState, SignOutReason } from './session/sessionState';

const ACTIVITY_CHECK_INTERVAL_MS = 10 * SECOND_MS;

export function createSessionStore(services: AppServices) {
  const { auth, appState, callFunction, credentialStorage, database, push } =
    services;
  const store = createStore<SessionState>(() => ({ status: 'restoring' }));
  const activity = createActivityTracker(services);
  const biometricLock = createBiometricLockStore(services);
  let stopWatchingSession: (() => void) | undefined;
  let pendingSignOut: Promise<void> | undefined;

  async function endSession() {
    try {
      await callFunction('endSession', { pushToken: await push.register() });
    } catch {
      // Offline, the session expires by itself, and this device forgets its token.
    }
    await auth.signOut();
  }

  /** Hides private data at once; the server is told afterwards. */
  function signOut(reason: SignOutReason) {
    stopWatchingSession?.();
    activity.recordSignOut();
    store.setState({ status: 'signedOut', reason }, true);
    biometricLock.releaseLock();
    pendingSignOut ??= endSession().finally(() => {
      pendingSignOut = undefined;
    });
  }

  function handleSessionError(error: unknown) {
    const { code } = toRefusalError(error);
    const isRevoked =
      code === 'session_required' || code === 'sign_in_required';
    if (isRevoked && store.getState().status === 'signedIn') {
      signOut('revoked');
    }
  }

  function checkActivity() {
    if (activity.isIdle()) {
      signOut('idle');
    } else if (activity.isExtensionDue()) {
      activity.recordExtension();
      callFunction('extendSession', {}).catch(handleSessionError);
    }
  }

  /** Call on user input. Input after the idle timeout does not undo it. */
  function recordActivity() {
    if (store.getState().status !== 'signedIn') {
      return;
    }
    if (!activity.isIdle()) {
      activity.recordActivity();
    }
    checkActivity();
  }

  function watchSession(sessionId: string) {
    const timer = setInterval(checkActivity, ACTIVITY_CHECK_INTERVAL_MS);
    const stopWatchingAppState = appState.watchAppState(state =>
      state === 'background' ? biometricLock.lockIfEnabled() : checkActivity(),
    );
    const stopWatchingDocument = watchWithRetry(
      observer => database.watchDocument('sessions', sessionId, observer),
      {
        onData: session => session === null && signOut('revoked'),
        onError: handleSessionError,
      },
    );
    return () => {
      clearInterval(timer);
      stopWatchingAppState();
      stopWatchingDocument();
    };
  }

  function handleIdentity(identity: Identity | undefined) {
    const { status } = store.getState();
    if (pendingSignOut) {
      return;
    }
    if (!identity?.sessionId) {
      if (status === 'signedIn') {
        signOut('revoked');
      } else if (status === 'restoring') {
        store.setState({ status: 'signedOut' }, true);
        // Drops the password-only token of a sign-in that was abandoned.
        if (identity) {
          void auth.signOut();
        }
      }
      return;
    }

    if (status === 'signedOut') {
      activity.recordSignIn();
    }
    if (activity.isIdle()) {
      signOut('idle');
      return;
    }
    const { userId, sessionId } = identity;
    stopWatchingSession?.();
    stopWatchingSession = watchSession(sessionId);
    store.setState({ status: 'signedIn', userId, sessionId }, true);
  }

  /** A cancelled prompt leaves the lock in place. Any failure signs out. */
  async function unlockSession(prompt: BiometricPrompt) {
    if (!biometricLock.getState().isLocked) {
      return;
    }
    const result = await credentialStorage.unlock(prompt);
    if (result === 'unlocked') {
      biometricLock.releaseLock();
    } else if (result !== 'cancelled') {
      signOut('unlock_failed');
    }
  }

  /** Follows Firebase Auth until the returned function is called. */
  function start() {
    const subscription = activity
      .restoreActivityTime()
      .then(() => biometricLock.restoreSetting(activity.isIdle()))
      .then(() => auth.watchIdentity(handleIdentity));
    return () => {
      stopWatchingSession?.();
      void subscription.then(unsubscribe => unsubscribe());
    };
  }

  return {
    ...store,
    biometricLock,
    start,
    recordActivity,
    unlockSession,
    signOut,
    /** Await this before signing in, or the sign-out would undo it. */
    waitForSignOut: () => pendingSignOut,
  };
}
