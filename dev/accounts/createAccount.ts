import { randomUUID } from 'node:crypto';
import type { User } from '../../domain/auth/types';
import { DEFAULT_FEE_PLAN_ID } from '../../domain/reference/initialFeePlans';
import type { ServerDependencies } from '../../functions/src/core/dependencies';
import {
  runTransaction,
  setDocument,
} from '../../functions/src/core/transaction';
import { fundAccount, type Funding } from './fundAccount';

const TEST_PASSWORD = 'naru-dev-password';

export interface AccountOptions extends Funding, Partial<User> {}

export interface DevAccount {
  userId: string;
  email: string;
  password: string;
}

/** Creates an approved user with MFA on, unless `options` says otherwise. */
export async function createAccount(
  dependencies: ServerDependencies,
  { balances, averageCosts, ...userFields }: AccountOptions = {},
): Promise<DevAccount> {
  const email =
    userFields.email ?? `trader-${randomUUID().slice(0, 8)}@example.com`;
  const { uid: userId } = await dependencies.auth.createUser({
    uid: userFields.id,
    email,
    password: TEST_PASSWORD,
  });
  await runTransaction(dependencies, scope => {
    setDocument(scope, 'users', {
      id: userId,
      email,
      createdAt: scope.now,
      kycState: 'approved',
      mfaEnabled: true,
      feePlanId: DEFAULT_FEE_PLAN_ID,
      ...userFields,
    });
  });
  await fundAccount(dependencies, userId, { balances, averageCosts });
  return { userId, email, password: TEST_PASSWORD };
}
