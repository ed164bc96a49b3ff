import { getBalanceTotal } from '../ledger/accounts';
import { Decimal } from '../money/decimal';
import { KRW } from '../reference/types';
import type { Holding } from './valuation';

function calculateCost(holding: Holding): Decimal {
  return Decimal.mul(getBalanceTotal(holding), holding.avgCostKrw ?? 0);
}

/** Won, then coins by cost: an order that no price tick can change. */
export function listHoldings<Item extends Holding>(
  balances: readonly Item[],
): Item[] {
  const holdings = balances.filter(balance => getBalanceTotal(balance) !== '0');
  return [
    ...holdings.filter(holding => holding.symbol === KRW),
    ...holdings
      .filter(holding => holding.symbol !== KRW)
      .sort((a, b) => calculateCost(b).comparedTo(calculateCost(a))),
  ];
}
