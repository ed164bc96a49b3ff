import type { User } from '../../domain/auth/types';
import { RefusalError } from '../../domain/core/RefusalError';
import { parseAmountInput } from '../../domain/money/amountInput';
import { KRW } from '../../domain/reference/types';
import type { TransferEventInput } from '../../domain/transfers/transferEvent';
import type { ServerDependencies } from '../../functions/src/core/dependencies';
import { readQuery, requireDocument } from '../../functions/src/core/firestore';
import { generateAddress } from '../addresses/generateAddress';
import {
  createBankDepositEvent,
  createCoinDepositEvent,
  readDepositRoute,
} from './depositEvents';
import { postTransferEvent, type EventReceiver } from './postTransferEvent';
import type { SimulatedDeposit } from './simulatedDeposit';

async function createBankEvent(
  dependencies: ServerDependencies,
  user: User,
  { amount, scenario }: SimulatedDeposit,
): Promise<TransferEventInput> {
  const { memo } = await readDepositRoute(dependencies, user.id, KRW);
  return {
    ...createBankDepositEvent(scenario === 'correct' ? user : {}, amount),
    memo: scenario === 'unmatched' ? undefined : memo,
  };
}

async function createChainEvent(
  dependencies: ServerDependencies,
  { id: userId }: User,
  { symbol, amount, scenario }: SimulatedDeposit,
): Promise<TransferEventInput> {
  const event = await createCoinDepositEvent(
    dependencies,
    { userId },
    symbol,
    amount,
  );
  if (scenario === 'correct') {
    return { ...event, confirmations: 0 };
  }
  const asset = await requireDocument(dependencies, 'assets', symbol);
  return asset.needsMemo
    ? { ...event, memo: undefined }
    : { ...event, address: generateAddress(asset.network, 'unassigned') };
}

export async function sendSimulatedDeposit(
  receiver: EventReceiver,
  request: SimulatedDeposit,
) {
  const { dependencies } = receiver;
  const { amount, error } = parseAmountInput(request.amount, request.symbol);
  if (error) {
    throw new RefusalError(error);
  }
  const email = request.email.trim().toLowerCase();
  const [user] = await readQuery(dependencies, {
    collection: 'users',
    filters: [['email', '==', email]],
  });
  if (user?.kycState !== 'approved') {
    throw new RefusalError('deposit_customer_unavailable');
  }
  const createEvent =
    request.symbol === KRW ? createBankEvent : createChainEvent;
  return postTransferEvent(
    receiver,
    await createEvent(dependencies, user, { ...request, amount }),
  );
}
