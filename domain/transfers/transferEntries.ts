import {
  CUSTODY_ACCOUNT_ID,
  WITHDRAWAL_FEE_ACCOUNT_ID,
} from '../ledger/accounts';
import type { EntryRequest } from '../ledger/Ledger';
import { Decimal, negateAmount, type DecimalString } from '../money/decimal';
import { KRW } from '../reference/types';
import type { Transfer } from './types';
import { calculateWithdrawalTotal } from './withdrawalAmount';

export function getDepositEntryId(transferId: string): string {
  return `${transferId}_deposit`;
}

/** Coins are averaged in at `lastPrice`, if their market has one. */
export function createDepositEntry(
  { id, userId, symbol, amount }: Transfer,
  lastPrice: DecimalString | undefined,
): EntryRequest {
  const costKrw =
    symbol === KRW || lastPrice === undefined
      ? undefined
      : Decimal.mul(amount, lastPrice).toFixed();
  return {
    id: getDepositEntryId(id),
    cause: { type: 'deposit', transferId: id },
    changes: [
      { userId, symbol, available: amount, costKrw },
      { userId: CUSTODY_ACCOUNT_ID, symbol, available: negateAmount(amount) },
    ],
  };
}

export function createWithdrawalLockEntry(transfer: Transfer): EntryRequest {
  const { id, userId, symbol } = transfer;
  const total = calculateWithdrawalTotal(transfer);
  return {
    id: `${id}_lock`,
    cause: { type: 'withdrawal_lock', transferId: id },
    changes: [
      { userId, symbol, available: negateAmount(total), locked: total },
    ],
  };
}

/** Refund and settlement share this id, so the ledger cannot hold both. */
function getUnlockEntryId(transferId: string): string {
  return `${transferId}_unlock`;
}

export function createWithdrawalRefundEntry(transfer: Transfer): EntryRequest {
  const { id, userId, symbol } = transfer;
  const total = calculateWithdrawalTotal(transfer);
  return {
    id: getUnlockEntryId(id),
    cause: { type: 'withdrawal_refund', transferId: id },
    changes: [
      { userId, symbol, available: total, locked: negateAmount(total) },
    ],
  };
}

export function createWithdrawalSettlementEntry(
  transfer: Transfer,
): EntryRequest {
  const { id, userId, symbol, amount, fee } = transfer;
  const total = calculateWithdrawalTotal(transfer);
  return {
    id: getUnlockEntryId(id),
    cause: { type: 'withdrawal', transferId: id },
    changes: [
      { userId, symbol, locked: negateAmount(total) },
      { userId: CUSTODY_ACCOUNT_ID, symbol, available: amount },
      { userId: WITHDRAWAL_FEE_ACCOUNT_ID, symbol, available: fee },
    ],
  };
}
