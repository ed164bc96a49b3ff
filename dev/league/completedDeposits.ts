import { randomUUID } from 'node:crypto';
import type { EpochMs } from '../../domain/time/duration';
import type { Transfer } from '../../domain/transfers/types';
import type { ServerDependencies } from '../../functions/src/core/dependencies';
import {
  runTransaction,
  setDocument,
} from '../../functions/src/core/transaction';
import { fundAccount } from '../accounts/fundAccount';

type DepositFields = Pick<
  Transfer,
  'userId' | 'symbol' | 'amount' | 'valueKrw'
>;

export function createCompletedDeposit(
  fields: DepositFields,
  completedAt: EpochMs,
): Transfer {
  return {
    ...fields,
    id: randomUUID(),
    direction: 'deposit',
    fee: '0',
    state: 'completed',
    stateTimes: { completed: completedAt },
    createdAt: completedAt,
    completedAt,
  };
}

/** Stores a completed deposit, and credits it. */
export async function addCompletedDeposit(
  dependencies: ServerDependencies,
  fields: DepositFields,
): Promise<void> {
  const { userId, symbol, amount } = fields;
  await fundAccount(dependencies, userId, { balances: { [symbol]: amount } });
  await runTransaction(dependencies, scope =>
    setDocument(scope, 'transfers', createCompletedDeposit(fields, scope.now)),
  );
}
