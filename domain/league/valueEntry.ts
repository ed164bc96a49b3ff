import { negateAmount, type DecimalString } from '../money/decimal';
import {
  calculateValueKrw,
  valuePortfolio,
  type Holding,
  type LastPrices,
} from '../portfolio/valuation';
import { MINUTE_MS, type EpochMs } from '../time/duration';
import type { Transfer } from '../transfers/types';
import { calculateReturn } from './calculateReturn';
import type { LeagueEntry, ReturnFigures } from './types';

/** Longer than any Firestore transaction. */
const MAX_COMMIT_DELAY_MS = 5 * MINUTE_MS;

export type CompletedTransfer = Pick<
  Transfer,
  'id' | 'direction' | 'symbol' | 'amount' | 'valueKrw' | 'completedAt'
>;

/** One user's documents, read from a single database snapshot. */
interface AccountSnapshot {
  holdings: readonly Holding[];
  /** Oldest first. */
  transfers: readonly CompletedTransfer[];
}

/**
 * A transaction takes its time when it starts, so a transfer that commits
 * after a join can have a `completedAt` as early as the returned time.
 */
export function getTransferCutoff(joinedAt: EpochMs): EpochMs {
  return joinedAt - MAX_COMMIT_DELAY_MS;
}

/** A coin with no price at completion counts as neither gain nor loss. */
function getCashFlowKrw(
  { direction, symbol, amount, valueKrw }: CompletedTransfer,
  lastPrices: LastPrices,
): DecimalString {
  const value =
    valueKrw ?? calculateValueKrw(amount, lastPrices[symbol] ?? '0');
  return direction === 'deposit' ? value : negateAmount(value);
}

export function valueEntry(
  entry: Pick<LeagueEntry, 'joinedAt' | 'joinValueKrw' | 'joinTransferIds'>,
  { holdings, transfers }: AccountSnapshot,
  lastPrices: LastPrices,
): ReturnFigures {
  const cashFlowsKrw = transfers
    .filter(
      ({ id, completedAt = 0 }) =>
        completedAt >= getTransferCutoff(entry.joinedAt) &&
        !entry.joinTransferIds.includes(id),
    )
    .map(transfer => getCashFlowKrw(transfer, lastPrices));
  const { totalValueKrw } = valuePortfolio(holdings, lastPrices);
  return calculateReturn(entry.joinValueKrw, cashFlowsKrw, totalValueKrw);
}
