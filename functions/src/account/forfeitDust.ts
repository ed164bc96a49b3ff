import type { ParsedRequestOf } from '../../../domain/contract';
import { RefusalError } from '../../../domain/core/RefusalError';
import { FORFEITED_DUST_ACCOUNT_ID } from '../../../domain/ledger/accounts';
import { negateAmount } from '../../../domain/money/decimal';
import { verifyActionCode } from '../auth/verifyActionCode';
import { readDocument, type ReadScope } from '../core/firestore';
import {
  assertSameRequest,
  deriveDocumentId,
  hashRequest,
} from '../core/idempotency';
import type { CallHandler } from '../core/serverArea';
import { runTransaction } from '../core/transaction';
import { commitLedger, openLedger } from '../ledger/ledgerStore';
import { readRemainingBalances } from './readRemainingBalances';

interface Forfeiture {
  entryId: string;
  userId: string;
  balances: ParsedRequestOf<'forfeitDust'>['balances'];
}

/** The ledger entry is the only record, so its postings identify the request. */
async function isAlreadyPosted(
  scope: ReadScope,
  { entryId, balances }: Forfeiture,
): Promise<boolean> {
  const entry = await readDocument(scope, 'ledgerEntries', entryId);
  if (!entry) {
    return false;
  }
  const postedBalances = entry.postings
    .filter(({ userId }) => userId === FORFEITED_DUST_ACCOUNT_ID)
    .map(({ symbol, availableChange }) => ({
      symbol,
      amount: availableChange,
    }));
  assertSameRequest({ requestHash: hashRequest(postedBalances) }, balances);
  return true;
}

async function assertBalancesAreDust(
  scope: ReadScope,
  { userId, balances }: Forfeiture,
): Promise<void> {
  const remainingBalances = await readRemainingBalances(scope, [userId]);
  const matchingDust = remainingBalances.filter(
    ({ symbol, amount, isDust }) =>
      isDust &&
      balances.some(
        balance => balance.symbol === symbol && balance.amount === amount,
      ),
  );
  if (matchingDust.length !== balances.length) {
    throw new RefusalError('dust_balance_changed');
  }
}

export const forfeitDust: CallHandler<'forfeitDust'> = async (
  { idempotencyKey, balances, mfaCode },
  context,
) => {
  const { userId } = context.caller;
  const entryId = deriveDocumentId('dust_forfeit', userId, idempotencyKey);
  const forfeiture = { entryId, userId, balances };
  if (await isAlreadyPosted(context, forfeiture)) {
    return {};
  }
  await assertBalancesAreDust(context, forfeiture);
  await verifyActionCode(context, mfaCode);

  return runTransaction(context, async scope => {
    if (await isAlreadyPosted(scope, forfeiture)) {
      return {};
    }
    await assertBalancesAreDust(scope, forfeiture);
    const changes = balances.flatMap(({ symbol, amount }) => [
      { userId, symbol, available: negateAmount(amount) },
      { userId: FORFEITED_DUST_ACCOUNT_ID, symbol, available: amount },
    ]);
    const ledger = await openLedger(scope, changes);
    ledger.postEntry({ id: entryId, cause: { type: 'dust_forfeit' }, changes });
    commitLedger(scope, ledger);
    return {};
  });
};
