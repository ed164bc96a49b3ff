import { NO_MFA_FAILURES } from '../../../domain/auth/mfaAttempts';
import type { MfaCredential, User } from '../../../domain/auth/types';
import { RefusalError } from '../../../domain/core/RefusalError';
import type { ServerSettings } from '../core/dependencies';
import { readDocument, type ReadScope } from '../core/firestore';
import { setDocument, type TransactionScope } from '../core/transaction';
import { generateRecoveryCodes, hashRecoveryCode } from './recoveryCodes';
import { encryptSecret } from './secretEncryption';

export interface MfaAccount {
  user: User;
  credential: MfaCredential;
}

export function createMfaCredential(
  settings: ServerSettings,
  userId: string,
  secret: string,
): MfaCredential {
  return {
    id: userId,
    state: 'enrolling',
    encryptedSecret: encryptSecret(settings, userId, secret),
    lastUsedStep: 0,
    recoveryCodeHashes: [],
    attempts: { signIn: NO_MFA_FAILURES, action: NO_MFA_FAILURES },
  };
}

export async function requireMfaAccount(
  scope: ReadScope,
  userId: string,
): Promise<MfaAccount> {
  const credential = await readDocument(scope, 'mfaCredentials', userId);
  const user = await readDocument(scope, 'users', userId);
  if (!user || !credential) {
    throw new RefusalError('mfa_not_enrolled');
  }
  return { user, credential };
}

/** Stores `credential` as active, and returns its new recovery codes. */
export function activateCredential(
  scope: TransactionScope,
  credential: MfaCredential,
): string[] {
  const recoveryCodes = generateRecoveryCodes();
  setDocument(scope, 'mfaCredentials', {
    ...credential,
    state: 'active',
    recoveryCodeHashes: recoveryCodes.map(hashRecoveryCode),
    replacement: undefined,
  });
  return recoveryCodes;
}
