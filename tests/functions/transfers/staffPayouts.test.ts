import { setUpHostedExchange } from '../../support/setUpHostedExchange';
import {
  BTC_WITHDRAWAL,
  TX_HASH,
  collectOutcomes,
  requestWithdrawal,
  startTransferExchange,
} from './transferFixtures';

const exchange = setUpHostedExchange(() => startTransferExchange(20), {
  scope: 'file',
});

async function createQueuedPayout() {
  const user = await exchange.createUser({
    balances: { BTC: '1' },
    averageCosts: { BTC: '90000000' },
  });
  const { id } = await requestWithdrawal(exchange, user, BTC_WITHDRAWAL);
  await exchange.staff.call('approveWithdrawal', { transferId: id });
  return { user, payoutId: id };
}

async function createClaimedPayout() {
  const { user, payoutId } = await createQueuedPayout();
  await exchange.staff.call('claimPayout', { payoutId });
  return { user, payoutId };
}

function recordSent(
  payoutId: string,
  staff = exchange.staff,
  transactionId = TX_HASH,
) {
  return staff.call('recordPayoutSent', { payoutId, transactionId });
}

describe('claimPayout', () => {
  it('lets only one of two concurrent operators claim', async () => {
    const { payoutId } = await createQueuedPayout();

    const outcomes = await collectOutcomes([
      exchange.staff.call('claimPayout', { payoutId }),
      exchange.secondStaff.call('claimPayout', { payoutId }),
    ]);

    expect(outcomes).toEqual(['ok', 'payout_unavailable']);
  });

  it('is open to others after the claimant releases it', async () => {
    const { payoutId } = await createClaimedPayout();
    await exchange.staff.call('requeuePayout', { payoutId });

    const { claim } = await exchange.secondStaff.call('claimPayout', {
      payoutId,
    });

    expect(claim?.claimant.id).toBe(exchange.secondStaff.userId);
  });

  it('is refused after the user freezes the account', async () => {
    const { user, payoutId } = await createQueuedPayout();
    await exchange.updateDocument('users', user.userId, { frozenAt: 1 });

    await expect(
      exchange.staff.call('claimPayout', { payoutId }),
    ).rejects.toMatchObject({ code: 'customer_frozen' });
  });
});

describe('recordPayoutSent', () => {
  it('completes the transfer with its hash, time and won value', async () => {
    const { payoutId } = await createClaimedPayout();

    await recordSent(payoutId);

    expect(await exchange.readDocument('transfers', payoutId)).toMatchObject({
      state: 'completed',
      txHash: TX_HASH,
      completedAt: expect.any(Number),
      valueKrw: '1000000',
    });
  });

  it('debits once when repeated, and keeps the average cost', async () => {
    const { user, payoutId } = await createClaimedPayout();

    await recordSent(payoutId);
    await recordSent(payoutId);

    expect(await exchange.readBalance(user, 'BTC')).toMatchObject({
      available: '0.9895',
      locked: '0',
      avgCostKrw: '90000000',
    });
  });

  it('is refused without a claim', async () => {
    const { payoutId } = await createQueuedPayout();

    await expect(recordSent(payoutId)).rejects.toMatchObject({
      code: 'payout_not_claimed',
    });
  });

  it("is refused for another operator's claim", async () => {
    const { payoutId } = await createClaimedPayout();

    await expect(
      recordSent(payoutId, exchange.secondStaff),
    ).rejects.toMatchObject({ code: 'payout_not_claimed' });
  });

  it('is refused with a truncated hash', async () => {
    const { payoutId } = await createClaimedPayout();

    await expect(
      recordSent(payoutId, exchange.staff, TX_HASH.slice(1)),
    ).rejects.toMatchObject({ code: 'tx_hash_malformed' });
  });
});

describe('recordPayoutFailure', () => {
  const reason = 'The network refused the transaction';

  it('refunds amount and fee', async () => {
    const { user, payoutId } = await createClaimedPayout();

    await exchange.staff.call('recordPayoutFailure', { payoutId, reason });

    expect(await exchange.readBalance(user, 'BTC')).toMatchObject({
      available: '1',
      locked: '0',
    });
  });

  it('is refused after the payout was sent', async () => {
    const { payoutId } = await createClaimedPayout();
    await recordSent(payoutId);

    await expect(
      exchange.staff.call('recordPayoutFailure', { payoutId, reason }),
    ).rejects.toMatchObject({ code: 'payout_not_claimed' });
  });
});
