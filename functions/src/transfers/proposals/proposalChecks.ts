import { RefusalError } from '../../../../domain/core/RefusalError';
import type { DepositProposal } from '../../../../domain/transfers/custodyTypes';
import {
  getDepositSymbol,
  type DepositReport,
} from '../../../../domain/transfers/depositReport';
import { canReceiveDeposits } from '../../../../domain/transfers/depositTransfer';
import { formatAssetAmount } from '../../../../domain/format/amounts';
import type { StaffAction } from '../../../../domain/staff/types';
import type { User } from '../../../../domain/auth/types';
import type { SessionCaller } from '../../core/authorizeCaller';
import { requireDocument, type ReadScope } from '../../core/firestore';
import { assertNotOwnAccount } from '../../staff/assertNotOwnAccount';
import { readDepositRecords } from '../deposits/depositRecords';
import { findCoinRecipientId } from '../deposits/depositRoutes';

// These checks run when a proposal is entered, and again when it is approved.

/** Refuses a deposit that has been credited, or queued for return. */
export async function requireUnsettledDeposit(
  scope: ReadScope,
  deposit: DepositReport,
) {
  const records = await readDepositRecords(scope, deposit);
  if (records.finalState) {
    throw new RefusalError('deposit_already_recorded');
  }
  return records;
}

export async function requireCreditRecipient(
  scope: ReadScope,
  staff: SessionCaller,
  deposit: DepositReport,
  userId: string,
): Promise<User> {
  assertNotOwnAccount(staff, userId);
  const user = await requireDocument(scope, 'users', userId);
  if (!canReceiveDeposits(user)) {
    throw new RefusalError('deposit_customer_unavailable', { field: 'userId' });
  }
  if (deposit.type === 'coin_deposit') {
    const asset = await requireDocument(scope, 'assets', deposit.symbol);
    const ownerId = await findCoinRecipientId(scope, deposit, asset);
    if (ownerId !== undefined && ownerId !== user.id) {
      throw new RefusalError('deposit_of_other_customer', { field: 'userId' });
    }
  }
  return user;
}

export function describeProposalAction(
  verb: 'Proposed' | 'Approved' | 'Rejected',
  { depositId, deposit, resolution, note }: DepositProposal,
): StaffAction {
  const amount = formatAssetAmount(deposit.amount, getDepositSymbol(deposit));
  const isCredit = resolution.type === 'credit';
  return {
    category: 'transfers',
    summary: `${verb} ${isCredit ? 'a manual deposit' : 'the return'} of ${amount}`,
    userId: isCredit ? resolution.userId : undefined,
    recordId: depositId,
    reason: note,
  };
}
