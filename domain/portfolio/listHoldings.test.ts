import { listHoldings } from './listHoldings';

it('lists won, then the coins that cost the most', () => {
  const holdings = listHoldings([
    { symbol: 'ETH', available: '0.1', locked: '0', avgCostKrw: '4000000' },
    { symbol: 'KRW', available: '1', locked: '0' },
    { symbol: 'XRP', available: '0', locked: '200', avgCostKrw: '3250' },
  ]);

  expect(holdings.map(holding => holding.symbol)).toEqual([
    'KRW',
    'XRP',
    'ETH',
  ]);
});

it('leaves out an empty balance', () => {
  expect(
    listHoldings([{ symbol: 'BTC', available: '0', locked: '0' }]),
  ).toEqual([]);
});
