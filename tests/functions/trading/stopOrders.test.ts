import { waitUntil } from '../../../dev/environment/waitUntil';
import { commitBatch } from '../../../functions/src/trading/commitBatch';
import { resumeStopOrders } from '../../../functions/src/trading/resumeStopOrders';
import { toUserCommand } from '../../../functions/src/trading/toUserCommand';
import { createPlaceCommand, placeOrder } from '../../support/orderCommands';
import {
  createTrader,
  exchange,
  placeOrdersOfNewTrader,
  setUpExchange,
} from './tradingFixtures';

const STOP_LOSS = {
  orderType: 'stop_limit',
  side: 'sell',
  stopPrice: '95000000',
  price: '94000000',
} as const;

setUpExchange();

async function readAskQty() {
  const book = await exchange.readDocument('orderbook', 'btc_krw');
  return book?.asks[0]?.qty;
}

it('triggers a stop that an earlier server instance accepted', async () => {
  await placeOrdersOfNewTrader([STOP_LOSS, { side: 'sell' }]);

  await placeOrder(await createTrader());

  expect(await readAskQty()).toBe('0.01');
});

describe('a trade that triggers more stops than one transaction takes', () => {
  let oldestOrderId: string;

  beforeEach(async () => {
    // The oldest stop is the furthest from the price, so it is read last.
    oldestOrderId = (await placeOrder(await createTrader(), STOP_LOSS)).id;
    const stops = Array(130).fill({ ...STOP_LOSS, stopPrice: '96000000' });
    await placeOrdersOfNewTrader(stops);
    await placeOrdersOfNewTrader([...stops, { side: 'sell' }]);
  });

  /** Commits the trade's transaction and no other, as a crash would. */
  async function tradeAndCrash() {
    const user = { id: (await createTrader()).userId, feePlanId: 'low_fee' };
    await commitBatch(exchange.dependencies, 'btc_krw', [
      toUserCommand(user, createPlaceCommand()),
    ]);
  }

  it('activates all of them with no further command', async () => {
    await placeOrder(await createTrader());

    await waitUntil('no trigger is pending', async () => {
      const state = await exchange.readDocument('matchingStates', 'btc_krw');
      return !state?.triggerRange;
    });

    expect(await readAskQty()).toBe('2.61');
  });

  it('activates them after a crash, oldest first, before the next command', async () => {
    await tradeAndCrash();

    await placeOrder(await createTrader());

    expect((await exchange.readDocument('orders', oldestOrderId))?.state).toBe(
      'filled',
    );
  });

  it('activates them after a crash from the schedule', async () => {
    await tradeAndCrash();

    await resumeStopOrders(exchange.dependencies);

    expect(await readAskQty()).toBe('2.61');
  });

  it('activates none while the market is halted', async () => {
    await tradeAndCrash();
    await exchange.updateDocument('markets', 'btc_krw', { status: 'halted' });

    await resumeStopOrders(exchange.dependencies);

    expect(await readAskQty()).toBeUndefined();
  });
});
