import type { User } from '../auth/types';
import { isSameBankAccount } from '../kyc/bankAccountId';
import type { EpochMs } from '../time/duration';
import { getDepositSymbol, type DepositReport } from './depositReport';
import type { Transfer } from './types';

type DepositFields = Pick<
  Transfer,
  'amount' | 'bankAccount' | 'bankTransactionId' | 'txHash' | 'address' | 'memo'
>;

/** A frozen account still receives; one that is closing must stay empty. */
export function canReceiveDeposits(user: User): boolean {
  return user.kycState === 'approved' && user.deletionRequestedAt === undefined;
}

export function getDepositFields(deposit: DepositReport): DepositFields {
  if (deposit.type === 'bank_deposit') {
    const { amount, sender, bankTransactionId } = deposit;
    return { amount, bankAccount: sender, bankTransactionId };
  }
  const { amount, txHash, address, memo } = deposit;
  return { amount, txHash, address, memo };
}

/** Compares two reports that have the same deposit key. */
export function isSameDeposit(a: DepositFields, b: DepositFields): boolean {
  return (
    a.amount === b.amount &&
    a.address === b.address &&
    isSameBankAccount(a.bankAccount, b.bankAccount)
  );
}

/** Returns the deposit as received and not yet credited. */
export function createDepositTransfer(
  ids: Pick<Transfer, 'id' | 'userId'>,
  deposit: DepositReport,
  now: EpochMs,
): Transfer {
  return {
    ...ids,
    ...getDepositFields(deposit),
    symbol: getDepositSymbol(deposit),
    direction: 'deposit',
    fee: '0',
    state: 'processing',
    stateTimes: { processing: now },
    createdAt: now,
  };
}
