import type { User } from '../../../../domain/auth/types';
import { RefusalError } from '../../../../domain/core/RefusalError';
import { getBalanceId } from '../../../../domain/ledger/accounts';
import type { DecimalString } from '../../../../domain/money/decimal';
import { KRW, type Asset } from '../../../../domain/reference/types';
import {
  getDestinationKey,
  isOwnDepositAddress,
} from '../../../../domain/transfers/destination';
import { queryCompletedWithdrawalTo } from '../../../../domain/transfers/queries';
import type { WithdrawalInput } from '../../../../domain/transfers/schemas';
import type { WithdrawalQuote } from '../../../../domain/transfers/types';
import {
  calculateWithdrawalTotal,
  findWithdrawalAmountRefusal,
} from '../../../../domain/transfers/withdrawalAmount';
import {
  calculateRequestValue,
  findReviewReasons,
} from '../../../../domain/transfers/withdrawalReview';
import type { ServerDependencies } from '../../core/dependencies';
import { readDocument, readQuery, type ReadScope } from '../../core/firestore';
import { requireDestination } from '../addressValidation';
import { readUserRoute } from '../deposits/depositRoutes';
import { readLastPrice } from '../transferStore';
import {
  readWithdrawalLimits,
  type WithdrawalLimits,
} from './withdrawalLimits';

function assertWithinLimits(
  { asset, hold, isPaused }: WithdrawalLimits,
  available: DecimalString,
  { symbol, amount }: WithdrawalInput,
): void {
  if (hold) {
    throw new RefusalError('withdrawal_on_hold', {
      reason: hold.reason,
      retryAt: hold.endsAt,
    });
  }
  if (isPaused) {
    throw new RefusalError('withdrawals_paused', { symbol });
  }
  const refusal = findWithdrawalAmountRefusal(asset, amount, available);
  if (refusal) {
    const { decimals, minWithdraw } = asset;
    throw new RefusalError(refusal, {
      field: 'amount',
      symbol,
      decimals,
      minWithdraw,
    });
  }
}

function resolveBankDestination({ bankAccount }: User, input: WithdrawalInput) {
  if (input.address || input.memo) {
    throw new RefusalError('invalid_request', { field: 'address' });
  }
  if (!bankAccount) {
    throw new RefusalError('kyc_required');
  }
  return { destinationFields: { bankAccount }, isNewAddress: false };
}

async function resolveCoinDestination(
  scope: ReadScope,
  user: User,
  asset: Asset,
  input: WithdrawalInput,
) {
  const destination = requireDestination(asset, input);
  const destinationKey = getDestinationKey(asset.symbol, destination);
  const [depositRoute, completedWithdrawals] = await Promise.all([
    readUserRoute(scope, user.id, asset.network),
    readQuery(scope, queryCompletedWithdrawalTo(user.id, destinationKey)),
  ]);
  if (isOwnDepositAddress(destination, depositRoute)) {
    throw new RefusalError('withdrawal_to_own_address', { field: 'address' });
  }
  const { destinationOwner } = input;
  return {
    destinationFields: { ...destination, destinationKey, destinationOwner },
    isNewAddress: completedWithdrawals.length === 0,
  };
}

/** Applies every withdrawal rule except MFA. It only reads. */
export async function assessWithdrawal(
  scope: ServerDependencies & ReadScope,
  user: User,
  input: WithdrawalInput & { quotedFee?: string },
) {
  const { symbol, amount, quotedFee } = input;
  const [limits, balance, lastPrice] = await Promise.all([
    readWithdrawalLimits(scope, user, symbol),
    readDocument(scope, 'balances', getBalanceId({ userId: user.id, symbol })),
    readLastPrice(scope, symbol),
  ]);
  const fee = limits.asset.withdrawFee;
  if (quotedFee !== undefined && quotedFee !== fee) {
    throw new RefusalError('withdrawal_fee_changed', { fee, symbol });
  }
  assertWithinLimits(limits, balance?.available ?? '0', input);
  const { destinationFields, isNewAddress } =
    symbol === KRW
      ? resolveBankDestination(user, input)
      : await resolveCoinDestination(scope, user, limits.asset, input);

  const valueKrw = calculateRequestValue(amount, lastPrice);
  const quote: WithdrawalQuote = {
    fee,
    total: calculateWithdrawalTotal({ amount, fee }),
    valueKrw,
    reviewReasons: findReviewReasons({
      symbol,
      valueKrw,
      isNewAddress,
      rollingTotalKrw: limits.rollingTotalKrw,
      firstKrwDepositAt: user.firstKrwDepositAt,
      now: limits.now,
    }),
  };
  return { quote, destinationFields };
}
