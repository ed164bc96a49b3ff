import { DAY_MS } from '../../domain/time/duration';
import type { ServerDependencies } from '../../functions/src/core/dependencies';
import { createAccount, type AccountOptions } from './createAccount';
import { TEST_LOGINS } from './testLogins';

/** Old enough that no rule for new accounts applies. */
const ACCOUNT_AGE_MS = 90 * DAY_MS;

export async function seedTestLogins(
  dependencies: ServerDependencies,
): Promise<void> {
  const createdAt = dependencies.clock.now() - ACCOUNT_AGE_MS;
  // Backdates the deposits too, so that they precede the sample trades.
  const clock = { now: () => createdAt };
  const seedLogin = (
    { id, email }: { id: string; email: string },
    options: AccountOptions,
  ) => createAccount({ ...dependencies, clock }, { id, email, ...options });

  await seedLogin(TEST_LOGINS.trader, {
    legalName: 'Test Trader',
    bankAccount: { bankCode: '088', accountNumber: '110000004821' },
    firstKrwDepositAt: createdAt,
    balances: { KRW: '10000000', BTC: '0.05', XRP: '200', ETH: '0.1' },
    averageCosts: { BTC: '90000000', XRP: '3250', ETH: '4000000' },
  });
  await seedLogin(TEST_LOGINS.secondTrader, {
    legalName: 'Second Test Trader',
    bankAccount: { bankCode: '090', accountNumber: '3333000007302' },
    firstKrwDepositAt: createdAt,
    balances: { KRW: '50000000', BTC: '0.5', LTC: '12', ZIL: '250000' },
    averageCosts: { BTC: '97000000', LTC: '121000', ZIL: '6.1' },
  });
  await seedLogin(TEST_LOGINS.unverified, { kycState: 'none' });
  await seedLogin(TEST_LOGINS.staff, { kycState: 'none', role: 'staff' });
  await seedLogin(TEST_LOGINS.secondStaff, { kycState: 'none', role: 'staff' });
}
