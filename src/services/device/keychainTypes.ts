/** `none` also means that the user has enrolled no face or finger. */
export type BiometryKind = 'face' | 'fingerprint' | 'none';

export interface BiometricPrompt {
  title: string;
  cancelLabel: string;
}

export type KeychainReadFailure =
  'missing' | 'cancelled' | 'lockedOut' | 'failed';

export type KeychainReadResult =
  { status: 'unlocked'; secret: string } | { status: KeychainReadFailure };

/** Holds one secret, on this device only, behind the enrolled biometrics. */
export interface KeychainService {
  getBiometryKind(): Promise<BiometryKind>;
  /** Replaces the secret without a prompt. */
  saveSecret(secret: string): Promise<'saved' | 'failed'>;
  /** Shows the biometric prompt, unless no secret is stored. */
  readSecret(prompt: BiometricPrompt): Promise<KeychainReadResult>;
  removeSecret(): Promise<'removed' | 'failed'>;
}
