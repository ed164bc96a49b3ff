import { getTradingFeeAccountId } from '../../domain/ledger/accounts';
import { Decimal } from '../../domain/money/decimal';
import { getBaseSymbol } from '../../domain/reference/marketId';
import {
  startHostedExchange,
  type HostedExchange,
} from '../support/startHostedExchange';
import { OrderVectorReplay, type OrderVector } from './OrderVectorReplay';
import { listVectorFiles, readVectorFile } from './vectorFiles';

const AVERAGE_COST_TOLERANCE = 1e-8;

const cases = listVectorFiles('orders').flatMap(fileName => [
  { fileName, method: 'sendOnePerCall' } as const,
  { fileName, method: 'sendInBatches' } as const,
]);

describe.each(cases)('$fileName, $method', ({ fileName, method }) => {
  const vector: OrderVector = JSON.parse(readVectorFile(fileName));
  let exchange: HostedExchange;
  let replay: OrderVectorReplay;

  beforeAll(async () => {
    exchange = await startHostedExchange();
    replay = new OrderVectorReplay(exchange, vector);
    await replay.createMarketAndUsers();
    await replay[method]();
  }, 600_000);

  afterAll(() => exchange.stop());

  it('executes the expected trades in order', async () => {
    const fills = await exchange.readDocuments('fills');
    const trades = fills
      .filter(fill => fill.liquidity === 'maker')
      .sort((a, b) => a.sequence - b.sequence)
      .map(({ orderId, sequence, price, qty }) => ({
        makerOrderId: orderId,
        takerOrderId: fills.find(
          fill => fill.sequence === sequence && fill.liquidity === 'taker',
        )?.orderId,
        price,
        qty,
      }));

    expect(trades).toEqual(
      vector.expectedTrades.map(
        ({ makerOrderRef, takerOrderRef, ...trade }) => ({
          ...trade,
          makerOrderId: replay.getOrderId(makerOrderRef),
          takerOrderId: replay.getOrderId(takerOrderRef),
        }),
      ),
    );
  });

  it('leaves every order in its expected state', async () => {
    const orders = await exchange.readDocuments('orders');
    const expectedEntries = Object.entries(vector.expectedOrders).map(
      ([orderRef, order]) => [replay.getOrderId(orderRef), order],
    );

    expect(orders).toHaveLength(expectedEntries.length);
    expect(
      Object.fromEntries(orders.map(order => [order.id, order])),
    ).toMatchObject(Object.fromEntries(expectedEntries));
  });

  it('leaves the expected balances', async () => {
    for (const [userRef, balances] of Object.entries(vector.expectedBalances)) {
      for (const [symbol, expected] of Object.entries(balances)) {
        const balance = await exchange.readBalance(
          replay.getUser(userRef),
          symbol,
        );

        expect(balance).toMatchObject(expected);
      }
    }
  });

  it('leaves the expected average costs', async () => {
    for (const [userRef, expected] of Object.entries(
      vector.expectedAvgCostKrw,
    )) {
      const { avgCostKrw = '0' } = await exchange.readBalance(
        replay.getUser(userRef),
        getBaseSymbol(vector.marketId),
      );

      expect(
        Decimal.sub(avgCostKrw, expected).abs().toNumber(),
      ).toBeLessThanOrEqual(AVERAGE_COST_TOLERANCE);
    }
  });

  it('leaves the expected fee account', async () => {
    const userId = getTradingFeeAccountId(vector.marketId);

    const balance = await exchange.readBalance({ userId }, 'KRW');

    expect(balance.available).toBe(vector.expectedExchangeKrw);
  });
});
