import { Decimal, addAmounts, type DecimalString } from '../../money/decimal';
import { getBaseSymbol } from '../../reference/marketId';
import { toKstDate } from '../../time/kst';
import type { Fill, TradingDay } from '../types';

type AmountsBySymbol = Record<string, DecimalString>;

function addRealisedPnl(amounts: AmountsBySymbol, fill: Fill): AmountsBySymbol {
  if (fill.realisedPnlKrw === undefined) {
    return amounts;
  }
  const symbol = getBaseSymbol(fill.marketId);
  return {
    ...amounts,
    [symbol]: addAmounts(amounts[symbol] ?? '0', fill.realisedPnlKrw),
  };
}

/** An instance whose clock lags at midnight must not restart the day before. */
function getDayOfFill(
  latestDay: TradingDay | undefined,
  { userId, ts }: Fill,
): TradingDay {
  const date = toKstDate(ts);
  if (latestDay && latestDay.date >= date) {
    return latestDay;
  }
  return {
    id: `${userId}_${date}`,
    userId,
    date,
    makerValueKrw: '0',
    takerValueKrw: '0',
    feeKrw: '0',
    rebateKrw: '0',
    realisedPnlKrw: {},
    cumulativeRealisedPnlKrw: latestDay?.cumulativeRealisedPnlKrw ?? {},
  };
}

/** Returns the user's latest day after `fill`: the same day, or a new one. */
export function addFillToTradingDay(
  latestDay: TradingDay | undefined,
  fill: Fill,
): TradingDay {
  const day = getDayOfFill(latestDay, fill);
  const valueField = `${fill.liquidity}ValueKrw` as const;
  return {
    ...day,
    [valueField]: addAmounts(
      day[valueField],
      Decimal.mul(fill.price, fill.qty),
    ),
    feeKrw: addAmounts(day.feeKrw, fill.fee),
    rebateKrw: addAmounts(day.rebateKrw, fill.rebate),
    realisedPnlKrw: addRealisedPnl(day.realisedPnlKrw, fill),
    cumulativeRealisedPnlKrw: addRealisedPnl(
      day.cumulativeRealisedPnlKrw,
      fill,
    ),
  };
}
