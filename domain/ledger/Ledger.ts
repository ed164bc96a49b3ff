import { Decimal, sumAmounts } from '../money/decimal';
import type { EpochMs } from '../time/duration';
import {
  getBalanceId,
  getBalanceTotal,
  isExchangeAccount,
  type BalanceKey,
} from './accounts';
import { applyBalanceChange } from './applyBalanceChange';
import type {
  Balance,
  BalanceChange,
  LedgerCause,
  LedgerEntry,
  Posting,
} from './types';

export const SEQUENCES_PER_MS = 1000;

export interface EntryRequest {
  /** Derived from the business event, so that it cannot be recorded twice. */
  id: string;
  cause: LedgerCause;
  /** At most one change for each balance. */
  changes: BalanceChange[];
}

function assertValidEntry({ id, changes }: EntryRequest): void {
  if (new Set(changes.map(getBalanceId)).size !== changes.length) {
    throw new Error(`An entry must change each balance once: entryId=${id}`);
  }
  for (const symbol of new Set(changes.map(change => change.symbol))) {
    const sum = sumAmounts(
      changes
        .filter(change => change.symbol === symbol)
        .flatMap(change => [change.available ?? '0', change.locked ?? '0']),
    );
    if (sum !== '0') {
      throw new Error(
        `An entry must sum to zero: entryId=${id}, symbol=${symbol}, sum=${sum}`,
      );
    }
  }
}

function isTotalChanged(posting: Posting): boolean {
  return !Decimal.add(posting.availableChange, posting.lockedChange).isZero();
}

function listCustomerIds(postings: Posting[]): string[] {
  const userIds = new Set(postings.map(posting => posting.userId));
  return [...userIds].filter(userId => !isExchangeAccount(userId));
}

/** The balances that one transaction has read, and the entries it posts. */
export class Ledger {
  private readonly balances = new Map<string, Balance>();
  private readonly changedBalances = new Map<string, Balance>();
  private readonly entries: LedgerEntry[] = [];
  private readonly now: EpochMs;

  constructor(now: EpochMs, balances: Balance[] = []) {
    this.now = now;
    this.addBalances(balances);
  }

  /** A balance that is already present keeps its posted changes. */
  addBalances(balances: Balance[]): void {
    for (const balance of balances) {
      if (!this.hasBalance(balance)) {
        this.balances.set(balance.id, balance);
      }
    }
  }

  hasBalance(key: BalanceKey): boolean {
    return this.balances.has(getBalanceId(key));
  }

  getBalance(key: BalanceKey): Balance {
    const balance = this.balances.get(getBalanceId(key));
    if (!balance) {
      throw new Error(`Balance is not loaded: balanceId=${getBalanceId(key)}`);
    }
    return balance;
  }

  /** Applies all of the request's changes, or throws and applies none. */
  postEntry(request: EntryRequest): LedgerEntry {
    assertValidEntry(request);
    const updates = request.changes.map(change => ({
      change,
      balance: applyBalanceChange(this.getBalance(change), change),
    }));
    // Follows the clock, but still increases when instances' clocks disagree.
    const sequence = Math.max(
      this.now * SEQUENCES_PER_MS,
      ...updates.map(({ balance }) => balance.sequence + 1),
    );
    const postings = updates.map(({ change, balance }) => ({
      userId: change.userId,
      symbol: change.symbol,
      availableChange: change.available ?? '0',
      lockedChange: change.locked ?? '0',
      totalAfter: getBalanceTotal(balance),
    }));
    const entry: LedgerEntry = {
      id: request.id,
      cause: request.cause,
      postings,
      balanceIds: postings.map(getBalanceId),
      changedTotalBalanceIds: postings.filter(isTotalChanged).map(getBalanceId),
      changedTotalUserIds: listCustomerIds(postings.filter(isTotalChanged)),
      sequence,
      createdAt: this.now,
    };

    for (const { balance } of updates) {
      const postedBalance = { ...balance, sequence, updatedAt: this.now };
      this.balances.set(balance.id, postedBalance);
      this.changedBalances.set(balance.id, postedBalance);
    }
    this.entries.push(entry);
    return entry;
  }

  getEntries(): readonly LedgerEntry[] {
    return this.entries;
  }

  getChangedBalances(): Balance[] {
    return [...this.changedBalances.values()];
  }
}
