import { commitUserCommands } from '../../../dev/trading/commitUserCommands';
import {
  createAmendCommand,
  createCancelCommand,
  createPlaceCommand,
  placeOrder,
  sendCommand,
} from '../../support/orderCommands';
import {
  createTrader,
  exchange,
  expectNoViolations,
  setUpExchange,
} from './tradingFixtures';

setUpExchange();

/** Can afford one default order, and not two. */
const createBuyer = () => createTrader({ balances: { KRW: '1000000' } });

it('accepts one of two devices that spend one balance in two markets', async () => {
  const buyer = await createBuyer();
  const secondDevice = await exchange.openSession(buyer);

  const orders = await Promise.all([
    placeOrder(buyer),
    placeOrder(secondDevice, { marketId: 'eth_krw' }),
  ]);

  expect(orders.map(order => order.state).sort()).toEqual(['open', 'rejected']);
  await expectNoViolations();
});

it('accepts one of two orders that spend one balance through two queues', async () => {
  const { userId } = await createBuyer();

  // Each call has a queue of its own, as each server instance does.
  const orders = await Promise.all(
    ['btc_krw', 'eth_krw'].map(marketId =>
      commitUserCommands(exchange.dependencies, userId, [
        createPlaceCommand({ marketId }),
      ]),
    ),
  );

  expect(
    orders
      .flat()
      .map(order => order.state)
      .sort(),
  ).toEqual(['open', 'rejected']);
  await expectNoViolations();
});

it('answers a cancel that races a fill with the one final state', async () => {
  const [buyer, seller] = [await createBuyer(), await createTrader()];
  const bid = await placeOrder(buyer);

  const [finalBid, ask] = await Promise.all([
    sendCommand(buyer, createCancelCommand(bid)),
    placeOrder(seller, { side: 'sell' }),
  ]);

  expect([
    ['cancelled', 'open'],
    ['filled', 'filled'],
  ]).toContainEqual([finalBid.state, ask.state]);
  await expectNoViolations();
});

it('answers a cancel that comes after the fill with the filled order', async () => {
  const buyer = await createBuyer();
  const bid = await placeOrder(buyer);
  await placeOrder(await createTrader(), { side: 'sell' });

  expect((await sendCommand(buyer, createCancelCommand(bid))).state).toBe(
    'filled',
  );
});

it('creates one order for a double tap', async () => {
  const buyer = await createTrader();
  const command = createPlaceCommand();

  const [first, second] = await Promise.all([
    sendCommand(buyer, command),
    sendCommand(buyer, command),
  ]);

  expect(second).toEqual(first);
  expect((await exchange.readBalance(buyer, 'KRW')).locked).toBe('950665');
});

it('fills once when a filled order is retried after a lost response', async () => {
  await placeOrder(await createTrader(), { side: 'sell', qty: '1' });
  const buyer = await createTrader();
  const command = createPlaceCommand();
  const lostResponse = await sendCommand(buyer, command);

  expect(await sendCommand(buyer, command)).toEqual(lostResponse);
  expect((await exchange.readBalance(buyer, 'BTC')).available).toBe('10.01');
});

it('answers a retried amend with its first replacement', async () => {
  const buyer = await createBuyer();
  const command = createAmendCommand(await placeOrder(buyer), {
    price: '94000000',
  });
  const lostResponse = await sendCommand(buyer, command);

  expect(await sendCommand(buyer, command)).toEqual(lostResponse);
});

it('releases the lock once when a cancel is retried', async () => {
  const buyer = await createBuyer();
  const command = createCancelCommand(await placeOrder(buyer));

  await Promise.all([sendCommand(buyer, command), sendCommand(buyer, command)]);

  expect(await exchange.readBalance(buyer, 'KRW')).toMatchObject({
    available: '1000000',
    locked: '0',
  });
});

it.each([{ qty: '0.02' }, { marketId: 'eth_krw' }])(
  'refuses a key that is reused with %j',
  async change => {
    const buyer = await createTrader();
    const command = createPlaceCommand();
    await sendCommand(buyer, command);

    await expect(
      sendCommand(buyer, { ...command, ...change }),
    ).rejects.toMatchObject({ code: 'idempotency_key_reused' });
  },
);

it('scopes a key to its user', async () => {
  const command = createPlaceCommand();

  await sendCommand(await createTrader(), command);
  await sendCommand(await createTrader(), command);

  expect(await exchange.readDocuments('orders')).toHaveLength(2);
});
