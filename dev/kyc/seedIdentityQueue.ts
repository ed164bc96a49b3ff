import { DAY_MS, HOUR_MS } from '../../domain/time/duration';
import type { ServerDependencies } from '../../functions/src/core/dependencies';
import { createAccount, type AccountOptions } from '../accounts/createAccount';
import { createBankAccountChange } from './createBankAccountChange';
import { createKycSubmission } from './createKycSubmission';

/** Puts work into the identity, bank change and deletion queues. */
export async function seedIdentityQueue(
  dependencies: ServerDependencies,
): Promise<void> {
  const now = dependencies.clock.now();
  const createCustomer = (email: string, options: AccountOptions) =>
    createAccount(dependencies, {
      email,
      createdAt: now - 12 * DAY_MS,
      ...options,
    });

  async function seedFirstApplication() {
    const { userId } = await createCustomer('applicant@example.com', {
      kycState: 'pending',
    });
    await createKycSubmission(dependencies, userId, {
      legalName: '견본 고객',
      bankCode: '090',
      bankAccountNo: '3333000001001',
      submittedAt: now - HOUR_MS,
    });
  }

  async function seedSecondApplication() {
    const { userId } = await createCustomer('applicant2@example.com', {
      kycState: 'pending',
    });
    await createKycSubmission(dependencies, userId, {
      state: 'rejected',
      rejectReason: 'id_unreadable',
      submittedAt: now - 2 * DAY_MS,
      decidedAt: now - DAY_MS,
    });
    await createKycSubmission(dependencies, userId, {
      submittedAt: now - 5 * HOUR_MS,
    });
  }

  async function seedBankAccountChange() {
    const account = await createCustomer('new-bank@example.com', {
      legalName: 'Sample Customer',
    });
    await createBankAccountChange(dependencies, account, {
      submittedAt: now - 3 * HOUR_MS,
    });
  }

  await Promise.all([
    seedFirstApplication(),
    seedSecondApplication(),
    seedBankAccountChange(),
    createCustomer('frozen@example.com', {
      legalName: 'Sample Frozen Customer',
      frozenAt: now - DAY_MS,
    }),
    createCustomer('leaving@example.com', {
      legalName: 'Sample Leaving Customer',
      deletionRequestedAt: now - DAY_MS,
    }),
  ]);
}
