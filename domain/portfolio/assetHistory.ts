import type { BalanceKey } from '../ledger/accounts';
import type { LedgerEntry, Posting } from '../ledger/types';
import { addAmounts, type DecimalString } from '../money/decimal';
import { getBaseSymbol } from '../reference/marketId';
import type { AssetHistoryItem, BalanceEvent } from './types';

function findPosting(entry: LedgerEntry, key: BalanceKey): Posting | undefined {
  return entry.postings.find(
    ({ userId, symbol }) => userId === key.userId && symbol === key.symbol,
  );
}

/** Returns the signed change that `entry` made to available plus locked. */
export function getTotalChange(
  entry: LedgerEntry,
  key: BalanceKey,
): DecimalString {
  const posting = findPosting(entry, key);
  return posting
    ? addAmounts(posting.availableChange, posting.lockedChange)
    : '0';
}

export function getTotalAfter(
  entry: LedgerEntry,
  key: BalanceKey,
): DecimalString {
  const posting = findPosting(entry, key);
  if (!posting) {
    throw new Error(
      `Entry has no posting: entryId=${entry.id}, userId=${key.userId}, symbol=${key.symbol}`,
    );
  }
  return posting.totalAfter;
}

/** `entry` must have changed the total of one of the user's balances. */
export function getBalanceEvent(
  entry: LedgerEntry,
  userId: string,
): BalanceEvent {
  const { cause } = entry;
  switch (cause.type) {
    case 'trade': {
      const { marketId, price, qty } = cause;
      const symbol = getBaseSymbol(marketId);
      return getTotalChange(entry, { userId, symbol }).startsWith('-')
        ? { type: 'sell', orderId: cause.sellOrderId, marketId, price, qty }
        : { type: 'buy', orderId: cause.buyOrderId, marketId, price, qty };
    }
    case 'deposit':
    case 'withdrawal':
      return { type: cause.type, transferId: cause.transferId };
    case 'dust_forfeit':
      return { type: cause.type };
    default:
      throw new Error(
        `Entry must change a total: entryId=${entry.id}, cause=${cause.type}`,
      );
  }
}

export function toAssetHistoryItem(
  entry: LedgerEntry,
  key: BalanceKey,
): AssetHistoryItem {
  return {
    sequence: entry.sequence,
    event: getBalanceEvent(entry, key.userId),
    change: getTotalChange(entry, key),
    totalAfter: getTotalAfter(entry, key),
    createdAt: entry.createdAt,
  };
}
