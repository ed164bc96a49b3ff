import { placeOrder } from '../../support/orderCommands';
import {
  createTrader,
  expectNoViolations,
  placeOrdersOfNewTrader,
  setUpExchange,
} from './tradingFixtures';

setUpExchange();

it('rejects open order 201 of a market, and accepts one in another', async () => {
  const orders = await placeOrdersOfNewTrader([
    { marketId: 'eth_krw' },
    ...Array(201).fill({}),
  ]);

  expect(orders.filter(order => order.isOpen)).toHaveLength(201);
  expect(orders.at(-1)?.rejectReason).toBe('open_order_limit');
});

it('cancels the rest of an incoming order after 200 fills', async () => {
  await placeOrdersOfNewTrader(Array(200).fill({ side: 'sell' }));
  await placeOrdersOfNewTrader([{ side: 'sell' }]);

  const order = await placeOrder(await createTrader(), { qty: '3' });

  expect(order).toMatchObject({
    state: 'cancelled',
    cancelReason: 'fill_limit',
    filledQty: '2',
  });
  await expectNoViolations();
});
