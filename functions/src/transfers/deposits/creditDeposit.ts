import type { User } from '../../../../domain/auth/types';
import { isSameBankAccount } from '../../../../domain/kyc/bankAccountId';
import type { BankDeposit } from '../../../../domain/transfers/depositReport';
import { createDepositTransfer } from '../../../../domain/transfers/depositTransfer';
import { createDepositEntry } from '../../../../domain/transfers/transferEntries';
import {
  completeTransfer,
  enterTransferState,
} from '../../../../domain/transfers/transferState';
import type { Transfer } from '../../../../domain/transfers/types';
import { setDocument, type TransactionScope } from '../../core/transaction';
import { enqueueDepositReturn } from '../payouts/payoutQueue';
import { commitEntry, readLastPrice, saveStateChange } from '../transferStore';
import { getDepositId } from './depositRecords';

/** Call it after the transaction's other reads. */
export async function creditDeposit(
  scope: TransactionScope,
  transfer: Transfer,
): Promise<Transfer> {
  const lastPrice = await readLastPrice(scope, transfer.symbol);
  await commitEntry(scope, createDepositEntry(transfer, lastPrice));
  return saveStateChange(scope, {
    ...completeTransfer(transfer, lastPrice, scope.now),
    confirmations: transfer.requiredConfirmations,
  });
}

/** Credits won from the verified account, and returns won from any other. */
export async function settleBankDeposit(
  scope: TransactionScope,
  deposit: BankDeposit,
  user: User,
): Promise<Transfer> {
  const ids = { id: getDepositId(deposit), userId: user.id };
  const transfer = createDepositTransfer(ids, deposit, scope.now);
  if (!isSameBankAccount(deposit.sender, user.bankAccount)) {
    enqueueDepositReturn(scope, deposit, { userId: user.id });
    return saveStateChange(scope, {
      ...enterTransferState(transfer, 'rejected', scope.now),
      rejectReason: 'unverified_bank_account',
    });
  }
  const credited = await creditDeposit(scope, transfer);
  if (user.firstKrwDepositAt === undefined) {
    setDocument(scope, 'users', { ...user, firstKrwDepositAt: scope.now });
  }
  return credited;
}
