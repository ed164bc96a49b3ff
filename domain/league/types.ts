import type { DecimalString } from '../money/decimal';
import type { EpochMs } from '../time/duration';

export type SeasonState = 'upcoming' | 'active' | 'ended';

/** Runs from one KST midnight up to, and not including, another. */
export interface LeagueSeason {
  id: string;
  number: number;
  startsAt: EpochMs;
  endsAt: EpochMs;
  /** As of the last refresh. `ended` means that the returns are final. */
  state: SeasonState;
  /** During a refresh, the end of its lease. Absent once ranks are final. */
  nextRefreshAt?: EpochMs;
}

/** The terms and the result of the return formula. */
export interface ReturnFigures {
  startValueKrw: DecimalString;
  currentValueKrw: DecimalString;
  netDepositsKrw: DecimalString;
  returnPct: DecimalString;
  /** Net deposits have exceeded the start value at some time. */
  isToppedUp: boolean;
}

export const REVIEW_STATES = ['pending', 'cleared', 'disqualified'] as const;
export type ReviewState = (typeof REVIEW_STATES)[number];

/** `id` is `getLeagueEntryId`. */
export interface LeagueEntry extends ReturnFigures {
  id: string;
  seasonId: string;
  userId: string;
  /** Erased when the account is closed. */
  displayAlias?: string;
  joinedAt: EpochMs;
  joinValueKrw: DecimalString;
  /** Transfers completed around `joinedAt` that `joinValueKrw` contains. */
  joinTransferIds: string[];
  valuedAt: EpochMs;
  /** Absent before the entry's first refresh and after disqualification. */
  rank?: number;
  /** Staff review a topped-up entry; absent on any other. */
  reviewState?: ReviewState;
  idempotencyKey?: string;
  requestHash?: string;
}

/** Public, so it holds no user id and no amount. */
export interface LeaderboardRow {
  rank: number;
  displayAlias?: string;
  returnPct: DecimalString;
  isToppedUp: boolean;
}

/** `id` is the season id. It exists after the season's first refresh. */
export interface Leaderboard {
  id: string;
  rows: LeaderboardRow[];
  rankedCount: number;
}

export function getLeagueEntryId(seasonId: string, userId: string): string {
  return `${seasonId}_${userId}`;
}
