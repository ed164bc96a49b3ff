import type { User } from '../auth/types';
import { Decimal, sumAmounts, type DecimalString } from '../money/decimal';
import type { FeeRates } from '../reference/types';
import {
  addCalendarDays,
  getKstDayStart,
  type CalendarDate,
} from '../time/kst';
import type { TradingDay } from '../trading/types';

/** KST days, today included. */
const COST_PERIOD_DAYS = 30;

type TradedValues = Pick<TradingDay, 'makerValueKrw' | 'takerValueKrw'>;

/**
 * Returns the fees less the rebates that `days` cost at `rates`. It rounds
 * once, where settlement rounds each order, so the two can differ slightly.
 */
export function calculatePlanCostKrw(
  rates: FeeRates,
  days: readonly TradedValues[],
): DecimalString {
  const makerValue = sumAmounts(days.map(day => day.makerValueKrw));
  const takerValue = sumAmounts(days.map(day => day.takerValueKrw));
  const fee = Decimal.mul(makerValue, rates.makerRate)
    .plus(Decimal.mul(takerValue, rates.takerRate))
    .ceil();
  const rebate = Decimal.mul(makerValue, rates.makerRebateRate).floor();
  return fee.minus(rebate).toFixed();
}

export function getCostPeriodStart(today: CalendarDate): CalendarDate {
  return addCalendarDays(today, 1 - COST_PERIOD_DAYS);
}

/** Returns the cheapest plan for `days`, if another plan costs more. */
export function findPlanSaving<Plan extends FeeRates>(
  plans: readonly Plan[],
  days: readonly TradedValues[],
): { plan: Plan; savingKrw: DecimalString } | undefined {
  const [cheapest, secondCheapest] = plans
    .map(plan => ({
      plan,
      cost: new Decimal(calculatePlanCostKrw(plan, days)),
    }))
    .sort((a, b) => a.cost.comparedTo(b.cost));
  if (!cheapest || !secondCheapest?.cost.gt(cheapest.cost)) {
    return undefined;
  }
  const savingKrw = secondCheapest.cost.minus(cheapest.cost).toFixed();
  return { plan: cheapest.plan, savingKrw };
}

/** Returns the plan that the user has had since `date`, if they kept one. */
export function findPlanIdHeldSince(
  {
    feePlanId,
    feePlanChangedAt = 0,
  }: Pick<User, 'feePlanId' | 'feePlanChangedAt'>,
  date: CalendarDate,
): string | undefined {
  return feePlanChangedAt < getKstDayStart(date) ? feePlanId : undefined;
}
