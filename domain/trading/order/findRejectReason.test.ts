import { createAmendCommand } from '../../../tests/support/orderCommands';
import { InMemoryExchange } from '../../../tests/support/trading/InMemoryExchange';
import { createCancelCommand } from '../commands';
import type { OrderTerms, RejectReason } from '../types';

const OCO = {
  orderType: 'oco',
  side: 'sell',
  price: '99000000',
  stopPrice: '90000000',
  stopLimitPrice: '89000000',
} as const;

let exchange: InMemoryExchange;

beforeEach(() => {
  exchange = new InMemoryExchange();
});

it.each<[RejectReason, Partial<OrderTerms>]>([
  ['price_off_tick', { price: '95000500' }],
  ['price_off_tick', { orderType: 'stop_limit', stopPrice: '96000500' }],
  ['price_off_tick', { ...OCO, stopLimitPrice: '89000500' }],
  ['qty_too_precise', { qty: '0.010000001' }],
  ['order_below_minimum', { qty: '0.00005263' }],
  ['order_below_minimum', { orderType: 'market', total: '4999' }],
  ['order_below_minimum', { ...OCO, qty: '0.000055' }],
  ['order_above_maximum', { price: '100000000', qty: '10.00000001' }],
  ['insufficient_funds', { qty: '2' }],
  ['insufficient_funds', { side: 'sell', qty: '1.00000001' }],
  ['stop_already_crossed', { orderType: 'stop_limit', stopPrice: '95000000' }],
  ['stop_already_crossed', { ...OCO, stopPrice: '96000000' }],
  ['oco_prices_inverted', { ...OCO, price: '90000000' }],
])('rejects with %s: %j', (rejectReason, terms) => {
  const order = exchange.createTrader().placeOrder(terms);

  expect(order).toMatchObject({ state: 'rejected', rejectReason });
});

it.each<[string, Partial<OrderTerms>]>([
  ['the minimum', { price: '100000000', qty: '0.00005' }],
  ['the maximum', { price: '100000000', qty: '10' }],
])('accepts an order of exactly %s', (_, terms) => {
  const order = exchange.createTrader({ KRW: '2000000000' }).placeOrder(terms);

  expect(order.state).toBe('open');
});

it.each([
  ['950665', 'open'],
  ['950664', 'rejected'],
])('with %s KRW, a buy that locks 950,665 is %s', (KRW, expectedState) => {
  expect(exchange.createTrader({ KRW }).placeOrder().state).toBe(expectedState);
});

it.each<[RejectReason, Partial<OrderTerms>]>([
  ['price_off_tick', { price: '500', qty: '0.000000001' }],
  ['qty_too_precise', { qty: '0.000000001' }],
  ['order_below_minimum', { qty: '0.00000001' }],
])('gives %s as the first of several reasons', (rejectReason, terms) => {
  const order = exchange.createTrader({ KRW: '0' }).placeOrder(terms);

  expect(order.rejectReason).toBe(rejectReason);
});

it('gives a halt before any other reason', () => {
  exchange.market.status = 'halted';

  const order = exchange.createTrader().placeOrder({ price: '500' });

  expect(order.rejectReason).toBe('market_halted');
});

it('leaves the balance unchanged by a rejected order', () => {
  const buyer = exchange.createTrader();
  const balanceBefore = buyer.getBalance('KRW');

  buyer.placeOrder({ price: '95000500' });

  expect(buyer.getBalance('KRW')).toEqual(balanceBefore);
});

describe('with 200 open orders', () => {
  function reachOpenOrderLimit() {
    const trader = exchange.createTrader({ KRW: '1000000000' });
    const order = trader.placeOrder();
    for (let count = 1; count < 200; count++) {
      trader.placeOrder();
    }
    return { trader, order };
  }

  it('rejects one more', () => {
    const { trader } = reachOpenOrderLimit();

    expect(trader.placeOrder().rejectReason).toBe('open_order_limit');
  });

  it('accepts one more after a cancel', () => {
    const { trader, order } = reachOpenOrderLimit();

    trader.sendCommand(createCancelCommand(order));

    expect(trader.placeOrder().state).toBe('open');
  });

  it('accepts an amend', () => {
    const { trader, order } = reachOpenOrderLimit();

    const replacement = trader.sendCommand(
      createAmendCommand(order, { price: '94000000' }),
    );

    expect(replacement.state).toBe('open');
  });

  it('accepts an order that cannot rest', () => {
    const { trader } = reachOpenOrderLimit();

    expect(
      trader.placeOrder({ orderType: 'ioc' }).rejectReason,
    ).toBeUndefined();
  });
});
