import { FirebaseError } from 'firebase/app';
import {
  createUserWithEmailAndPassword,
  onIdTokenChanged,
  sendPasswordResetEmail,
  signInWithCustomToken,
  signInWithEmailAndPassword,
  signOut,
  type Auth,
  type User as AuthUser,
} from 'firebase/auth';
import type { ErrorCode } from '../domain/contract';
import { RefusalError, toRefusalError } from '../domain/core/RefusalError';
import type { Language } from '../domain/reference/types';
import { CALL_TIMEOUT_MS } from './createCallFunction';

/** Who Firebase Auth has signed in. Only MFA adds `sessionId`. */
export interface Identity {
  userId: string;
  sessionId?: string;
}

/** Every promise rejects with a `RefusalError`. */
export interface AuthService {
  /** Reports the stored identity, then each change. Returns an unsubscribe. */
  watchIdentity(listener: (identity: Identity | undefined) => void): () => void;
  signInWithPassword(email: string, password: string): Promise<void>;
  signUp(email: string, password: string): Promise<void>;
  signInWithCustomToken(customToken: string): Promise<void>;
  /** Resolves for an unknown address too, so that it reveals no account. */
  sendPasswordReset(email: string, language: Language): Promise<void>;
  signOut(): Promise<void>;
}

const ERROR_CODE_BY_AUTH_CODE: Record<string, ErrorCode> = {
  'auth/email-already-in-use': 'email_in_use',
  'auth/invalid-credential': 'credentials_wrong',
  'auth/invalid-email': 'email_invalid',
  'auth/network-request-failed': 'offline',
  'auth/password-does-not-meet-requirements': 'password_too_short',
  'auth/too-many-requests': 'sign_in_throttled',
  'auth/user-disabled': 'account_disabled',
  'auth/user-not-found': 'credentials_wrong',
  'auth/weak-password': 'password_too_short',
  'auth/wrong-password': 'credentials_wrong',
};

async function translateAuthErrors(request: Promise<unknown>): Promise<void> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  // The SDK's own timeout is 60 s on a phone, and is not configurable.
  const timeout = new Promise((_, reject) => {
    timer = setTimeout(
      () => reject(new RefusalError('timeout')),
      CALL_TIMEOUT_MS,
    );
  });
  try {
    await Promise.race([request, timeout]);
  } catch (error) {
    const code =
      error instanceof FirebaseError && ERROR_CODE_BY_AUTH_CODE[error.code];
    throw code ? new RefusalError(code) : toRefusalError(error);
  } finally {
    clearTimeout(timer);
  }
}

async function readIdentity(user: AuthUser): Promise<Identity> {
  // Fails only offline with an ID token over an hour old, by when the session
  // has expired.
  const token = await user.getIdTokenResult().catch(() => undefined);
  const sessionId = token?.claims.sessionId;
  return {
    userId: user.uid,
    sessionId: typeof sessionId === 'string' ? sessionId : undefined,
  };
}

export function createAuthService(auth: Auth): AuthService {
  return {
    watchIdentity: listener =>
      onIdTokenChanged(auth, async user => {
        const identity = user ? await readIdentity(user) : undefined;
        if (auth.currentUser === user) {
          listener(identity);
        }
      }),
    signInWithPassword: (email, password) =>
      translateAuthErrors(signInWithEmailAndPassword(auth, email, password)),
    signUp: (email, password) =>
      translateAuthErrors(
        createUserWithEmailAndPassword(auth, email, password),
      ),
    signInWithCustomToken: customToken =>
      translateAuthErrors(signInWithCustomToken(auth, customToken)),
    async sendPasswordReset(email, language) {
      auth.languageCode = language;
      try {
        await translateAuthErrors(sendPasswordResetEmail(auth, email));
      } catch (error) {
        if (toRefusalError(error).code !== 'credentials_wrong') {
          throw error;
        }
      }
    },
    signOut: () => translateAuthErrors(signOut(auth)),
  };
}
