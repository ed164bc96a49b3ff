import type { LeagueSeason } from '../../../domain/league/types';
import { MINUTE_MS, type EpochMs } from '../../../domain/time/duration';
import type { ServerDependencies } from '../core/dependencies';
import { readDocument } from '../core/firestore';
import {
  runTransaction,
  setDocument,
  type TransactionScope,
} from '../core/transaction';

/** Longer than a schedule's timeout. A failed refresh is retried after it. */
const LEASE_MS = 10 * MINUTE_MS;

/** Held while the season's `nextRefreshAt` equals `expiresAt`. */
export interface RefreshLease {
  /** As it was when the refresh started. */
  season: LeagueSeason;
  startedAt: EpochMs;
  expiresAt: EpochMs;
}

/** Returns undefined if the refresh is not due or another run holds it. */
export function acquireLease(
  dependencies: ServerDependencies,
  seasonId: string,
): Promise<RefreshLease | undefined> {
  return runTransaction(dependencies, async scope => {
    const season = await readDocument(scope, 'leagueSeasons', seasonId);
    if (
      season?.nextRefreshAt === undefined ||
      season.nextRefreshAt > scope.now
    ) {
      return undefined;
    }
    const expiresAt = scope.now + LEASE_MS;
    setDocument(scope, 'leagueSeasons', {
      ...season,
      nextRefreshAt: expiresAt,
    });
    return { season, startedAt: scope.now, expiresAt };
  });
}

/** Runs `write` in a transaction. Returns false, instead, if `lease` is lost. */
export function writeUnderLease(
  dependencies: ServerDependencies,
  lease: RefreshLease,
  write: (scope: TransactionScope, season: LeagueSeason) => void,
): Promise<boolean> {
  return runTransaction(dependencies, async scope => {
    const season = await readDocument(scope, 'leagueSeasons', lease.season.id);
    if (season?.nextRefreshAt !== lease.expiresAt) {
      return false;
    }
    write(scope, season);
    return true;
  });
}

/**
 * Makes the season due now. Whatever changes an existing entry must call this:
 * it revokes the lease of a running refresh, which holds a stale copy.
 */
export function requestRefresh(
  scope: TransactionScope,
  season: LeagueSeason,
): void {
  setDocument(scope, 'leagueSeasons', { ...season, nextRefreshAt: scope.now });
}
