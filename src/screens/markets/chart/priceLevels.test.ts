import { createPriceLevels } from './priceLevels';

const SELL_ORDER = {
  side: 'sell',
  orderType: 'limit',
  price: '110',
  qty: '1',
  filledQty: '0',
} as const;

it('sums the remaining quantities of orders at one price', () => {
  const orders = [SELL_ORDER, { ...SELL_ORDER, filledQty: '0.4' }];

  expect(createPriceLevels(orders, undefined)).toEqual([
    { kind: 'sell', price: '110', qty: '1.6' },
  ]);
});

it('shows a waiting stop-limit order at its stop price', () => {
  const order = {
    ...SELL_ORDER,
    orderType: 'stop_limit',
    stopPrice: '90',
  } as const;

  expect(createPriceLevels([order], undefined)).toMatchObject([
    { kind: 'stop', price: '90' },
  ]);
});

it('shows a triggered stop-limit order at its limit price', () => {
  const order = {
    ...SELL_ORDER,
    orderType: 'stop_limit',
    stopPrice: '90',
    triggeredAt: 1,
  } as const;

  expect(createPriceLevels([order], undefined)).toMatchObject([
    { kind: 'sell', price: '110' },
  ]);
});

it('shows both prices of an OCO order', () => {
  const order = { ...SELL_ORDER, orderType: 'oco', stopPrice: '90' } as const;

  expect(createPriceLevels([order], undefined)).toMatchObject([
    { kind: 'sell', price: '110' },
    { kind: 'stop', price: '90' },
  ]);
});
