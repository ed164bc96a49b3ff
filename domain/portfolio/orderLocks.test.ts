import { listOrderLocks } from './orderLocks';

const openOrders = [
  { id: 'a', marketId: 'btc_krw', side: 'buy', lockedAmount: '950665' },
  { id: 'b', marketId: 'eth_krw', side: 'buy', lockedAmount: '5004' },
  { id: 'c', marketId: 'btc_krw', side: 'buy', lockedAmount: '10007' },
  { id: 'd', marketId: 'btc_krw', side: 'sell', lockedAmount: '0.01' },
  { id: 'e', marketId: 'eth_krw', side: 'sell', lockedAmount: '2' },
] as const;

it('totals the won that buy orders lock in each market', () => {
  expect(listOrderLocks('KRW', openOrders)).toMatchObject([
    { marketId: 'btc_krw', orderIds: ['a', 'c'], amount: '960672' },
    { marketId: 'eth_krw', orderIds: ['b'], amount: '5004' },
  ]);
});

it('attributes a coin’s lock to the sell orders of its own market', () => {
  expect(listOrderLocks('BTC', openOrders)).toEqual([
    { marketId: 'btc_krw', side: 'sell', orderIds: ['d'], amount: '0.01' },
  ]);
});
