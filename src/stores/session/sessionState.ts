export type SignOutReason =
  'requested' | 'idle' | 'revoked' | 'unlock_failed' | 'deletion_requested';

/** A password-only identity is `signedOut`: it can read nothing private. */
export type SessionState =
  | { status: 'restoring' }
  | { status: 'signedOut'; reason?: SignOutReason }
  | { status: 'signedIn'; userId: string; sessionId: string };
