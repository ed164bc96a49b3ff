import type { Fill } from '../types';
import { addFillToTradingDay } from './tradingDay';

const KST_MIDNIGHT = Date.parse('2027-01-09T00:00:00+09:00');

const SELL_FILL: Fill = {
  id: 'fill1',
  orderId: 'order1',
  userId: 'user1',
  marketId: 'btc_krw',
  side: 'sell',
  price: '95000000',
  qty: '0.01',
  liquidity: 'maker',
  fee: '1425',
  rebate: '190',
  settledKrw: '948575',
  realisedPnlKrw: '48575',
  sequence: 1,
  ts: KST_MIDNIGHT - 1,
};

const NEXT_DAY_FILL = { ...SELL_FILL, ts: KST_MIDNIGHT };

it('sums the fills of one KST day', () => {
  const day = addFillToTradingDay(undefined, SELL_FILL);

  expect(addFillToTradingDay(day, SELL_FILL)).toMatchObject({
    id: 'user1_2027-01-08',
    makerValueKrw: '1900000',
    takerValueKrw: '0',
    feeKrw: '2850',
    rebateKrw: '380',
    realisedPnlKrw: { BTC: '97150' },
  });
});

it('starts a new day at midnight KST', () => {
  const day = addFillToTradingDay(undefined, SELL_FILL);

  expect(addFillToTradingDay(day, NEXT_DAY_FILL)).toMatchObject({
    date: '2027-01-09',
    feeKrw: '1425',
    realisedPnlKrw: { BTC: '48575' },
  });
});

it('carries the cumulative realised P/L into a new day', () => {
  const day = addFillToTradingDay(undefined, SELL_FILL);

  expect(
    addFillToTradingDay(day, NEXT_DAY_FILL).cumulativeRealisedPnlKrw,
  ).toEqual({ BTC: '97150' });
});

it('adds a fill from a lagging clock to the latest day', () => {
  const day = addFillToTradingDay(undefined, NEXT_DAY_FILL);

  expect(addFillToTradingDay(day, SELL_FILL)).toMatchObject({
    date: '2027-01-09',
    feeKrw: '2850',
  });
});
