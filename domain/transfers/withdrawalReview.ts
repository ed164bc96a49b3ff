import { Decimal, sumAmounts, type DecimalString } from '../money/decimal';
import { KRW } from '../reference/types';
import { DAY_MS, HOUR_MS, type EpochMs } from '../time/duration';
import type { ReviewReason, Transfer } from './types';

/** Applies to one withdrawal and to the rolling total. Equal is not above. */
export const REVIEW_THRESHOLD_KRW = '10000000';
export const ROLLING_TOTAL_WINDOW_MS = DAY_MS;
const FIRST_DEPOSIT_WINDOW_MS = 72 * HOUR_MS;

export interface ReviewInput {
  symbol: string;
  /** Absent if the asset has no price. */
  valueKrw?: DecimalString;
  /** Won value of the user's other withdrawals in the rolling window. */
  rollingTotalKrw: DecimalString;
  isNewAddress: boolean;
  firstKrwDepositAt?: EpochMs;
  now: EpochMs;
}

/** What is known before the user enters an amount or an address. */
type AllowanceInput = Omit<ReviewInput, 'valueKrw' | 'isNewAddress'>;

function isInFirstDepositWindow(input: AllowanceInput): boolean {
  return (
    input.symbol !== KRW &&
    input.firstKrwDepositAt !== undefined &&
    input.now < input.firstKrwDepositAt + FIRST_DEPOSIT_WINDOW_MS
  );
}

export function findReviewReasons(input: ReviewInput): ReviewReason[] {
  const valueKrw = new Decimal(input.valueKrw ?? 0);
  const reasons: ReviewReason[] = [];
  if (valueKrw.gt(REVIEW_THRESHOLD_KRW)) {
    reasons.push('large_amount');
  } else if (valueKrw.plus(input.rollingTotalKrw).gt(REVIEW_THRESHOLD_KRW)) {
    reasons.push('daily_total');
  }
  if (input.isNewAddress) {
    reasons.push('new_address');
  }
  if (isInFirstDepositWindow(input)) {
    reasons.push('recent_first_deposit');
  }
  if (input.valueKrw === undefined) {
    reasons.push('no_price');
  }
  return reasons;
}

export function calculateReviewAllowance(input: AllowanceInput): DecimalString {
  if (isInFirstDepositWindow(input)) {
    return '0';
  }
  return Decimal.max(
    0,
    Decimal.sub(REVIEW_THRESHOLD_KRW, input.rollingTotalKrw),
  ).toFixed();
}

/** Rounds up, so a value is above the threshold only if its exact value is. */
export function calculateRequestValue(
  amount: DecimalString,
  lastPrice: DecimalString | undefined,
): DecimalString | undefined {
  return lastPrice && Decimal.mul(amount, lastPrice).ceil().toFixed();
}

/** Refunded withdrawals do not count. */
export function calculateRollingTotal(
  withdrawals: readonly Pick<Transfer, 'state' | 'requestValueKrw'>[],
): DecimalString {
  return sumAmounts(
    withdrawals
      .filter(({ state }) => state !== 'cancelled' && state !== 'rejected')
      .map(({ requestValueKrw }) => requestValueKrw ?? '0'),
  );
}
