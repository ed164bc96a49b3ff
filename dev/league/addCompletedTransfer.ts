import { randomUUID } from 'node:crypto';
import { negateAmount } from '../../domain/money/decimal';
import type { Transfer } from '../../domain/transfers/types';
import type { ServerDependencies } from '../../functions/src/core/dependencies';
import {
  runTransaction,
  setDocument,
} from '../../functions/src/core/transaction';
import { fundAccount } from '../accounts/fundAccount';

type TransferFields = Pick<
  Transfer,
  'userId' | 'direction' | 'symbol' | 'amount' | 'valueKrw' | 'completedAt'
>;

/** Stores a completed transfer with no fee, and moves the balance to match. */
export async function addCompletedTransfer(
  dependencies: ServerDependencies,
  { completedAt = dependencies.clock.now(), ...fields }: TransferFields,
): Promise<void> {
  const { userId, direction, symbol, amount } = fields;
  const change = direction === 'deposit' ? amount : negateAmount(amount);
  await fundAccount(dependencies, userId, { balances: { [symbol]: change } });
  await runTransaction(dependencies, scope =>
    setDocument(scope, 'transfers', {
      ...fields,
      id: randomUUID(),
      fee: '0',
      state: 'completed',
      stateTimes: { completed: completedAt },
      createdAt: completedAt,
      completedAt,
    }),
  );
}
