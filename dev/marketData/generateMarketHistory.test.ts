import { aggregateCandles } from '../../domain/marketData/candles';
import { CANDLE_INTERVALS } from '../../domain/marketData/intervals';
import { createTicker } from '../../domain/marketData/ticker';
import { generateMarketHistory } from './generateMarketHistory';
import { requireInitialMarket } from './requireInitialMarket';

const NOW = Date.parse('2027-01-06T03:27:40Z');
const MARKET = requireInitialMarket('zil_krw');

const history = generateMarketHistory(MARKET, NOW);

it.each(CANDLE_INTERVALS)(
  'ends the %s series at the sample price',
  interval => {
    expect(history[interval].at(-1)?.close).toBe('5.52');
  },
);

it.each(CANDLE_INTERVALS)(
  'fills more than two pages of %s candles',
  interval => {
    expect(history[interval].length).toBeGreaterThan(300);
  },
);

it.each([
  ['1m', '15m'],
  ['15m', '1h'],
  ['1h', '1d'],
  ['1d', '1w'],
] as const)(
  'has %s candles that aggregate to its %s candles',
  (shorter, longer) => {
    const expectedCandles = aggregateCandles(history[shorter], longer);

    expect(history[longer].slice(-expectedCandles.length)).toEqual(
      expectedCandles,
    );
  },
);

it("has the profile's 24-hour change", () => {
  const ticker = createTicker(
    { id: MARKET.id, last: '5.52' },
    { minuteCandles: history['1m'], hourCandles: history['1h'] },
    NOW,
  );

  expect(ticker.change24hPct).toBe('7.6');
});

it('is the same on every run', () => {
  expect(generateMarketHistory(MARKET, NOW)).toEqual(history);
});
