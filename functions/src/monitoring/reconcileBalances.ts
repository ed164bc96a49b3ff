import { splitIntoChunks } from '../../../domain/core/splitIntoChunks';
import { LAST_RUN_ID } from '../../../domain/monitoring/contract';
import {
  queryBalancesAfter,
  queryBalancesChangedSince,
} from '../../../domain/monitoring/queries';
import type {
  Mismatch,
  ReconciliationRun,
} from '../../../domain/monitoring/types';
import { MINUTE_MS, type EpochMs } from '../../../domain/time/duration';
import type { ServerDependencies } from '../core/dependencies';
import { readDocument, readPages, readQuery } from '../core/firestore';
import { runTransaction, setDocument } from '../core/transaction';
import { raiseAlert } from './alertStore';
import { reconcileAccount } from './reconcileAccount';

const ROTATION_BALANCE_COUNT = 200;
const ACTIVE_PAGE_SIZE = 500;
const CONCURRENT_ACCOUNT_COUNT = 10;
const MAX_REPORTED_MISMATCHES = 20;

/** Covers a transaction that took its time before a run and committed after. */
const ACTIVITY_OVERLAP_MS = MINUTE_MS;
/** Bounds a run after an outage; the rotation reaches older activity. */
const MAX_ACTIVITY_WINDOW_MS = 30 * MINUTE_MS;

/** Selects mismatched and recently active accounts, and the rotating share. */
async function selectAccounts(
  dependencies: ServerDependencies,
  lastRun: ReconciliationRun | undefined,
  now: EpochMs,
) {
  const rotation = await readQuery(
    dependencies,
    queryBalancesAfter(lastRun?.rotationCursor, ROTATION_BALANCE_COUNT),
  );
  const userIds = new Set([
    ...(lastRun?.mismatchedUserIds ?? []),
    ...rotation.map(balance => balance.userId),
  ]);
  const activeSince = Math.max(
    (lastRun?.startedAt ?? 0) - ACTIVITY_OVERLAP_MS,
    now - MAX_ACTIVITY_WINDOW_MS,
  );
  for await (const balances of readPages(
    dependencies,
    queryBalancesChangedSince(activeSince),
    ACTIVE_PAGE_SIZE,
  )) {
    balances.forEach(balance => userIds.add(balance.userId));
  }
  return {
    userIds: [...userIds],
    rotationCursor: rotation[ROTATION_BALANCE_COUNT - 1]?.id,
  };
}

async function findAllMismatches(
  dependencies: ServerDependencies,
  userIds: string[],
): Promise<Mismatch[]> {
  const mismatches: Mismatch[] = [];
  for (const chunk of splitIntoChunks(userIds, CONCURRENT_ACCOUNT_COUNT)) {
    const results = await Promise.all(
      chunk.map(userId => reconcileAccount(dependencies, userId)),
    );
    mismatches.push(...results.flat());
  }
  return mismatches;
}

function reportMismatches(
  dependencies: ServerDependencies,
  symbol: string,
  mismatches: Mismatch[],
): Promise<void> {
  return runTransaction(dependencies, async scope => {
    const pause = await readDocument(scope, 'withdrawalPauses', symbol);
    await raiseAlert(scope, { type: 'balance_mismatch', symbol, mismatches });
    setDocument(scope, 'withdrawalPauses', {
      id: symbol,
      cause: 'reconciliation',
      pausedAt: pause?.pausedAt ?? scope.now,
    });
  });
}

export async function reconcileBalances(
  dependencies: ServerDependencies,
): Promise<void> {
  const startedAt = dependencies.clock.now();
  const { userIds, rotationCursor } = await selectAccounts(
    dependencies,
    await readDocument(dependencies, 'reconciliationRuns', LAST_RUN_ID),
    startedAt,
  );
  const mismatches = await findAllMismatches(dependencies, userIds);

  const mismatchedUserIds = new Set<string>();
  for (const symbol of new Set(mismatches.map(mismatch => mismatch.symbol))) {
    const reported = mismatches
      .filter(mismatch => mismatch.symbol === symbol)
      .slice(0, MAX_REPORTED_MISMATCHES);
    await reportMismatches(dependencies, symbol, reported);
    reported.forEach(mismatch => mismatchedUserIds.add(mismatch.userId));
  }

  await runTransaction(dependencies, scope =>
    setDocument(scope, 'reconciliationRuns', {
      id: LAST_RUN_ID,
      startedAt,
      rotationCursor,
      mismatchedUserIds: [...mismatchedUserIds],
    }),
  );
}
