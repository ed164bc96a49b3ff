import type { QueryFilter, QuerySpec } from '../core/query';
import type { EpochMs } from '../time/duration';
import type { ReviewState } from './types';

const RECENT_SEASON_COUNT = 12;

export function queryRecentSeasons(): QuerySpec<'leagueSeasons'> {
  return {
    collection: 'leagueSeasons',
    orderBy: [['number', 'desc']],
    limit: RECENT_SEASON_COUNT,
  };
}

export function queryDueSeasons(now: EpochMs): QuerySpec<'leagueSeasons'> {
  return {
    collection: 'leagueSeasons',
    filters: [['nextRefreshAt', '<=', now]],
    orderBy: [['nextRefreshAt', 'asc']],
    limit: RECENT_SEASON_COUNT,
  };
}

export function querySeasonEntries(
  seasonId: string,
): QuerySpec<'leagueEntries'> {
  return {
    collection: 'leagueEntries',
    filters: [['seasonId', '==', seasonId]],
  };
}

export function queryUserLeagueEntries(
  userId: string,
): QuerySpec<'leagueEntries'> {
  return { collection: 'leagueEntries', filters: [['userId', '==', userId]] };
}

export function queryOwnLeagueEntry(
  userId: string,
  seasonId: string,
): QuerySpec<'leagueEntries'> {
  return {
    collection: 'leagueEntries',
    filters: [
      ['userId', '==', userId],
      ['seasonId', '==', seasonId],
    ],
    limit: 1,
  };
}

export function queryFlaggedEntries(
  reviewState: ReviewState,
): QuerySpec<'leagueEntries'> {
  return {
    collection: 'leagueEntries',
    filters: [['reviewState', '==', reviewState]],
    orderBy: [['joinedAt', 'desc']],
  };
}

/** Of one user or of all, oldest first. No other transfer has `completedAt`. */
export function queryTransfersCompletedSince(
  time: EpochMs,
  userId?: string,
): QuerySpec<'transfers'> {
  const filters: QueryFilter<'transfers'>[] = [['completedAt', '>=', time]];
  if (userId) {
    filters.unshift(['userId', '==', userId]);
  }
  return {
    collection: 'transfers',
    filters,
    orderBy: [['completedAt', 'asc']],
  };
}
