import { Decimal, addAmounts, type DecimalString } from '../money/decimal';
import { getBalanceTotal, isExchangeAccount } from './accounts';
import type { Balance, BalanceChange } from './types';

/** Keeps the rounding error of a trillion-coin holding below one won. */
const AVERAGE_COST_DECIMALS = 14;

function calculateAverageCost(
  balance: Balance,
  totalAfter: DecimalString,
  costKrw: DecimalString | undefined,
): DecimalString | undefined {
  if (totalAfter === '0') {
    return undefined;
  }
  if (costKrw === undefined) {
    return balance.avgCostKrw;
  }
  const totalBefore = getBalanceTotal(balance);
  // Coins deposited before their market had a price have no cost, so they
  // take the unit cost of the first priced acquisition.
  const averageCost =
    balance.avgCostKrw === undefined
      ? Decimal.div(costKrw, Decimal.sub(totalAfter, totalBefore))
      : Decimal.mul(totalBefore, balance.avgCostKrw)
          .plus(costKrw)
          .div(totalAfter);
  return averageCost.toDecimalPlaces(AVERAGE_COST_DECIMALS).toFixed();
}

/** Throws if the change would overdraw a user: callers check funds first. */
export function applyBalanceChange(
  balance: Balance,
  change: BalanceChange,
): Balance {
  const available = addAmounts(balance.available, change.available ?? '0');
  const locked = addAmounts(balance.locked, change.locked ?? '0');
  const isOverdrawn = available.startsWith('-') || locked.startsWith('-');
  if (isOverdrawn && !isExchangeAccount(balance.userId)) {
    throw new Error(
      `A user balance must be non-negative: balanceId=${balance.id}, available=${available}, locked=${locked}`,
    );
  }
  const totalAfter = getBalanceTotal({ available, locked });
  const avgCostKrw = calculateAverageCost(balance, totalAfter, change.costKrw);
  return { ...balance, available, locked, avgCostKrw };
}
