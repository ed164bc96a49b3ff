import { RefusalError } from '../../../../domain/core/RefusalError';
import { Decimal } from '../../../../domain/money/decimal';
import { requireDocument } from '../../core/firestore';
import type { CallHandler } from '../../core/serverArea';
import {
  deleteDocument,
  runTransaction,
  setDocument,
} from '../../core/transaction';
import { recordStaffAction } from '../../staff/auditLog';

/** Pending transfers keep the fee and confirmations that they started with. */
export const updateAssetSettings: CallHandler<'updateAssetSettings'> = (
  request,
  context,
) =>
  runTransaction(context, async scope => {
    const stored = await requireDocument(scope, 'assets', request.symbol);
    const asset = { ...stored, ...request };
    const { symbol, decimals } = asset;
    for (const field of ['minWithdraw', 'withdrawFee'] as const) {
      if (new Decimal(asset[field]).decimalPlaces() > decimals) {
        throw new RefusalError('transfer_amount_too_precise', {
          field,
          symbol,
          decimals,
        });
      }
    }
    setDocument(scope, 'assets', asset);
    recordStaffAction(scope, context.caller, {
      category: 'markets',
      summary: `Set ${symbol} to withdrawal fee ${asset.withdrawFee}, minimum ${asset.minWithdraw}, confirmations ${asset.requiredConfirmations}`,
      recordId: symbol,
    });
    return {};
  });

export const setWithdrawalPause: CallHandler<'setWithdrawalPause'> = (
  { symbol, isPaused, reason },
  context,
) =>
  runTransaction(context, async scope => {
    await requireDocument(scope, 'assets', symbol);
    if (isPaused) {
      setDocument(scope, 'withdrawalPauses', {
        id: symbol,
        cause: 'staff',
        pausedAt: scope.now,
      });
    } else {
      deleteDocument(scope, 'withdrawalPauses', symbol);
    }
    recordStaffAction(scope, context.caller, {
      category: 'markets',
      summary: `${isPaused ? 'Paused' : 'Resumed'} ${symbol} withdrawals`,
      recordId: symbol,
      reason,
    });
    return {};
  });
