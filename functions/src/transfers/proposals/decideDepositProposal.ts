import { RefusalError } from '../../../../domain/core/RefusalError';
import type { DepositProposal } from '../../../../domain/transfers/custodyTypes';
import { createDepositTransfer } from '../../../../domain/transfers/depositTransfer';
import type { SessionCaller } from '../../core/authorizeCaller';
import { requireDocument } from '../../core/firestore';
import type { CallHandler } from '../../core/serverArea';
import {
  runTransaction,
  setDocument,
  type TransactionScope,
} from '../../core/transaction';
import { recordStaffAction } from '../../staff/auditLog';
import { creditDeposit, settleBankDeposit } from '../deposits/creditDeposit';
import { enqueueDepositReturn } from '../payouts/payoutQueue';
import {
  describeProposalAction,
  requireCreditRecipient,
  requireUnsettledDeposit,
} from './proposalChecks';

async function executeProposal(
  scope: TransactionScope,
  approver: SessionCaller,
  { depositId, deposit, resolution, proposerId }: DepositProposal,
): Promise<void> {
  if (approver.userId === proposerId) {
    throw new RefusalError('second_approver_required');
  }
  const { transfer, unmatched } = await requireUnsettledDeposit(scope, deposit);

  if (resolution.type === 'return') {
    enqueueDepositReturn(scope, deposit, resolution.destination);
  } else {
    const user = await requireCreditRecipient(
      scope,
      approver,
      deposit,
      resolution.userId,
    );
    const ids = { id: depositId, userId: user.id };
    await (deposit.type === 'bank_deposit'
      ? settleBankDeposit(scope, deposit, user)
      : creditDeposit(
          scope,
          transfer ?? createDepositTransfer(ids, deposit, scope.now),
        ));
  }

  if (unmatched) {
    const state = resolution.type === 'return' ? 'returned' : 'assigned';
    setDocument(scope, 'unmatchedDeposits', { ...unmatched, state });
  }
}

/** The proposer may reject a proposal, and only another may approve it. */
export const decideDepositProposal: CallHandler<'decideDepositProposal'> = (
  { proposalId, state },
  context,
) =>
  runTransaction(context, async scope => {
    const proposal = await requireDocument(
      scope,
      'depositProposals',
      proposalId,
    );
    if (proposal.state !== 'pending') {
      throw new RefusalError('already_decided');
    }
    if (state === 'approved') {
      await executeProposal(scope, context.caller, proposal);
    }
    const verb = state === 'approved' ? 'Approved' : 'Rejected';
    recordStaffAction(
      scope,
      context.caller,
      describeProposalAction(verb, proposal),
    );
    setDocument(scope, 'depositProposals', { ...proposal, state });
    return { ...proposal, state };
  });
