import { setUpHostedExchange } from '../../support/setUpHostedExchange';
import {
  BTC_WITHDRAWAL,
  collectOutcomes,
  requestWithdrawal,
  startTransferExchange,
} from './transferFixtures';

const exchange = setUpHostedExchange(() => startTransferExchange(20), {
  scope: 'file',
});

async function createReviewedWithdrawal(role?: 'staff') {
  const user = await exchange.createUser({ role, balances: { BTC: '1' } });
  const { id } = await requestWithdrawal(exchange, user, BTC_WITHDRAWAL);
  return { user, request: { transferId: id } };
}

describe('review', () => {
  it('lists a withdrawal with its customer and reasons', async () => {
    const { user } = await createReviewedWithdrawal();

    const { items } = await exchange.staff.call('listWithdrawalReviews', {});

    expect(items.at(-1)).toMatchObject({
      customer: { email: user.email },
      reviewReasons: ['new_address'],
    });
  });

  it('queues the payout of an approved withdrawal', async () => {
    const { request } = await createReviewedWithdrawal();

    const transfer = await exchange.staff.call('approveWithdrawal', request);

    expect(transfer.state).toBe('processing');
    expect(await exchange.readDocument('payouts', transfer.id)).toMatchObject({
      state: 'queued',
      amount: '0.01',
      address: BTC_WITHDRAWAL.address,
    });
  });

  it('records an approval in the audit log', async () => {
    const { request } = await createReviewedWithdrawal();

    await exchange.staff.call('approveWithdrawal', request);

    expect(
      await exchange.readDocuments('auditLog', [
        'recordId',
        '==',
        request.transferId,
      ]),
    ).toMatchObject([
      {
        staffId: exchange.staff.userId,
        summary: 'Approved a withdrawal of 0.01 BTC',
      },
    ]);
  });

  it('refunds amount and fee on rejection', async () => {
    const { user, request } = await createReviewedWithdrawal();

    await exchange.staff.call('rejectWithdrawal', {
      ...request,
      reason: 'Reported address',
    });

    expect(await exchange.readBalance(user, 'BTC')).toMatchObject({
      available: '1',
      locked: '0',
    });
  });

  it("refuses to approve the staff member's own withdrawal", async () => {
    const { user, request } = await createReviewedWithdrawal('staff');

    await expect(user.call('approveWithdrawal', request)).rejects.toMatchObject(
      { code: 'own_account' },
    );
  });

  it('refuses to approve for a frozen account', async () => {
    const { user, request } = await createReviewedWithdrawal();
    await exchange.updateDocument('users', user.userId, { frozenAt: 1 });

    await expect(
      exchange.staff.call('approveWithdrawal', request),
    ).rejects.toMatchObject({ code: 'customer_frozen' });
  });

  it('refuses to approve a cancelled withdrawal', async () => {
    const { user, request } = await createReviewedWithdrawal();
    await user.call('cancelWithdrawal', request);

    await expect(
      exchange.staff.call('approveWithdrawal', request),
    ).rejects.toMatchObject({ code: 'already_decided' });
  });
});

describe('cancelWithdrawal', () => {
  it('refunds amount and fee once when repeated', async () => {
    const { user, request } = await createReviewedWithdrawal();

    await user.call('cancelWithdrawal', request);
    await user.call('cancelWithdrawal', request);

    expect(await exchange.readBalance(user, 'BTC')).toMatchObject({
      available: '1',
      locked: '0',
    });
  });

  it('works on a frozen account', async () => {
    const { user, request } = await createReviewedWithdrawal();
    await exchange.updateDocument('users', user.userId, { frozenAt: 1 });

    expect((await user.call('cancelWithdrawal', request)).state).toBe(
      'cancelled',
    );
  });

  it('is refused once the withdrawal is processing', async () => {
    const { user, request } = await createReviewedWithdrawal();
    await exchange.staff.call('approveWithdrawal', request);

    await expect(user.call('cancelWithdrawal', request)).rejects.toMatchObject({
      code: 'withdrawal_not_cancellable',
    });
  });

  it("does not find another user's withdrawal", async () => {
    const { request } = await createReviewedWithdrawal();
    const otherUser = await exchange.createUser();

    await expect(
      otherUser.call('cancelWithdrawal', request),
    ).rejects.toMatchObject({ code: 'not_found' });
  });

  it('and a concurrent claim never both succeed', async () => {
    const user = await exchange.createUser({ balances: { KRW: '1000000' } });
    const { id } = await requestWithdrawal(exchange, user);

    const outcomes = await collectOutcomes([
      user.call('cancelWithdrawal', { transferId: id }),
      exchange.staff.call('claimPayout', { payoutId: id }),
    ]);

    expect([
      ['not_found', 'ok'],
      ['ok', 'withdrawal_not_cancellable'],
    ]).toContainEqual(outcomes);
  });
});
