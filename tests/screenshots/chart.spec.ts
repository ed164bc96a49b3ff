import { seedMarketHistory } from '../../dev/marketData/seedMarketHistory';
import { storeMarketHistory } from '../../dev/marketData/storeMarketHistory';
import {
  aggregateCandles,
  createMinuteCandle,
} from '../../domain/marketData/candles';
import { MINUTE_MS } from '../../domain/time/duration';
import { dragCrosshair, dragTouch } from '../support/browser/chartTouch';
import { placeOrder } from '../support/orderCommands';
import { recordTrades } from '../support/recordTrades';
import type { TestExchange } from '../support/TestExchange';
import { test } from './fixtures';

/** Stores one trade for each price, oldest first and `gapMinutes` apart. */
function storeTrades(
  exchange: TestExchange,
  marketId: string,
  prices: string[],
  gapMinutes: number,
) {
  const now = Date.now();
  const minutes = prices.map((price, index) =>
    createMinuteCandle(
      [{ price, qty: String(100 * (1 + (index % 7))) }],
      now - (prices.length - index) * gapMinutes * MINUTE_MS,
    ),
  );
  const history = {
    '1m': minutes,
    '15m': aggregateCandles(minutes, '15m'),
    '1h': aggregateCandles(minutes, '1h'),
    '1d': aggregateCandles(minutes, '1d'),
    '1w': aggregateCandles(minutes, '1w'),
  };
  return storeMarketHistory(exchange.dependencies, marketId, history, now);
}

/** Whole numbers that swing around `centre`, and end at it. */
function createWave(count: number, centre: number): number[] {
  return Array.from({ length: count }, (_, index) =>
    Math.round(centre + 4 * Math.sin(index / 17) + 2 * Math.sin(index * 0.9)),
  ).reverse();
}

test('chart types, indicators and gestures', async ({
  app,
  exchange,
  page,
  t,
  captureScreen,
}) => {
  await seedMarketHistory(exchange.dependencies, ['btc_krw']);
  const user = await exchange.createUser({
    balances: { KRW: '10000000', BTC: '0.1' },
    averageCosts: { BTC: '91234000' },
  });
  await app.open(user);
  await app.navigate('MarketDetail', { marketId: 'btc_krw' });
  await captureScreen('chart-default', 'RSI(14)');

  await placeOrder(user, { side: 'buy', price: '94500000' });
  await placeOrder(user, { side: 'sell', price: '98000000', qty: '0.05' });
  await captureScreen('chart-levels', /98,000,000/);

  await dragCrosshair(page, { from: [170, 110], to: [200, 90] });
  await captureScreen('chart-crosshair', t('chart.prices.open'));

  await app.pressControl(t('chart.intervals.1h'), 'tab');
  await app.pressControl(t('chart.showType.line'));
  await captureScreen('chart-line', 'RSI(14)');

  await app.pressControl(t('chart.showType.candles'));
  await app.pressControl(t('chart.intervals.1d'), 'tab');
  for (const id of ['ema', 'bollinger', 'macd'] as const) {
    await app.pressControl(t(`chart.indicators.${id}`));
  }
  await dragTouch(page, [{ from: [60, 120], to: [260, 120] }]);
  await captureScreen(
    'chart-indicators',
    page.getByLabel(t('chart.returnToLive')),
  );
});

test('chart states', async ({ app, exchange, page, t, captureScreen }) => {
  await exchange.updateDocument('markets', 'zil_krw', { tickSize: '0.00001' });
  await storeTrades(
    exchange,
    'zil_krw',
    createWave(300, 48).map(digits => `0.000${digits}`),
    4,
  );
  await storeTrades(exchange, 'xlm_krw', createWave(120, 412).map(String), 173);
  await storeTrades(exchange, 'usdt_krw', Array(90).fill('1420'), 15);
  await recordTrades(
    exchange,
    [
      ['138000', '2'],
      ['138900', '1'],
      ['137600', '3'],
      ['138500', '1'],
    ],
    'ltc_krw',
  );
  await app.open();

  for (const [name, marketId, expectedText] of [
    ['empty', 'btc_krw', t('chart.emptyTitle')],
    ['one-candle', 'ltc_krw', /138,900 ↓/],
    ['flat', 'usdt_krw', /1,420\.0/],
    ['gaps', 'xlm_krw', /00 XLM/],
    ['small-price', 'zil_krw', /00 ZIL/],
  ] as const) {
    await app.navigate('MarketDetail', { marketId });
    await captureScreen(`chart-${name}`, expectedText);
  }

  await app.setNetworkMode('cut');
  await app.pressControl(t('chart.intervals.1h'), 'tab');
  await captureScreen('chart-loading', page.getByRole('progressbar'));

  await app.setOnline(false);
  await captureScreen('chart-error', t('common.retry'));

  await app.pressControl(t('chart.intervals.15m'), 'tab');
  await captureScreen('chart-stale', t('chart.stale'));
});
