import type { ParsedRequestOf } from '../../../../domain/contract';
import { createWithdrawalLockEntry } from '../../../../domain/transfers/transferEntries';
import type { Transfer } from '../../../../domain/transfers/types';
import { prepareSecurityMail } from '../../auth/securityMail';
import { verifyActionCode } from '../../auth/verifyActionCode';
import type { SessionCaller } from '../../core/authorizeCaller';
import {
  deriveDocumentId,
  hashRequest,
  readFirstResult,
} from '../../core/idempotency';
import { requireVerifiedUser } from '../../core/requireVerifiedUser';
import type { CallHandler } from '../../core/serverArea';
import { runTransaction, type TransactionScope } from '../../core/transaction';
import { enqueueWithdrawalPayout } from '../payouts/payoutQueue';
import { commitEntry, saveStateChange } from '../transferStore';
import { assessWithdrawal } from './assessWithdrawal';

type WithdrawalRequest = ParsedRequestOf<'requestWithdrawal'>;

async function createWithdrawal(
  scope: TransactionScope,
  { userId, session }: SessionCaller,
  transferId: string,
  request: WithdrawalRequest,
): Promise<Transfer> {
  const user = await requireVerifiedUser(scope, userId);
  const { quote, destinationFields } = await assessWithdrawal(
    scope,
    user,
    request,
  );
  const sendSecurityMail = await prepareSecurityMail(scope, user);

  const state = quote.reviewReasons.length > 0 ? 'under_review' : 'requested';
  const transfer: Transfer = {
    id: transferId,
    userId,
    symbol: request.symbol,
    direction: 'withdrawal',
    amount: request.amount,
    fee: quote.fee,
    ...destinationFields,
    state,
    stateTimes: { requested: scope.now, [state]: scope.now },
    createdAt: scope.now,
    reviewReasons: quote.reviewReasons,
    requestValueKrw: quote.valueKrw,
    requestHash: hashRequest(request),
  };
  await commitEntry(scope, createWithdrawalLockEntry(transfer));
  if (state === 'requested') {
    enqueueWithdrawalPayout(scope, transfer, user);
  }
  sendSecurityMail({
    type: 'withdrawal_requested',
    deviceName: session.deviceName,
  });
  return saveStateChange(scope, transfer);
}

export const requestWithdrawal: CallHandler<'requestWithdrawal'> = async (
  request,
  context,
) => {
  const { caller } = context;
  const transferId = deriveDocumentId(
    'withdrawal',
    caller.userId,
    request.idempotencyKey,
  );
  const firstResult = await readFirstResult(
    context,
    'transfers',
    transferId,
    request,
  );
  if (firstResult) {
    return firstResult;
  }

  // The rules run twice: here, so that a refusal does not consume the MFA code,
  // and in the transaction, where their result is binding.
  await assessWithdrawal(context, caller.user, request);
  await verifyActionCode(context, request.mfaCode);
  return runTransaction(
    context,
    async scope =>
      (await readFirstResult(scope, 'transfers', transferId, request)) ??
      createWithdrawal(scope, caller, transferId, request),
  );
};
