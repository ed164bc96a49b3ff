import { generateAddress } from '../../../dev/addresses/generateAddress';
import { readDepositRoute } from '../../../dev/transfers/depositEvents';
import { placeOrder } from '../../support/orderCommands';
import { setUpHostedExchange } from '../../support/setUpHostedExchange';
import {
  BTC_ADDRESS,
  BTC_WITHDRAWAL,
  collectOutcomes,
  createWithdrawalRequest,
  requestWithdrawal,
  startTransferExchange,
} from './transferFixtures';

const exchange = setUpHostedExchange(() => startTransferExchange(20), {
  scope: 'file',
});

const createFundedUser = () =>
  exchange.createUser({ balances: { KRW: '1000000', BTC: '1', XRP: '100' } });

describe('an accepted request', () => {
  it('locks the amount and the fee', async () => {
    const user = await createFundedUser();

    await requestWithdrawal(exchange, user);

    expect(await exchange.readBalance(user, 'KRW')).toMatchObject({
      available: '899000',
      locked: '101000',
    });
  });

  it('sends won to the verified account without review', async () => {
    const user = await createFundedUser();

    expect(await requestWithdrawal(exchange, user)).toMatchObject({
      state: 'requested',
      bankAccount: user.bankAccount,
      reviewReasons: [],
    });
  });

  it('queues no payout while under review', async () => {
    const transfer = await requestWithdrawal(
      exchange,
      await createFundedUser(),
      BTC_WITHDRAWAL,
    );

    expect(transfer.state).toBe('under_review');
    expect(await exchange.readDocument('payouts', transfer.id)).toBeUndefined();
  });

  it('stores the canonical address', async () => {
    const transfer = await requestWithdrawal(
      exchange,
      await createFundedUser(),
      { ...BTC_WITHDRAWAL, address: ` ${BTC_ADDRESS.toUpperCase()}\n` },
    );

    expect(transfer.address).toBe(BTC_ADDRESS);
  });

  it("records the user's own wallet as the default owner", async () => {
    const transfer = await requestWithdrawal(
      exchange,
      await createFundedUser(),
      BTC_WITHDRAWAL,
    );

    expect(transfer.destinationOwner).toEqual({ type: 'own_wallet' });
  });

  it('keeps XRP tag 0', async () => {
    const transfer = await requestWithdrawal(
      exchange,
      await createFundedUser(),
      {
        symbol: 'XRP',
        amount: '10',
        quotedFee: '1',
        address: generateAddress('xrpl', 'external'),
        memo: '0',
      },
    );

    expect(transfer.memo).toBe('0');
  });
});

describe('a refused request', () => {
  it.each([
    ['withdrawal_below_minimum', { amount: '4999' }],
    ['insufficient_funds', { amount: '999001' }],
    ['transfer_amount_too_precise', { amount: '5000.5' }],
    ['withdrawal_fee_changed', { quotedFee: '500' }],
    ['invalid_request', { address: BTC_ADDRESS }],
    [
      'address_other_network',
      { ...BTC_WITHDRAWAL, address: generateAddress('litecoin', 1) },
    ],
    [
      'memo_required',
      {
        symbol: 'XRP',
        amount: '10',
        quotedFee: '1',
        address: generateAddress('xrpl', 1),
      },
    ],
  ])('gives %s', async (code, fields) => {
    const user = await createFundedUser();

    await expect(
      requestWithdrawal(exchange, user, fields),
    ).rejects.toMatchObject({ code });
  });

  it("names the user's own deposit address", async () => {
    const user = await createFundedUser();
    const { address } = await readDepositRoute(
      exchange.dependencies,
      user.userId,
      'BTC',
    );

    await expect(
      requestWithdrawal(exchange, user, { ...BTC_WITHDRAWAL, address }),
    ).rejects.toMatchObject({ code: 'withdrawal_to_own_address' });
  });

  it('does not consume the MFA code', async () => {
    const user = await createFundedUser();
    const request = await createWithdrawalRequest(exchange, user);
    await collectOutcomes([
      user.call('requestWithdrawal', { ...request, amount: '1' }),
    ]);

    expect((await user.call('requestWithdrawal', request)).state).toBe(
      'requested',
    );
  });

  it('locks nothing after a wrong MFA code', async () => {
    const user = await createFundedUser();
    const request = await createWithdrawalRequest(exchange, user);
    const mfaCode = request.mfaCode === '000000' ? '111111' : '000000';

    await expect(
      user.call('requestWithdrawal', { ...request, mfaCode }),
    ).rejects.toMatchObject({ code: 'mfa_code_wrong' });
    expect((await exchange.readBalance(user, 'KRW')).locked).toBe('0');
  });
});

describe('a repeated idempotency key', () => {
  it('returns the first result without an MFA check', async () => {
    const user = await createFundedUser();
    const request = await createWithdrawalRequest(exchange, user, {
      amount: '999000',
    });
    const first = await user.call('requestWithdrawal', request);

    expect(
      await user.call('requestWithdrawal', { ...request, mfaCode: '000000' }),
    ).toEqual(first);
  });

  it('is refused with another amount', async () => {
    const user = await createFundedUser();
    const request = await createWithdrawalRequest(exchange, user);
    await user.call('requestWithdrawal', request);

    await expect(
      user.call('requestWithdrawal', { ...request, amount: '200000' }),
    ).rejects.toMatchObject({ code: 'idempotency_key_reused' });
  });
});

it('cannot overspend when it races an order', async () => {
  const user = await createFundedUser();
  const request = await createWithdrawalRequest(exchange, user, {
    amount: '949665',
  });

  const [[withdrawalOutcome], order] = await Promise.all([
    collectOutcomes([user.call('requestWithdrawal', request)]),
    placeOrder(user),
  ]);

  expect([withdrawalOutcome, order.rejectReason ?? 'ok'].sort()).toEqual([
    'insufficient_funds',
    'ok',
  ]);
  expect(await exchange.readBalance(user, 'KRW')).toMatchObject({
    available: '49335',
    locked: '950665',
  });
});
