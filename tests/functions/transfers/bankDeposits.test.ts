import {
  UNVERIFIED_BANK_ACCOUNT,
  createBankDepositEvent,
  readDepositRoute,
} from '../../../dev/transfers/depositEvents';
import { postTransferEvent } from '../../../dev/transfers/postTransferEvent';
import { setUpHostedExchange } from '../../support/setUpHostedExchange';
import { startTransferExchange } from './transferFixtures';

const exchange = setUpHostedExchange(() => startTransferExchange(20), {
  scope: 'file',
});

it('credits won from the verified account', async () => {
  const user = await exchange.createUser();

  await postTransferEvent(exchange, createBankDepositEvent(user, '500000'));

  expect((await exchange.readBalance(user, 'KRW')).available).toBe('500000');
});

it('notifies the user of a credit', async () => {
  const user = await exchange.createUser();

  await postTransferEvent(exchange, createBankDepositEvent(user, '500000'));

  expect(
    await exchange.readDocuments('notifications', [
      'userId',
      '==',
      user.userId,
    ]),
  ).toMatchObject([
    { event: { type: 'transfer', state: 'completed', amount: '500000' } },
  ]);
});

it('credits concurrent repeats of one bankTransactionId once', async () => {
  const user = await exchange.createUser();
  const event = createBankDepositEvent(user, '500000');

  await Promise.all([
    postTransferEvent(exchange, event),
    postTransferEvent(exchange, event),
  ]);

  expect((await exchange.readBalance(user, 'KRW')).available).toBe('500000');
});

it('recognises a repeat after account closure has archived the transfer', async () => {
  const user = await exchange.createUser();
  const event = createBankDepositEvent(user, '500000');
  const { depositId = '' } = await postTransferEvent(exchange, event);
  await exchange.deleteDocument('transfers', depositId);
  await exchange.deleteDocument('users', user.userId);

  expect((await postTransferEvent(exchange, event)).state).toBe('completed');
});

it('refuses the same bankTransactionId with another amount', async () => {
  const event = createBankDepositEvent(await exchange.createUser(), '500000');
  await postTransferEvent(exchange, event);

  await expect(
    postTransferEvent(exchange, { ...event, amount: '600000' }),
  ).rejects.toMatchObject({ code: 'transfer_report_conflict' });
});

describe("won from another account with the user's deposit code", () => {
  async function postFromOtherAccount() {
    const user = await exchange.createUser();
    const { memo } = await readDepositRoute(
      exchange.dependencies,
      user.userId,
      'KRW',
    );
    const { depositId = '' } = await postTransferEvent(exchange, {
      ...createBankDepositEvent({}, '500000'),
      memo,
    });
    return { user, depositId };
  }

  it('is rejected and not credited', async () => {
    const { user, depositId } = await postFromOtherAccount();

    expect(await exchange.readDocument('transfers', depositId)).toMatchObject({
      userId: user.userId,
      state: 'rejected',
      rejectReason: 'unverified_bank_account',
    });
    expect((await exchange.readBalance(user, 'KRW')).available).toBe('0');
  });

  it('is queued for return to its sender', async () => {
    const { depositId } = await postFromOtherAccount();

    expect(await exchange.readDocument('payouts', depositId)).toMatchObject({
      kind: 'deposit_return',
      state: 'queued',
      amount: '500000',
      bankAccount: UNVERIFIED_BANK_ACCOUNT,
    });
  });

  it('can be queued again after its return fails', async () => {
    const { depositId: payoutId } = await postFromOtherAccount();
    await exchange.staff.call('recordPayoutFailure', {
      payoutId,
      reason: 'Bank maintenance',
    });

    const payout = await exchange.staff.call('requeuePayout', { payoutId });

    expect(payout.state).toBe('queued');
  });
});

it('gives staff a deposit that matches no user', async () => {
  const event = createBankDepositEvent({}, '500000');

  await postTransferEvent(exchange, event);

  const { items } = await exchange.staff.call('listUnmatchedDeposits', {});
  expect(items.map(item => item.deposit)).toContainEqual(event);
});

it('does not credit an account that is closing', async () => {
  const user = await exchange.createUser({ deletionRequestedAt: 1 });

  const { state } = await postTransferEvent(
    exchange,
    createBankDepositEvent(user, '500000'),
  );

  expect(state).toBe('unmatched');
});
