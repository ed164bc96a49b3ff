import { createAmendCommand } from '../../../tests/support/orderCommands';
import {
  InMemoryExchange,
  type InMemoryTrader,
} from '../../../tests/support/trading/InMemoryExchange';
import type { Order } from '../types';

let exchange: InMemoryExchange;
let buyer: InMemoryTrader;

beforeEach(() => {
  exchange = new InMemoryExchange();
  buyer = exchange.createTrader({ KRW: '1000000' });
});

function amendOrder(order: Order, price: string, qty?: string) {
  return buyer.sendCommand(createAmendCommand(order, { price, qty }));
}

it('cancels the original and opens a replacement', () => {
  const original = buyer.placeOrder();

  const replacement = amendOrder(original, '94000000', '0.005');

  expect(exchange.getOrder(original)).toMatchObject({
    state: 'cancelled',
    cancelReason: 'amended',
  });
  expect(replacement).toMatchObject({
    state: 'open',
    price: '94000000',
    qty: '0.005',
    replacesOrderId: original.id,
  });
});

it("funds the replacement from the original's lock", () => {
  amendOrder(buyer.placeOrder(), '99000000');

  expect(buyer.getBalance('KRW').locked).toBe('990693');
});

it('keeps the unfilled quantity when qty is omitted', () => {
  const original = buyer.placeOrder();
  exchange.createTrader().placeOrder({ side: 'sell', qty: '0.004' });

  expect(amendOrder(original, '94000000').qty).toBe('0.006');
});

it('puts the replacement behind the orders at its price', () => {
  const original = buyer.placeOrder();
  const later = exchange.createTrader().placeOrder();
  amendOrder(original, '95000000', '0.009');

  exchange.createTrader().placeOrder({ side: 'sell' });

  expect(exchange.getOrder(later).state).toBe('filled');
});

it.each([
  ['price_off_tick', '94000500', '0.01'],
  ['insufficient_funds', '95000000', '0.02'],
  ['post_only_would_fill', '96000000', '0.01'],
])('leaves the original standing after %s', (rejectReason, price, qty) => {
  exchange.createTrader().placeOrder({ side: 'sell', price: '96000000' });
  const original = buyer.placeOrder({ orderType: 'post_only' });

  const replacement = amendOrder(original, price, qty);

  expect(replacement.rejectReason).toBe(rejectReason);
  expect(exchange.getOrder(original)).toEqual(original);
  expect(buyer.getBalance('KRW').locked).toBe('950665');
});

it('keeps the stop of an order that has not triggered', () => {
  const original = buyer.placeOrder({
    orderType: 'stop_limit',
    stopPrice: '96000000',
  });

  expect(amendOrder(original, '97000000')).toMatchObject({
    orderType: 'stop_limit',
    stopPrice: '96000000',
  });
});

it('replaces a triggered stop order with a limit order', () => {
  const original = buyer.placeOrder({
    orderType: 'stop_limit',
    stopPrice: '96000000',
  });
  exchange.tradeAt('96000000');

  expect(amendOrder(original, '97000000')).toMatchObject({
    orderType: 'limit',
    state: 'open',
  });
});

it('refuses an order that has finished', () => {
  const original = buyer.placeOrder();
  exchange.createTrader().placeOrder({ side: 'sell' });

  expect(() => amendOrder(original, '94000000')).toThrow('code=order_not_open');
});

it("refuses another user's order", () => {
  const original = exchange.createTrader().placeOrder();

  expect(() => amendOrder(original, '94000000')).toThrow('code=not_found');
});
