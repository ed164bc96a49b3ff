import { postTransferEvent } from '../../../dev/transfers/postTransferEvent';
import { placeOrder } from '../../support/orderCommands';
import { setUpHostedExchange } from '../../support/setUpHostedExchange';
import { requestWithdrawal, startTransferExchange } from './transferFixtures';

const exchange = setUpHostedExchange(startTransferExchange);

const createFundedUser = () =>
  exchange.createUser({ balances: { KRW: '1000000' } });

function setKrwPause(isPaused: boolean) {
  return exchange.staff.call('setWithdrawalPause', {
    symbol: 'KRW',
    isPaused,
    reason: 'Bank maintenance',
  });
}

it('rejects orders on a market that staff halted', async () => {
  await exchange.staff.call('setMarketStatus', {
    marketId: 'btc_krw',
    status: 'halted',
    reason: 'Network upgrade',
  });

  expect((await placeOrder(await createFundedUser())).rejectReason).toBe(
    'market_halted',
  );
});

it('accepts a price on a new tick size', async () => {
  await exchange.staff.call('updateMarketSettings', {
    marketId: 'btc_krw',
    tickSize: '500',
    minOrderKrw: '5000',
  });

  expect(
    (await placeOrder(await createFundedUser(), { price: '95000500' })).state,
  ).toBe('open');
});

it('refunds the fee of the request after the fee changes', async () => {
  const user = await createFundedUser();
  const { id } = await requestWithdrawal(exchange, user);
  await exchange.staff.call('updateAssetSettings', {
    symbol: 'KRW',
    minWithdraw: '5000',
    withdrawFee: '0',
  });

  await user.call('cancelWithdrawal', { transferId: id });

  expect((await exchange.readBalance(user, 'KRW')).available).toBe('1000000');
});

it("refuses a fee finer than the asset's decimals", async () => {
  await expect(
    exchange.staff.call('updateAssetSettings', {
      symbol: 'KRW',
      minWithdraw: '5000',
      withdrawFee: '0.5',
    }),
  ).rejects.toMatchObject({
    code: 'transfer_amount_too_precise',
    details: { field: 'withdrawFee' },
  });
});

describe('paused withdrawals', () => {
  it('refuse a request', async () => {
    await setKrwPause(true);

    await expect(
      requestWithdrawal(exchange, await createFundedUser()),
    ).rejects.toMatchObject({ code: 'withdrawals_paused' });
  });

  it('refuse the claim of a queued payout', async () => {
    const { id } = await requestWithdrawal(exchange, await createFundedUser());
    await setKrwPause(true);

    await expect(
      exchange.staff.call('claimPayout', { payoutId: id }),
    ).rejects.toMatchObject({ code: 'withdrawals_paused' });
  });

  it("are left out of the custodian's poll", async () => {
    await requestWithdrawal(exchange, await createFundedUser());
    await setKrwPause(true);

    expect(
      await postTransferEvent(exchange, {
        type: 'payout_poll',
        symbols: ['KRW'],
      }),
    ).toEqual({ payouts: [] });
  });

  it('accept a request after staff resume them', async () => {
    await setKrwPause(true);
    await setKrwPause(false);

    expect(
      (await requestWithdrawal(exchange, await createFundedUser())).state,
    ).toBe('requested');
  });
});
