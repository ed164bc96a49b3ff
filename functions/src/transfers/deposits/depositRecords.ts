import { validateAddress } from '../../../../domain/addresses/validateAddress';
import { validateMemo } from '../../../../domain/addresses/validateMemo';
import { RefusalError } from '../../../../domain/core/RefusalError';
import { Decimal } from '../../../../domain/money/decimal';
import type { Asset } from '../../../../domain/reference/types';
import {
  getDepositKey,
  type CoinDeposit,
  type DepositReport,
} from '../../../../domain/transfers/depositReport';
import {
  getDepositFields,
  isSameDeposit,
} from '../../../../domain/transfers/depositTransfer';
import { getDepositEntryId } from '../../../../domain/transfers/transferEntries';
import { readDocument, type ReadScope } from '../../core/firestore';
import { deriveDocumentId } from '../../core/idempotency';
import { requireValidResult } from '../addressValidation';

/** Events and staff entries derive the same id, so neither credits twice. */
export function getDepositId(deposit: DepositReport): string {
  return deriveDocumentId('deposit', getDepositKey(deposit));
}

/**
 * Canonicalises the address and memo, and rounds the amount down to the
 * asset's decimals. A malformed memo is kept for staff to read.
 */
export function normalizeCoinDeposit(
  deposit: CoinDeposit,
  { network, decimals, needsMemo }: Asset,
): CoinDeposit {
  const { address, memo: memoText = deposit.memo } = requireValidResult(
    validateAddress(network, deposit.address),
    { field: 'address' },
  );
  const memoResult = validateMemo(network, memoText ?? '');
  const memo = memoResult.isValid ? memoResult.memo : memoText;
  return {
    ...deposit,
    address,
    memo: needsMemo && memo ? memo : undefined,
    amount: new Decimal(deposit.amount)
      .toDecimalPlaces(decimals, Decimal.ROUND_DOWN)
      .toFixed(),
  };
}

/**
 * Account closure archives a transfer, so the lasting proof of settlement is
 * the deposit's ledger entry or its return payout.
 */
async function readFinalState(scope: ReadScope, depositId: string) {
  const [entry, returnPayout] = await Promise.all([
    readDocument(scope, 'ledgerEntries', getDepositEntryId(depositId)),
    readDocument(scope, 'payouts', depositId),
  ]);
  if (entry) {
    return 'completed';
  }
  return returnPayout ? 'rejected' : undefined;
}

/** Reads what is stored of a deposit, and refuses a report that differs. */
export async function readDepositRecords(
  scope: ReadScope,
  deposit: DepositReport,
) {
  const depositId = getDepositId(deposit);
  const [transfer, unmatched, finalState] = await Promise.all([
    readDocument(scope, 'transfers', depositId),
    readDocument(scope, 'unmatchedDeposits', depositId),
    readFinalState(scope, depositId),
  ]);
  const storedFields =
    transfer ?? (unmatched && getDepositFields(unmatched.deposit));
  if (storedFields && !isSameDeposit(storedFields, getDepositFields(deposit))) {
    throw new RefusalError('transfer_report_conflict', { recordId: depositId });
  }
  return { depositId, transfer, unmatched, finalState } as const;
}
