import { Decimal, type DecimalString } from '../money/decimal';
import type { ReturnFigures } from './types';

/** Resolves one won on a start value of a trillion. */
const RETURN_DECIMALS = 10;

/**
 * `cashFlowsKrw` are the completed transfers since joining, oldest first:
 * deposits are positive and withdrawals negative.
 */
export function calculateReturn(
  joinValueKrw: DecimalString,
  cashFlowsKrw: readonly DecimalString[],
  currentValueKrw: DecimalString,
): ReturnFigures {
  let startValue = new Decimal(joinValueKrw);
  let netDeposits = new Decimal(0);
  let isToppedUp = false;
  for (const cashFlow of cashFlowsKrw.map(value => new Decimal(value))) {
    if (startValue.isZero() && cashFlow.gt(0)) {
      startValue = cashFlow;
    } else {
      netDeposits = netDeposits.plus(cashFlow);
      isToppedUp ||= netDeposits.gt(startValue);
    }
  }

  const profit = Decimal.sub(currentValueKrw, startValue).minus(netDeposits);
  const returnPct = startValue.isZero()
    ? new Decimal(0)
    : profit.div(startValue).mul(100).toDecimalPlaces(RETURN_DECIMALS);
  return {
    startValueKrw: startValue.toFixed(),
    currentValueKrw,
    netDepositsKrw: netDeposits.toFixed(),
    returnPct: returnPct.toFixed(),
    isToppedUp,
  };
}
