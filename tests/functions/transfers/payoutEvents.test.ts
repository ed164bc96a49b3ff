import { postTransferEvent } from '../../../dev/transfers/postTransferEvent';
import { setUpHostedExchange } from '../../support/setUpHostedExchange';
import { requestWithdrawal, startTransferExchange } from './transferFixtures';

const exchange = setUpHostedExchange(() => startTransferExchange(20), {
  scope: 'file',
});

async function createQueuedPayout() {
  const user = await exchange.createUser({ balances: { KRW: '1000000' } });
  const { id: payoutId } = await requestWithdrawal(exchange, user);
  const claim = { payoutId, claimId: 'claim-0001' };
  return {
    user,
    payoutId,
    postClaim: (claimId = claim.claimId) =>
      postTransferEvent(exchange, { type: 'payout_claim', payoutId, claimId }),
    postSent: () =>
      postTransferEvent(exchange, {
        type: 'payout_sent',
        ...claim,
        transactionId: 'BANK-1',
      }),
    postFailed: () =>
      postTransferEvent(exchange, { type: 'payout_failed', ...claim }),
  };
}

it('lists a queued payout with its destination', async () => {
  const { user, payoutId } = await createQueuedPayout();

  const { payouts } = await postTransferEvent(exchange, {
    type: 'payout_poll',
    symbols: ['KRW'],
  });

  expect(payouts?.at(-1)).toMatchObject({
    id: payoutId,
    amount: '100000',
    bankAccount: user.bankAccount,
  });
});

it('makes a claimed withdrawal processing', async () => {
  const { payoutId, postClaim } = await createQueuedPayout();

  await postClaim();

  expect(await exchange.readDocument('transfers', payoutId)).toMatchObject({
    state: 'processing',
  });
});

it('refuses a second claimId', async () => {
  const { postClaim } = await createQueuedPayout();
  await postClaim();

  await expect(postClaim('claim-0002')).rejects.toMatchObject({
    code: 'payout_unavailable',
  });
});

it('answers a late claim with the final state', async () => {
  const { postClaim, postSent } = await createQueuedPayout();
  await postClaim();
  await postSent();

  expect((await postClaim()).payout?.state).toBe('sent');
});

it('debits once for a repeated payout_sent', async () => {
  const { user, postClaim, postSent } = await createQueuedPayout();
  await postClaim();

  await postSent();
  await postSent();

  expect(await exchange.readBalance(user, 'KRW')).toMatchObject({
    available: '899000',
    locked: '0',
  });
});

it('refunds once for a repeated payout_failed', async () => {
  const { user, postClaim, postFailed } = await createQueuedPayout();
  await postClaim();

  await postFailed();
  await postFailed();

  expect(await exchange.readBalance(user, 'KRW')).toMatchObject({
    available: '1000000',
    locked: '0',
  });
});

it('refunds nothing for a payout_failed after payout_sent', async () => {
  const { user, postClaim, postSent, postFailed } = await createQueuedPayout();
  await postClaim();
  await postSent();

  await expect(postFailed()).rejects.toMatchObject({
    code: 'transfer_report_conflict',
  });
  expect((await exchange.readBalance(user, 'KRW')).available).toBe('899000');
});

it('raises an alert for a payout_sent after the refund', async () => {
  const { payoutId, postClaim, postSent, postFailed } =
    await createQueuedPayout();
  await postClaim();
  await postFailed();

  await expect(postSent()).rejects.toMatchObject({
    code: 'transfer_report_conflict',
  });
  expect(
    await exchange.readDocument('alerts', `report_conflict_${payoutId}`),
  ).toMatchObject({ state: 'open' });
});
