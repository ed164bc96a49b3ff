import { getBalanceTotal } from '../ledger/accounts';
import type { Balance } from '../ledger/types';
import type { Ticker } from '../marketData/types';
import {
  Decimal,
  subtractAmounts,
  sumAmounts,
  type DecimalString,
} from '../money/decimal';
import { getBaseSymbol } from '../reference/marketId';
import { KRW } from '../reference/types';

export type Holding = Pick<
  Balance,
  'symbol' | 'available' | 'locked' | 'avgCostKrw'
>;

/** Last prices by asset symbol. A market that has never traded has none. */
export type LastPrices = Readonly<Record<string, DecimalString>>;

export interface UnrealisedPnl {
  costKrw: DecimalString;
  pnlKrw: DecimalString;
  /** With two decimals: 10 is +10.00%. */
  pnlPct: DecimalString;
}

export interface HoldingValuation {
  /** Available plus locked. */
  qty: DecimalString;
  /** Absent if the coin has no price. */
  valueKrw?: DecimalString;
  /** Absent for won, and for a coin with no price or no average cost. */
  unrealised?: UnrealisedPnl;
}

export interface PortfolioValuation {
  /** Excludes the coins in `unpricedSymbols`. */
  totalValueKrw: DecimalString;
  unrealised: UnrealisedPnl;
  unpricedSymbols: string[];
}

export function getLastPrices(
  tickers: readonly Pick<Ticker, 'id' | 'last'>[],
): LastPrices {
  return Object.fromEntries(
    tickers.map(ticker => [getBaseSymbol(ticker.id), ticker.last]),
  );
}

/** Rounds to the nearest won. */
export function calculateValueKrw(
  qty: DecimalString,
  price: DecimalString,
): DecimalString {
  return Decimal.mul(qty, price).round().toFixed();
}

/** Returns `part` as a percentage of `whole`, or 0 if `whole` is zero. */
export function calculatePercentage(
  part: DecimalString,
  whole: DecimalString,
): DecimalString {
  return whole === '0'
    ? '0'
    : Decimal.div(part, whole).times(100).toDecimalPlaces(2).toFixed();
}

/** Unrounded amounts keep the percentage exact for a holding of a few won. */
function calculatePnlPct(
  holdings: readonly Holding[],
  lastPrices: LastPrices,
): DecimalString {
  const amounts = holdings.flatMap(holding => {
    const qty = getBalanceTotal(holding);
    const lastPrice = lastPrices[holding.symbol];
    return lastPrice && holding.avgCostKrw
      ? {
          value: Decimal.mul(qty, lastPrice),
          cost: Decimal.mul(qty, holding.avgCostKrw),
        }
      : [];
  });
  const value = sumAmounts(amounts.map(amount => amount.value));
  const cost = sumAmounts(amounts.map(amount => amount.cost));
  return calculatePercentage(subtractAmounts(value, cost), cost);
}

export function valueHolding(
  holding: Holding,
  lastPrice: DecimalString | undefined,
): HoldingValuation {
  const qty = getBalanceTotal(holding);
  if (holding.symbol === KRW || qty === '0') {
    return { qty, valueKrw: qty };
  }
  if (lastPrice === undefined) {
    return { qty };
  }
  const valueKrw = calculateValueKrw(qty, lastPrice);
  const { avgCostKrw } = holding;
  if (avgCostKrw === undefined) {
    return { qty, valueKrw };
  }
  const costKrw = calculateValueKrw(qty, avgCostKrw);
  const pnlKrw = subtractAmounts(valueKrw, costKrw);
  const pnlPct = calculatePnlPct([holding], { [holding.symbol]: lastPrice });
  return { qty, valueKrw, unrealised: { costKrw, pnlKrw, pnlPct } };
}

/** Sums the holdings' rounded figures, so that displayed rows add up. */
export function valuePortfolio(
  holdings: readonly Holding[],
  lastPrices: LastPrices,
): PortfolioValuation {
  const valuations = holdings.map(holding => ({
    symbol: holding.symbol,
    ...valueHolding(holding, lastPrices[holding.symbol]),
  }));
  const pnls = valuations.flatMap(({ unrealised }) => unrealised ?? []);
  const costKrw = sumAmounts(pnls.map(pnl => pnl.costKrw));
  const pnlKrw = sumAmounts(pnls.map(pnl => pnl.pnlKrw));
  return {
    totalValueKrw: sumAmounts(
      valuations.flatMap(({ valueKrw }) => valueKrw ?? []),
    ),
    unrealised: {
      costKrw,
      pnlKrw,
      pnlPct: calculatePnlPct(holdings, lastPrices),
    },
    unpricedSymbols: valuations
      .filter(({ valueKrw }) => valueKrw === undefined)
      .map(({ symbol }) => symbol),
  };
}
