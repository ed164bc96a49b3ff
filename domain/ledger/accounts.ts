import { addAmounts, type DecimalString } from '../money/decimal';
import type { Balance } from './types';

/** Generated Auth uids are alphanumeric, so no user id has this prefix. */
export const EXCHANGE_ACCOUNT_PREFIX = 'exchange-';

/**
 * The counterpart of deposits and withdrawals. Its balance is the negative of
 * what the exchange must hold at the bank and on chain.
 */
export const CUSTODY_ACCOUNT_ID = `${EXCHANGE_ACCOUNT_PREFIX}custody`;
export const WITHDRAWAL_FEE_ACCOUNT_ID = `${EXCHANGE_ACCOUNT_PREFIX}withdrawal-fees`;
export const FORFEITED_DUST_ACCOUNT_ID = `${EXCHANGE_ACCOUNT_PREFIX}dust`;

/** One fee account per market, so that markets share no document. */
export function getTradingFeeAccountId(marketId: string): string {
  return `${EXCHANGE_ACCOUNT_PREFIX}fees-${marketId}`;
}

export function isExchangeAccount(userId: string): boolean {
  return userId.startsWith(EXCHANGE_ACCOUNT_PREFIX);
}

export type BalanceKey = Pick<Balance, 'userId' | 'symbol'>;

export function getBalanceId({ userId, symbol }: BalanceKey): string {
  return `${userId}_${symbol}`;
}

export function createEmptyBalance({ userId, symbol }: BalanceKey): Balance {
  return {
    id: getBalanceId({ userId, symbol }),
    userId,
    symbol,
    available: '0',
    locked: '0',
    sequence: 0,
    updatedAt: 0,
  };
}

export function getBalanceTotal(
  balance: Pick<Balance, 'available' | 'locked'>,
): DecimalString {
  return addAmounts(balance.available, balance.locked);
}
