import {
  Decimal,
  addAmounts,
  subtractAmounts,
  type DecimalString,
} from '../money/decimal';
import type { Asset } from '../reference/types';
import type { Transfer } from './types';

type WithdrawalTerms = Pick<Asset, 'decimals' | 'minWithdraw' | 'withdrawFee'>;

/** What the user pays, and what stays locked while the withdrawal is pending. */
export function calculateWithdrawalTotal({
  amount,
  fee,
}: Pick<Transfer, 'amount' | 'fee'>): DecimalString {
  return addAmounts(amount, fee);
}

/** Returns 0 if `available` does not cover the minimum and the fee. */
export function calculateMaxWithdrawal(
  terms: WithdrawalTerms,
  available: DecimalString,
): DecimalString {
  const maxAmount = subtractAmounts(available, terms.withdrawFee);
  return new Decimal(maxAmount).gte(terms.minWithdraw) ? maxAmount : '0';
}

export function findWithdrawalAmountRefusal(
  terms: WithdrawalTerms,
  amount: DecimalString,
  available: DecimalString,
) {
  const decimalAmount = new Decimal(amount);
  if (decimalAmount.decimalPlaces() > terms.decimals) {
    return 'transfer_amount_too_precise';
  }
  if (decimalAmount.lt(terms.minWithdraw)) {
    return 'withdrawal_below_minimum';
  }
  if (decimalAmount.plus(terms.withdrawFee).gt(available)) {
    return 'insufficient_funds';
  }
  return undefined;
}
