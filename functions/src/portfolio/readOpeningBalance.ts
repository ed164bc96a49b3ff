import { getBalanceTotal } from '../../../domain/ledger/accounts';
import type { Balance, LedgerEntry } from '../../../domain/ledger/types';
import {
  subtractAmounts,
  type DecimalString,
} from '../../../domain/money/decimal';
import {
  getTotalAfter,
  getTotalChange,
} from '../../../domain/portfolio/assetHistory';
import {
  queryBalanceChanges,
  type SequenceRange,
} from '../../../domain/portfolio/queries';
import { readQuery, type ReadScope } from '../core/firestore';

/**
 * Returns the total of `balance` at the start of `range`. Only a balance that
 * was posted to after the period, and unchanged in it, needs a read.
 */
export async function readOpeningBalance(
  scope: ReadScope,
  balance: Balance,
  range: SequenceRange,
  periodEntries: readonly LedgerEntry[],
): Promise<DecimalString> {
  const firstEntry = periodEntries.find(entry =>
    entry.changedTotalBalanceIds.includes(balance.id),
  );
  if (firstEntry) {
    return subtractAmounts(
      getTotalAfter(firstEntry, balance),
      getTotalChange(firstEntry, balance),
    );
  }
  if (balance.sequence < range.end) {
    return getBalanceTotal(balance);
  }
  const [previousEntry] = await readQuery(
    scope,
    queryBalanceChanges(balance.id, { start: 0, end: range.start }, 1),
  );
  return previousEntry ? getTotalAfter(previousEntry, balance) : '0';
}
