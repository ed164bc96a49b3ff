import { queryMfaLockoutsSince } from '../../../domain/auth/queries';
import { DAY_MS, type EpochMs } from '../../../domain/time/duration';
import { isAddressPoolLow } from '../../../domain/transfers/addressPool';
import { isColdStorageLow } from '../../../domain/transfers/custodyReport';
import type { ServerDependencies } from '../core/dependencies';
import { readPages } from '../core/firestore';
import { runTransaction } from '../core/transaction';
import { readPoolLevels } from '../transfers/custody/addressPool';
import { readCustodyReport } from '../transfers/custody/holdings';
import { clearAlert, raiseAlert } from './alertStore';

/** Per user, in the last 24 hours. */
const REPEATED_LOCKOUT_COUNT = 3;
const LOCKOUT_PAGE_SIZE = 500;

async function checkMfaLockouts(dependencies: ServerDependencies) {
  const spec = queryMfaLockoutsSince(dependencies.clock.now() - DAY_MS);
  const timesByUserId = new Map<string, EpochMs[]>();
  for await (const page of readPages(dependencies, spec, LOCKOUT_PAGE_SIZE)) {
    for (const { userId, createdAt } of page) {
      timesByUserId.set(userId, [
        ...(timesByUserId.get(userId) ?? []),
        createdAt,
      ]);
    }
  }
  for (const [userId, times] of timesByUserId) {
    if (times.length >= REPEATED_LOCKOUT_COUNT) {
      await runTransaction(dependencies, scope =>
        raiseAlert(
          scope,
          { type: 'mfa_lockouts', userId, lockoutCount: times.length },
          Math.max(...times),
        ),
      );
    }
  }
}

async function checkColdStorage(dependencies: ServerDependencies) {
  const { coldStoragePct } = await readCustodyReport(dependencies);
  await runTransaction(dependencies, scope =>
    coldStoragePct !== undefined && isColdStorageLow(coldStoragePct)
      ? raiseAlert(scope, { type: 'cold_storage_low', coldStoragePct })
      : clearAlert(scope, 'cold_storage_low'),
  );
}

async function checkAddressPools(dependencies: ServerDependencies) {
  const pools = (await readPoolLevels(dependencies))
    .filter(isAddressPoolLow)
    .map(({ network, availableCount }) => ({ network, availableCount }));
  await runTransaction(dependencies, scope =>
    pools.length > 0
      ? raiseAlert(scope, { type: 'address_pool_low', pools })
      : clearAlert(scope, 'address_pool_low'),
  );
}

export async function checkThresholds(
  dependencies: ServerDependencies,
): Promise<void> {
  await Promise.all([
    checkMfaLockouts(dependencies),
    checkColdStorage(dependencies),
    checkAddressPools(dependencies),
  ]);
}
