import { RefusalError } from '../../../domain/core/RefusalError';
import type { BankAccountChange } from '../../../domain/kyc/types';
import { readDocument } from '../core/firestore';
import type { CallHandler } from '../core/serverArea';
import { runTransaction, setDocument } from '../core/transaction';

/** A change that staff have already decided is returned in its final state. */
export const cancelBankAccountChange: CallHandler<'cancelBankAccountChange'> = (
  { changeId },
  context,
) =>
  runTransaction(context, async scope => {
    const change = await readDocument(scope, 'bankAccountChanges', changeId);
    if (change?.userId !== context.caller.userId) {
      throw new RefusalError('not_found');
    }
    if (change.state !== 'pending') {
      return change;
    }
    const cancelledChange: BankAccountChange = {
      ...change,
      state: 'cancelled',
      decidedAt: scope.now,
    };
    setDocument(scope, 'bankAccountChanges', cancelledChange);
    return cancelledChange;
  });
