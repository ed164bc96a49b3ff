import type { User } from '../../../../domain/auth/types';
import { RefusalError } from '../../../../domain/core/RefusalError';
import type { Payout } from '../../../../domain/transfers/custodyTypes';
import {
  getDepositSymbol,
  type DepositReport,
} from '../../../../domain/transfers/depositReport';
import type { Transfer } from '../../../../domain/transfers/types';
import { requireDocument, type ReadScope } from '../../core/firestore';
import { createDocument, type TransactionScope } from '../../core/transaction';
import { getDepositId } from '../deposits/depositRecords';

/** A user freezes an account to stop theft, so its pending payouts wait. */
export async function requireUnfrozenUser(
  scope: ReadScope,
  userId: string,
): Promise<User> {
  const user = await requireDocument(scope, 'users', userId);
  if (user.frozenAt !== undefined) {
    throw new RefusalError('customer_frozen');
  }
  return user;
}

export function enqueueWithdrawalPayout(
  scope: TransactionScope,
  transfer: Transfer,
  user: User,
): void {
  createDocument(scope, 'payouts', {
    id: transfer.id,
    kind: 'withdrawal',
    userId: user.id,
    symbol: transfer.symbol,
    amount: transfer.amount,
    address: transfer.address,
    memo: transfer.memo,
    bankAccount: transfer.bankAccount,
    holderName: user.legalName,
    destinationOwner: transfer.destinationOwner,
    state: 'queued',
    createdAt: scope.now,
  });
}

/** The deposit was never credited, so its return has no ledger entry. */
export function enqueueDepositReturn(
  scope: TransactionScope,
  deposit: DepositReport,
  fields: Pick<Payout, 'userId' | 'address' | 'memo'> = {},
): void {
  createDocument(scope, 'payouts', {
    id: getDepositId(deposit),
    kind: 'deposit_return',
    symbol: getDepositSymbol(deposit),
    amount: deposit.amount,
    bankAccount: deposit.type === 'bank_deposit' ? deposit.sender : undefined,
    ...fields,
    state: 'queued',
    createdAt: scope.now,
  });
}
