import {
  createAmendCommand,
  createCancelCommand,
  placeOrder,
  sendCommand,
} from '../../support/orderCommands';
import { createTrader, exchange, setUpExchange } from './tradingFixtures';

setUpExchange();

it.each(['none', 'pending', 'rejected'] as const)(
  'refuses an order, and stores none, when kycState is %s',
  async kycState => {
    const user = await createTrader({ kycState });

    await expect(placeOrder(user)).rejects.toMatchObject({
      code: 'kyc_required',
    });
    expect(await exchange.readDocuments('orders')).toEqual([]);
  },
);

it("refuses to cancel another user's order", async () => {
  const order = await placeOrder(await createTrader());

  const cancel = sendCommand(await createTrader(), createCancelCommand(order));

  await expect(cancel).rejects.toMatchObject({ code: 'not_found' });
  expect(await exchange.readDocument('orders', order.id)).toEqual(order);
});

it.each([{ id: 'unknown' }, { marketId: 'eth_krw' }, { marketId: 'unknown' }])(
  'refuses a cancel that names %j',
  async fields => {
    const user = await createTrader();
    const order = await placeOrder(user);

    const cancel = sendCommand(
      user,
      createCancelCommand({ ...order, ...fields }),
    );

    await expect(cancel).rejects.toMatchObject({ code: 'not_found' });
  },
);

describe('a frozen account', () => {
  async function freezeTraderWithOrder() {
    const user = await createTrader();
    const order = await placeOrder(user);
    await exchange.updateDocument('users', user.userId, { frozenAt: 1 });
    return { user, order };
  }

  it('cannot place an order', async () => {
    const { user } = await freezeTraderWithOrder();

    await expect(placeOrder(user)).rejects.toMatchObject({
      code: 'account_frozen',
    });
  });

  it('cannot amend an order', async () => {
    const { user, order } = await freezeTraderWithOrder();

    const amend = sendCommand(
      user,
      createAmendCommand(order, { price: '94000000' }),
    );

    await expect(amend).rejects.toMatchObject({ code: 'account_frozen' });
  });

  it('can cancel an order', async () => {
    const { user, order } = await freezeTraderWithOrder();

    const cancelled = await sendCommand(user, createCancelCommand(order));

    expect(cancelled.state).toBe('cancelled');
  });
});

describe('a halted market', () => {
  const haltMarket = () =>
    exchange.updateDocument('markets', 'btc_krw', { status: 'halted' });

  it('stores a new order as rejected', async () => {
    await haltMarket();

    await placeOrder(await createTrader());

    expect(await exchange.readDocuments('orders')).toMatchObject([
      { state: 'rejected', rejectReason: 'market_halted' },
    ]);
  });

  it('lets an order be cancelled', async () => {
    const user = await createTrader();
    const order = await placeOrder(user);
    await haltMarket();

    const cancelled = await sendCommand(user, createCancelCommand(order));

    expect(cancelled.state).toBe('cancelled');
  });
});
