import { getBalanceTotal } from '../ledger/accounts';
import type { Balance } from '../ledger/types';
import {
  Decimal,
  addAmounts,
  negateAmount,
  subtractAmounts,
  sumAmounts,
  type DecimalString,
} from '../money/decimal';
import type { LastPrices } from '../portfolio/valuation';
import type { EpochMs } from '../time/duration';
import type { CustodyHolding } from './custodyTypes';

export const MIN_COLD_STORAGE_PCT = 80;

export interface AssetCustody {
  symbol: string;
  hot: DecimalString;
  cold: DecimalString;
  /** Absent if no holding was ever recorded. */
  measuredAt?: EpochMs;
  /** The sum of all users' balances, locked funds included. */
  liabilities: DecimalString;
  /** Hot plus cold minus liabilities; negative for a shortfall. */
  surplus: DecimalString;
}

/** The won values cover the coins that have a price, and not the won itself. */
export interface CustodyReport {
  assets: AssetCustody[];
  hotValueKrw: DecimalString;
  coldValueKrw: DecimalString;
  liabilitiesValueKrw: DecimalString;
  /** Rounded down to two decimals. Absent if there are no coins to store. */
  coldStoragePct?: DecimalString;
}

interface CustodyInput {
  symbols: string[];
  holdings: CustodyHolding[];
  /** The balances of the custody, fee and dust accounts. */
  exchangeBalances: Pick<Balance, 'symbol' | 'available' | 'locked'>[];
  lastPrices: LastPrices;
}

function summarizeAsset(symbol: string, input: CustodyInput): AssetCustody {
  const holding = input.holdings.find(({ id }) => id === symbol);
  const { hot = '0', cold = '0', measuredAt } = holding ?? {};
  // The ledger sums to zero, so users hold the negative of what the exchange's
  // own accounts hold. No user balance has to be read.
  const liabilities = negateAmount(
    sumAmounts(
      input.exchangeBalances
        .filter(balance => balance.symbol === symbol)
        .map(getBalanceTotal),
    ),
  );
  const surplus = subtractAmounts(addAmounts(hot, cold), liabilities);
  return { symbol, hot, cold, measuredAt, liabilities, surplus };
}

/**
 * The cold share is of the holdings or of the liabilities, whichever is worth
 * more, so that neither a large hot wallet nor an unrecorded one hides.
 */
export function createCustodyReport(input: CustodyInput): CustodyReport {
  const assets = input.symbols.map(symbol => summarizeAsset(symbol, input));
  const sumValues = (field: 'hot' | 'cold' | 'liabilities') =>
    new Decimal(
      sumAmounts(
        assets.map(asset =>
          Decimal.mul(asset[field], input.lastPrices[asset.symbol] ?? 0),
        ),
      ),
    );
  const hotValue = sumValues('hot');
  const coldValue = sumValues('cold');
  const liabilitiesValue = sumValues('liabilities');
  const totalValue = Decimal.max(hotValue.plus(coldValue), liabilitiesValue);
  return {
    assets,
    hotValueKrw: hotValue.toFixed(0),
    coldValueKrw: coldValue.toFixed(0),
    liabilitiesValueKrw: liabilitiesValue.toFixed(0),
    coldStoragePct: totalValue.isZero()
      ? undefined
      : coldValue
          .times(100)
          .div(totalValue)
          .toDecimalPlaces(2, Decimal.ROUND_DOWN)
          .toFixed(),
  };
}

export function isColdStorageLow(coldStoragePct: DecimalString): boolean {
  return new Decimal(coldStoragePct).lt(MIN_COLD_STORAGE_PCT);
}
