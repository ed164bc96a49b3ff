import { randomUUID } from 'node:crypto';
import { generateTransactionId } from '../../dev/transfers/depositEvents';
import type { CallFunction } from '../../domain/contract';
import { RefusalError } from '../../domain/core/RefusalError';
import type { Transfer, TransferState } from '../../domain/transfers/types';
import type { TestUser } from '../support/TestExchange';
import type { FaultContext } from './faultContext';
import { postEvents } from './postEvents';

interface WithdrawalContext extends FaultContext {
  user: TestUser;
  transfer: Transfer;
}

interface WithdrawalScenario {
  steps: ((context: WithdrawalContext) => Promise<unknown>)[];
  expectedState: TransferState;
}

function cancelWithdrawal({ client, user, transfer }: WithdrawalContext) {
  return client.sendCall(user, call =>
    call('cancelWithdrawal', { transferId: transfer.id }),
  );
}

async function sendDecision(
  { client, staff, transfer, acknowledgements }: WithdrawalContext,
  send: (call: CallFunction) => Promise<unknown>,
) {
  try {
    await client.sendCall(staff, send);
  } catch (error) {
    // `already_decided` answers the retry of a decision that had committed.
    if (!(error instanceof RefusalError && error.code === 'already_decided')) {
      throw error;
    }
  }
  acknowledgements.reviewedTransferIds.push(transfer.id);
}

function approveWithdrawal(context: WithdrawalContext) {
  return sendDecision(context, call =>
    call('approveWithdrawal', { transferId: context.transfer.id }),
  );
}

function rejectWithdrawal(context: WithdrawalContext) {
  return sendDecision(context, call =>
    call('rejectWithdrawal', {
      transferId: context.transfer.id,
      reason: 'The address could not be verified',
    }),
  );
}

function createClaimEvent({ id }: Transfer) {
  return { type: 'payout_claim', payoutId: id, claimId: randomUUID() } as const;
}

function sendPayout(context: WithdrawalContext) {
  const { transfer } = context;
  const claim = createClaimEvent(transfer);
  const sent = {
    ...claim,
    type: 'payout_sent',
    transactionId: generateTransactionId(
      transfer.symbol === 'KRW' ? 'bank' : 'bitcoin',
    ),
  } as const;
  return postEvents(context, [claim, sent, claim, sent]);
}

function failPayout(context: WithdrawalContext) {
  const claim = createClaimEvent(context.transfer);
  const failed = { ...claim, type: 'payout_failed' } as const;
  return postEvents(context, [claim, failed, claim, failed]);
}

export const SCENARIOS_WITHOUT_REVIEW: WithdrawalScenario[] = [
  { steps: [], expectedState: 'requested' },
  { steps: [cancelWithdrawal], expectedState: 'cancelled' },
  { steps: [sendPayout], expectedState: 'completed' },
  { steps: [failPayout], expectedState: 'rejected' },
];

export const SCENARIOS_WITH_REVIEW: WithdrawalScenario[] = [
  { steps: [], expectedState: 'under_review' },
  { steps: [cancelWithdrawal], expectedState: 'cancelled' },
  { steps: [rejectWithdrawal], expectedState: 'rejected' },
  { steps: [approveWithdrawal], expectedState: 'processing' },
  { steps: [approveWithdrawal, sendPayout], expectedState: 'completed' },
  { steps: [approveWithdrawal, failPayout], expectedState: 'rejected' },
];
