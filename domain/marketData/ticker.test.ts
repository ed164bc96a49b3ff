import fc from 'fast-check';
import { aggregateCandles, createMinuteCandle } from './candles';
import { addTradesToTicker, calculateChangePct, createTicker } from './ticker';

const NOW = Date.parse('2027-01-08T10:30:20Z');

type PastTrade = [ageMinutes: number, price: number];

/** Each trade has quantity 1. `trades` are oldest first. */
function createTickerAfter(trades: PastTrade[], now = NOW) {
  const candles = trades.map(([ageMinutes, price]) =>
    createMinuteCandle(
      [{ price: String(price), qty: '1' }],
      now - ageMinutes * 60_000,
    ),
  );
  return createTicker(
    { id: 'btc_krw', last: String(trades.at(-1)?.[1]) },
    {
      minuteCandles: aggregateCandles(candles, '1m'),
      hourCandles: aggregateCandles(candles, '1h'),
    },
    now,
  );
}

describe('createTicker', () => {
  it('measures the change from the last price before the window', () => {
    const ticker = createTickerAfter([
      [3000, 80],
      [1440, 100],
      [1439, 120],
      [5, 110],
    ]);

    expect(ticker).toMatchObject({ change24h: '10', change24hPct: '10' });
  });

  it("measures a younger market's change from its first trade", () => {
    expect(
      createTickerAfter([
        [60, 200],
        [5, 150],
      ]).change24hPct,
    ).toBe('-25');
  });

  it('has no high, low or change after 24 hours without a trade', () => {
    expect(
      createTickerAfter([
        [1500, 90],
        [1440, 100],
      ]),
    ).toMatchObject({
      last: '100',
      change24h: '0',
      volume24h: '0',
      high24h: undefined,
      low24h: undefined,
    });
  });

  it('carries a price through hours without trades in the sparkline', () => {
    const { sparkline } = createTickerAfter([
      [2000, 100],
      [100, 120],
      [5, 110],
    ]);

    expect(sparkline).toEqual([...Array(22).fill('100'), '120', '120', '110']);
  });

  it('totals exactly the trades of the last 1,440 minutes', () => {
    const tradesArbitrary = fc
      .array(
        fc.tuple(
          fc.integer({ min: 1320, max: 1500 }),
          fc.integer({ min: 1, max: 999 }),
        ),
        { minLength: 1 },
      )
      .map(trades => trades.sort(([ageA], [ageB]) => ageB - ageA));

    fc.assert(
      fc.property(tradesArbitrary, fc.nat(59), (trades, minuteOffset) => {
        const prices = trades
          .filter(([age]) => age < 1440)
          .map(([, price]) => price);

        const ticker = createTickerAfter(trades, NOW + minuteOffset * 60_000);

        expect(ticker).toMatchObject({
          volume24h: String(prices.length),
          turnover24h: String(prices.reduce((a, b) => a + b, 0)),
          high24h: prices.length > 0 ? String(Math.max(...prices)) : undefined,
          low24h: prices.length > 0 ? String(Math.min(...prices)) : undefined,
        });
      }),
      { seed: 24, numRuns: 300 },
    );
  });
});

describe('addTradesToTicker', () => {
  it('gives the figures that a recomputation from candles gives', () => {
    const earlierTrades: PastTrade[] = [
      [2000, 100],
      [100, 120],
    ];
    const tradeCandle = createMinuteCandle([{ price: '95', qty: '1' }], NOW);

    const ticker = addTradesToTicker(
      createTickerAfter(earlierTrades),
      tradeCandle,
    );

    expect(ticker).toMatchObject(
      createTickerAfter([...earlierTrades, [0, 95]]),
    );
  });
});

describe('calculateChangePct', () => {
  it('rounds a very small fall to an unsigned zero', () => {
    expect(calculateChangePct('95001000', '95000000')).toBe('0');
  });
});
