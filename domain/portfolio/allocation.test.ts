import { calculateAllocation } from './allocation';

const lastPrices = { BTC: '600', ETH: '100' };
const holdings = [
  { symbol: 'KRW', available: '300', locked: '0' },
  { symbol: 'BTC', available: '1', locked: '0' },
  { symbol: 'ETH', available: '1', locked: '0' },
  { symbol: 'ZIL', available: '1', locked: '0' },
];

it('gives each priced holding its share, largest first', () => {
  expect(calculateAllocation(holdings, lastPrices, 3)).toEqual([
    { symbol: 'BTC', valueKrw: '600', sharePct: '60' },
    { symbol: 'KRW', valueKrw: '300', sharePct: '30' },
    { symbol: 'ETH', valueKrw: '100', sharePct: '10' },
  ]);
});

it('combines the smallest holdings in the last slice', () => {
  expect(calculateAllocation(holdings, lastPrices, 2).at(-1)).toEqual({
    valueKrw: '400',
    sharePct: '40',
  });
});
