import { RefusalError } from '../../../../domain/core/RefusalError';
import { KRW } from '../../../../domain/reference/types';
import { readDocument, requireDocument } from '../../core/firestore';
import type { CallHandler } from '../../core/serverArea';
import { runTransaction } from '../../core/transaction';
import { ensureUserRoute } from './depositRoutes';

export const getDepositInstructions: CallHandler<
  'getDepositInstructions'
> = async ({ symbol }, context) => {
  const { user } = context.caller;
  const asset = await requireDocument(context, 'assets', symbol);
  const { address, memo } = await runTransaction(context, scope =>
    ensureUserRoute(scope, user.id, asset),
  );
  if (symbol !== KRW) {
    return { type: 'coin', address, memo };
  }

  const receiving = await readDocument(context, 'receivingAccounts', KRW);
  if (!receiving || !user.bankAccount || memo === undefined) {
    throw new RefusalError('deposit_instructions_unavailable');
  }
  return {
    type: 'bank',
    verifiedAccount: user.bankAccount,
    receivingAccount: receiving.account,
    depositCode: memo,
  };
};
