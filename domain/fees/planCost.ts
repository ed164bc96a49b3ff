import { Decimal, sumAmounts, type DecimalString } from '../money/decimal';
import type { FeeRates } from '../reference/types';
import type { TradingDay } from '../trading/types';

/** KST days, today included. */
export const COST_PERIOD_DAYS = 30;

/**
 * Returns the fees less the rebates that `days` cost at `rates`. It rounds
 * once, where settlement rounds each order, so the two can differ slightly.
 */
export function calculatePlanCostKrw(
  rates: FeeRates,
  days: readonly Pick<TradingDay, 'makerValueKrw' | 'takerValueKrw'>[],
): DecimalString {
  const makerValue = sumAmounts(days.map(day => day.makerValueKrw));
  const takerValue = sumAmounts(days.map(day => day.takerValueKrw));
  const fee = Decimal.mul(makerValue, rates.makerRate)
    .plus(Decimal.mul(takerValue, rates.takerRate))
    .ceil();
  const rebate = Decimal.mul(makerValue, rates.makerRebateRate).floor();
  return fee.minus(rebate).toFixed();
}
