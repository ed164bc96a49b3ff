import { randomInt, randomUUID } from 'node:crypto';
import type { User } from '../../domain/auth/types';
import { DEFAULT_FEE_PLAN_ID } from '../../domain/reference/initialFeePlans';
import {
  activateCredential,
  createMfaCredential,
} from '../../functions/src/auth/mfaCredential';
import { createTotpEnrollment } from '../../functions/src/auth/totp';
import type { ServerDependencies } from '../../functions/src/core/dependencies';
import {
  runTransaction,
  setDocument,
} from '../../functions/src/core/transaction';
import { claimBankAccount } from '../../functions/src/kyc/bankAccountClaims';
import { fundAccount, type Funding } from './fundAccount';
import { TEST_PASSWORD } from './testLogins';

const SHINHAN_BANK_CODE = '088';

export interface AccountOptions extends Funding, Partial<User> {}

export interface DevAccount extends Pick<User, 'legalName' | 'bankAccount'> {
  userId: string;
  email: string;
  password: string;
  /** In base32. */
  totpSecret: string;
  recoveryCodes: string[];
}

function createVerifiedIdentity() {
  return {
    legalName: 'Test User',
    bankAccount: {
      bankCode: SHINHAN_BANK_CODE,
      accountNumber: String(randomInt(1e11, 1e12)),
    },
  };
}

/** Creates an approved user with MFA on, unless `options` says otherwise. */
export async function createAccount(
  dependencies: ServerDependencies,
  {
    balances,
    averageCosts,
    kycState = 'approved',
    ...userFields
  }: AccountOptions = {},
): Promise<DevAccount> {
  const email =
    userFields.email ?? `trader-${randomUUID().slice(0, 8)}@example.com`;
  const { uid: userId } = await dependencies.auth.createUser({
    uid: userFields.id,
    email,
    password: TEST_PASSWORD,
  });
  const user: User = {
    id: userId,
    email,
    createdAt: dependencies.clock.now(),
    kycState,
    mfaEnabled: true,
    feePlanId: DEFAULT_FEE_PLAN_ID,
    ...(kycState === 'approved' && createVerifiedIdentity()),
    ...userFields,
  };
  const { secret: totpSecret } = createTotpEnrollment(email);
  const recoveryCodes = await runTransaction(dependencies, scope => {
    setDocument(scope, 'users', user);
    if (user.bankAccount) {
      claimBankAccount(scope, userId, user.bankAccount);
    }
    const credential = createMfaCredential(scope.settings, userId, totpSecret);
    return user.mfaEnabled ? activateCredential(scope, credential) : [];
  });
  await fundAccount(dependencies, userId, { balances, averageCosts });
  return {
    userId,
    email,
    password: TEST_PASSWORD,
    totpSecret,
    recoveryCodes,
    legalName: user.legalName,
    bankAccount: user.bankAccount,
  };
}
