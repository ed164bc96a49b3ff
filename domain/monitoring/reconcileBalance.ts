import type { BalanceKey } from '../ledger/accounts';
import type { Balance, LedgerEntry, Posting } from '../ledger/types';
import { Decimal, sumAmounts, type DecimalString } from '../money/decimal';
import { getLockedSymbol } from '../trading/order/orderAmounts';
import type { Order } from '../trading/types';
import type { Transfer } from '../transfers/types';
import { calculateWithdrawalTotal } from '../transfers/withdrawalAmount';
import type { BalanceCheckpoint, Mismatch } from './types';

export const EMPTY_CHECKPOINT: BalanceCheckpoint = {
  available: '0',
  locked: '0',
  imbalance: '0',
  sequence: 0,
};

function calculateImbalance(postings: Posting[]): Decimal {
  const changes = postings.flatMap(posting => [
    posting.availableChange,
    posting.lockedChange,
  ]);
  return Decimal.abs(sumAmounts(changes));
}

/** Adds `entries`, which follow `checkpoint` and are oldest first. */
export function advanceCheckpoint(
  checkpoint: BalanceCheckpoint,
  { userId, symbol }: BalanceKey,
  entries: readonly Pick<LedgerEntry, 'postings' | 'sequence'>[],
): BalanceCheckpoint {
  const postingsByEntry = entries.map(entry =>
    entry.postings.filter(posting => posting.symbol === symbol),
  );
  const ownPostings = postingsByEntry
    .flat()
    .filter(posting => posting.userId === userId);
  return {
    available: sumAmounts([
      checkpoint.available,
      ...ownPostings.map(posting => posting.availableChange),
    ]),
    locked: sumAmounts([
      checkpoint.locked,
      ...ownPostings.map(posting => posting.lockedChange),
    ]),
    imbalance: sumAmounts([
      checkpoint.imbalance,
      ...postingsByEntry.map(calculateImbalance),
    ]),
    sequence: entries.at(-1)?.sequence ?? checkpoint.sequence,
  };
}

/** Every field must come from one database snapshot. */
export interface BalanceSnapshot {
  balance: BalanceKey & Pick<Balance, 'available' | 'locked'>;
  ledgerSums: BalanceCheckpoint;
  openOrders: Pick<Order, 'marketId' | 'side' | 'lockedAmount'>[];
  pendingTransfers: Pick<Transfer, 'symbol' | 'direction' | 'amount' | 'fee'>[];
}

function sumOpenLocks({
  balance: { symbol },
  openOrders,
  pendingTransfers,
}: BalanceSnapshot): DecimalString {
  const orderLocks = openOrders
    .filter(order => getLockedSymbol(order) === symbol)
    .map(order => order.lockedAmount);
  const withdrawalLocks = pendingTransfers
    .filter(
      transfer =>
        transfer.direction === 'withdrawal' && transfer.symbol === symbol,
    )
    .map(calculateWithdrawalTotal);
  return sumAmounts([...orderLocks, ...withdrawalLocks]);
}

/** Stored amounts are compared as text, so a malformed one is a mismatch too. */
export function findMismatches(snapshot: BalanceSnapshot): Mismatch[] {
  const { userId, symbol, available, locked } = snapshot.balance;
  const { ledgerSums } = snapshot;
  const comparisons = [
    { check: 'available', expected: ledgerSums.available, actual: available },
    { check: 'locked', expected: ledgerSums.locked, actual: locked },
    { check: 'open_locks', expected: sumOpenLocks(snapshot), actual: locked },
    { check: 'entry_sum', expected: '0', actual: ledgerSums.imbalance },
  ] as const;
  return comparisons
    .filter(({ expected, actual }) => expected !== actual)
    .map(comparison => ({ userId, symbol, ...comparison }));
}
