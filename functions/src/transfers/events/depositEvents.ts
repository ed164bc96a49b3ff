import { RefusalError } from '../../../../domain/core/RefusalError';
import {
  advanceDepositProgress,
  type ChainObservation,
} from '../../../../domain/transfers/depositProgress';
import type {
  BankDeposit,
  DepositReport,
} from '../../../../domain/transfers/depositReport';
import {
  canReceiveDeposits,
  createDepositTransfer,
} from '../../../../domain/transfers/depositTransfer';
import type {
  DepositOutcome,
  TransferEventOf,
} from '../../../../domain/transfers/transferEvent';
import { enterTransferState } from '../../../../domain/transfers/transferState';
import type { Transfer } from '../../../../domain/transfers/types';
import { readDocument, requireDocument } from '../../core/firestore';
import { setDocument, type TransactionScope } from '../../core/transaction';
import { creditDeposit, settleBankDeposit } from '../deposits/creditDeposit';
import {
  normalizeCoinDeposit,
  readDepositRecords,
} from '../deposits/depositRecords';
import {
  findBankRecipientId,
  findCoinRecipientId,
} from '../deposits/depositRoutes';
import { saveStateChange } from '../transferStore';

async function readRecipient(scope: TransactionScope, userId?: string) {
  const user = userId ? await readDocument(scope, 'users', userId) : undefined;
  return user && canReceiveDeposits(user) ? user : undefined;
}

function saveUnmatchedDeposit(
  scope: TransactionScope,
  depositId: string,
  deposit: DepositReport,
): DepositOutcome {
  setDocument(scope, 'unmatchedDeposits', {
    id: depositId,
    deposit,
    state: 'open',
    createdAt: scope.now,
  });
  return { depositId, state: 'unmatched' };
}

export async function applyBankEvent(
  scope: TransactionScope,
  deposit: BankDeposit,
): Promise<DepositOutcome> {
  const { depositId, unmatched, finalState } = await readDepositRecords(
    scope,
    deposit,
  );
  if (finalState || unmatched) {
    return { depositId, state: finalState ?? 'unmatched' };
  }
  const userId = await findBankRecipientId(scope, deposit);
  const user = await readRecipient(scope, userId);
  if (!user) {
    return saveUnmatchedDeposit(scope, depositId, deposit);
  }
  const { state } = await settleBankDeposit(scope, deposit, user);
  return { depositId, state };
}

async function advanceCoinDeposit(
  scope: TransactionScope,
  transfer: Transfer,
  observation: ChainObservation,
): Promise<DepositOutcome> {
  const { state, confirmations } = advanceDepositProgress(
    transfer,
    observation,
  );
  const updated = { ...transfer, confirmations };
  if (state === 'completed') {
    await creditDeposit(scope, updated);
  } else if (state === transfer.state) {
    setDocument(scope, 'transfers', updated);
  } else {
    saveStateChange(scope, {
      ...enterTransferState(updated, 'rejected', scope.now),
      rejectReason: 'transaction_dropped',
    });
  }
  return { depositId: transfer.id, state };
}

export async function applyCoinEvent(
  scope: TransactionScope,
  { confirmations, isDropped, ...report }: TransferEventOf<'coin_deposit'>,
): Promise<DepositOutcome> {
  const asset = await requireDocument(scope, 'assets', report.symbol);
  const deposit = normalizeCoinDeposit(report, asset);
  const { depositId, transfer, unmatched, finalState } =
    await readDepositRecords(scope, deposit);
  if (finalState || unmatched) {
    if (isDropped) {
      throw new RefusalError('transfer_report_conflict', {
        recordId: depositId,
      });
    }
    return { depositId, state: finalState ?? 'unmatched' };
  }
  if (deposit.amount === '0') {
    return { depositId, state: 'ignored' };
  }

  const { requiredConfirmations } = asset;
  const userId = await findCoinRecipientId(scope, deposit, asset);
  const user = await readRecipient(scope, userId);
  if (!user) {
    // Staff can credit or return only coins that are final.
    return confirmations >= requiredConfirmations
      ? saveUnmatchedDeposit(scope, depositId, deposit)
      : { depositId, state: 'ignored' };
  }
  const ids = { id: depositId, userId: user.id };
  return advanceCoinDeposit(
    scope,
    transfer ?? {
      ...createDepositTransfer(ids, deposit, scope.now),
      requiredConfirmations,
    },
    { confirmations, isDropped },
  );
}
