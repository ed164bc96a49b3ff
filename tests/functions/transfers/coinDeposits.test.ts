import fc from 'fast-check';
import { createCoinDepositEvent } from '../../../dev/transfers/depositEvents';
import { postTransferEvent } from '../../../dev/transfers/postTransferEvent';
import type { AccountOptions } from '../../../dev/accounts/createAccount';
import { setUpHostedExchange } from '../../support/setUpHostedExchange';
import { startTransferExchange } from './transferFixtures';

const exchange = setUpHostedExchange(() => startTransferExchange(40), {
  scope: 'file',
});

async function prepareDeposit(
  symbol: string,
  amount: string,
  options?: AccountOptions,
) {
  const user = await exchange.createUser(options);
  const event = await createCoinDepositEvent(
    exchange.dependencies,
    user,
    symbol,
    amount,
  );
  return {
    event,
    postEvent: (fields: object = {}) =>
      postTransferEvent(exchange, { ...event, ...fields }),
    readBalance: () => exchange.readBalance(user, symbol),
    readTransfers: () =>
      exchange.readDocuments('transfers', ['userId', '==', user.userId]),
  };
}

it('shows n of m and credits nothing before the last confirmation', async () => {
  const { postEvent, readBalance, readTransfers } = await prepareDeposit(
    'BTC',
    '0.5',
  );

  await postEvent({ confirmations: 2 });

  expect(await readTransfers()).toMatchObject([
    { state: 'processing', confirmations: 2, requiredConfirmations: 3 },
  ]);
  expect((await readBalance()).available).toBe('0');
});

it('stores the completion time and won value', async () => {
  const { postEvent, readTransfers } = await prepareDeposit('BTC', '0.5');

  await postEvent();

  expect(await readTransfers()).toMatchObject([
    {
      state: 'completed',
      completedAt: expect.any(Number),
      valueKrw: '50000000',
    },
  ]);
});

it('averages the coins in at the last price', async () => {
  const { postEvent, readBalance } = await prepareDeposit('BTC', '0.5', {
    balances: { BTC: '1.5' },
    averageCosts: { BTC: '80000000' },
  });

  await postEvent();

  expect(await readBalance()).toMatchObject({
    available: '2',
    avgCostKrw: '85000000',
  });
});

it('credits each output of one transaction', async () => {
  const { postEvent, readBalance } = await prepareDeposit('BTC', '0.5');

  await postEvent({ outputIndex: 0 });
  await postEvent({ outputIndex: 1 });

  expect((await readBalance()).available).toBe('1');
});

it('credits once for two spellings of a hash and address', async () => {
  const { event, postEvent, readBalance } = await prepareDeposit('ETH', '2');

  await postEvent();
  await postEvent({
    txHash: event.txHash.slice(2).toUpperCase(),
    address: event.address.toLowerCase(),
  });

  expect((await readBalance()).available).toBe('2');
});

it("rounds down to the asset's decimals", async () => {
  const { postEvent, readBalance } = await prepareDeposit(
    'ETH',
    '0.123456789999999999',
  );

  await postEvent();

  expect((await readBalance()).available).toBe('0.12345678');
});

it('ignores an amount below the smallest unit', async () => {
  const { postEvent } = await prepareDeposit('ETH', '0.000000009');

  expect((await postEvent()).state).toBe('ignored');
});

it('credits a shared address by its memo', async () => {
  const { postEvent, readBalance } = await prepareDeposit('XRP', '200');

  await postEvent();

  expect((await readBalance()).available).toBe('200');
});

it.each([undefined, '7', 'not a tag'])(
  'gives staff a deposit to a shared address with memo %s',
  async memo => {
    const { postEvent } = await prepareDeposit('XRP', '200');

    expect((await postEvent({ memo })).state).toBe('unmatched');
  },
);

it('rejects a dropped transaction', async () => {
  const { postEvent, readTransfers } = await prepareDeposit('BTC', '0.5');
  await postEvent({ confirmations: 1 });

  await postEvent({ confirmations: 0, isDropped: true });

  expect(await readTransfers()).toMatchObject([
    { state: 'rejected', rejectReason: 'transaction_dropped' },
  ]);
});

it('reports a conflict when a credited transaction is dropped', async () => {
  const { postEvent } = await prepareDeposit('BTC', '0.5');
  await postEvent();

  await expect(
    postEvent({ confirmations: 0, isDropped: true }),
  ).rejects.toMatchObject({ code: 'transfer_report_conflict' });
});

it('never credits twice or moves backwards for repeated, late and reordered events', async () => {
  const countsArbitrary = fc.array(fc.nat(4), { minLength: 4, maxLength: 6 });

  await fc.assert(
    fc.asyncProperty(countsArbitrary, async confirmationCounts => {
      const { postEvent, readBalance, readTransfers } = await prepareDeposit(
        'BTC',
        '0.5',
      );
      let highestCount = 0;
      for (const confirmations of confirmationCounts) {
        await postEvent({ confirmations });

        highestCount = Math.min(3, Math.max(highestCount, confirmations));
        expect(await readTransfers()).toMatchObject([
          {
            confirmations: highestCount,
            state: highestCount === 3 ? 'completed' : 'processing',
          },
        ]);
      }
      expect((await readBalance()).available).toBe(
        highestCount === 3 ? '0.5' : '0',
      );
    }),
    { seed: 5, numRuns: 10, endOnFailure: true },
  );
});
