import { Decimal, type DecimalString } from '../money/decimal';
import type { ReturnFigures } from './types';

/** Resolves one won on a start value of a trillion. */
const RETURN_DECIMALS = 10;

export function calculateProfitKrw(
  terms: Omit<ReturnFigures, 'returnPct' | 'isToppedUp'>,
): DecimalString {
  return Decimal.sub(terms.currentValueKrw, terms.startValueKrw)
    .minus(terms.netDepositsKrw)
    .toFixed();
}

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

  const terms = {
    startValueKrw: startValue.toFixed(),
    currentValueKrw,
    netDepositsKrw: netDeposits.toFixed(),
  };
  const returnPct = startValue.isZero()
    ? '0'
    : Decimal.div(calculateProfitKrw(terms), startValue)
        .mul(100)
        .toDecimalPlaces(RETURN_DECIMALS)
        .toFixed();
  return { ...terms, returnPct, isToppedUp };
}
