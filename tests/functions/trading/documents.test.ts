import {
  queryLatestTradingDay,
  queryOrderHistory,
} from '../../../domain/trading/queries';
import { readQuery } from '../../../functions/src/core/firestore';
import { placeOrder } from '../../support/orderCommands';
import {
  createTrader,
  exchange,
  placeOrdersOfNewTrader,
  setUpExchange,
} from './tradingFixtures';

setUpExchange();

/** One ask of 0.01 BTC on each tick from 95,000,000 up. */
function placeAskLadder(levelCount: number) {
  return placeOrdersOfNewTrader(
    Array.from({ length: levelCount }, (_, index) => ({
      side: 'sell',
      price: String(95_000_000 + index * 1000),
    })),
  );
}

it('publishes the summed quantity of a price, with no user id', async () => {
  await placeOrdersOfNewTrader([{ qty: '0.01' }, { qty: '0.02' }]);

  expect(await exchange.readDocument('orderbook', 'btc_krw')).toEqual({
    id: 'btc_krw',
    bids: [{ price: '95000000', qty: '0.03' }],
    asks: [],
    ts: expect.any(Number),
  });
});

it('refills the 15 published levels from deeper ones', async () => {
  await placeAskLadder(20);

  await placeOrdersOfNewTrader([{ price: '95001000', qty: '0.02' }]);

  const book = await exchange.readDocument('orderbook', 'btc_krw');
  expect(book?.asks).toHaveLength(15);
  expect(book?.asks.at(-1)?.price).toBe('95016000');
});

it('publishes the 30 latest trades, newest first, with no user id', async () => {
  await placeAskLadder(31);

  await placeOrdersOfNewTrader([{ price: '96000000', qty: '0.31' }]);

  const recent = await exchange.readDocument('recentTrades', 'btc_krw');
  expect(recent?.trades).toHaveLength(30);
  expect(recent?.trades[0]).toEqual({
    sequence: 31,
    price: '95030000',
    qty: '0.01',
    takerSide: 'buy',
    ts: expect.any(Number),
  });
});

it('moves the ticker to the last fill', async () => {
  await placeAskLadder(2);

  await placeOrdersOfNewTrader([{ price: '96000000', qty: '0.02' }]);

  expect(await exchange.readDocument('tickers', 'btc_krw')).toMatchObject({
    last: '95001000',
    volume24h: '0.02',
  });
});

it('accepts an order after the book has been emptied', async () => {
  await placeAskLadder(1);
  const buyer = await createTrader();
  await placeOrder(buyer);

  expect((await placeOrder(buyer)).state).toBe('open');
});

it('leaves one notification for an order that fills in 50 parts', async () => {
  const buyer = await createTrader();
  await placeOrder(buyer, { qty: '0.5' });

  await placeOrdersOfNewTrader(Array(25).fill({ side: 'sell' }));
  await placeOrdersOfNewTrader(Array(25).fill({ side: 'sell' }));

  expect(
    await exchange.readDocuments('notifications', [
      'userId',
      '==',
      buyer.userId,
    ]),
  ).toMatchObject([{ event: { filledQty: '0.5', isFullyFilled: true } }]);
});

it('keeps the all-time realised P/L on the latest trading day', async () => {
  await placeOrdersOfNewTrader([{ qty: '1' }]);
  const seller = await createTrader();
  await placeOrder(seller, { side: 'sell' });
  exchange.clock.advanceTime(24 * 3_600_000);

  await placeOrder(seller, { side: 'sell' });

  expect(
    await readQuery(
      exchange.dependencies,
      queryLatestTradingDay(seller.userId),
    ),
  ).toMatchObject([
    {
      realisedPnlKrw: { BTC: '49335' },
      cumulativeRealisedPnlKrw: { BTC: '98670' },
    },
  ]);
});

it('filters the history by KST day', async () => {
  const user = await createTrader();
  const placeFinishedOrderAt = (time: string) => {
    exchange.clock.setTime(Date.parse(time));
    return placeOrder(user, { orderType: 'ioc' });
  };
  await placeFinishedOrderAt('2027-03-01T23:50+09:00');
  const expectedOrder = await placeFinishedOrderAt('2027-03-02T00:00+09:00');
  await placeFinishedOrderAt('2027-03-03T00:00+09:00');

  const orders = await readQuery(
    exchange.dependencies,
    queryOrderHistory(user.userId, {
      fromDate: '2027-03-02',
      toDate: '2027-03-02',
    }),
  );

  expect(orders).toEqual([expectedOrder]);
});
