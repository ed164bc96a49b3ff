import { joinCandlePages } from '../../../domain/marketData/candlePages';
import { CANDLE_INTERVALS } from '../../../domain/marketData/intervals';
import type { CandleInterval } from '../../../domain/marketData/types';
import { seedMarketHistory } from '../../../dev/marketData/seedMarketHistory';
import { sumAmounts } from '../../../domain/money/decimal';
import { advanceQuietMarkets } from '../../../functions/src/marketData/advanceQuietMarkets';
import { recordTrades, type TradeTuple } from '../../support/recordTrades';
import { setUpHostedExchange } from '../../support/setUpHostedExchange';
import { startHostedExchange } from '../../support/startHostedExchange';

const exchange = setUpHostedExchange(startHostedExchange);

async function recordTradesAt(time: string, ...trades: TradeTuple[]) {
  exchange.clock.setTime(Date.parse(time));
  await recordTrades(exchange, trades);
}

async function runScheduleAt(time: string) {
  exchange.clock.setTime(Date.parse(time));
  await advanceQuietMarkets(exchange.dependencies);
}

function readTicker() {
  return exchange.readDocument('tickers', 'btc_krw');
}

async function readCandles(interval: CandleInterval) {
  const pages = await exchange.readDocuments('candles', [
    'interval',
    '==',
    interval,
  ]);
  return joinCandlePages(pages, interval, (await readTicker())?.minuteCandle);
}

describe('a batch of trades', () => {
  it("creates the ticker of a market's first trades", async () => {
    await recordTradesAt(
      '2027-01-05T01:00Z',
      ['100', '0.1'],
      ['130', '0.2'],
      ['110', '0.3'],
    );

    expect(await readTicker()).toMatchObject({
      last: '110',
      change24h: '10',
      change24hPct: '10',
      high24h: '130',
      low24h: '100',
      volume24h: '0.6',
      turnover24h: '69',
    });
  });

  it('creates no ticker when it is empty', async () => {
    await recordTradesAt('2027-01-05T01:00Z');

    expect(await readTicker()).toBeUndefined();
  });

  it('writes no candle page within a minute', async () => {
    await recordTradesAt('2027-01-05T01:00:00Z', ['100', '1']);
    await recordTradesAt('2027-01-05T01:00:10Z', ['110', '1']);

    expect(await exchange.readDocuments('candles')).toEqual([]);
  });

  it('stores the finished minute in a page of each interval', async () => {
    await recordTradesAt('2027-01-05T01:00Z', ['100', '1']);
    await recordTradesAt('2027-01-05T01:01Z', ['110', '1']);

    const pages = await exchange.readDocuments('candles');

    expect(new Set(pages.map(page => page.interval))).toEqual(
      new Set(CANDLE_INTERVALS),
    );
  });

  it('leaves no candle for a minute without trades', async () => {
    await recordTradesAt('2027-01-05T01:00Z', ['100', '1']);
    await recordTradesAt('2027-01-05T01:01Z');
    await recordTradesAt('2027-01-05T01:02Z', ['110', '1']);

    expect(await readCandles('1m')).toMatchObject([
      { openTime: Date.parse('2027-01-05T01:00Z'), volume: '1' },
      { openTime: Date.parse('2027-01-05T01:02Z'), volume: '1' },
    ]);
  });

  it("joins the ticker's minute when the server clock is behind it", async () => {
    await recordTradesAt('2027-01-05T01:01:00Z', ['100', '1']);
    await recordTradesAt('2027-01-05T01:00:00Z', ['110', '1']);

    expect(await readCandles('1m')).toMatchObject([
      { openTime: Date.parse('2027-01-05T01:01Z'), close: '110', volume: '2' },
    ]);
  });

  it('expires the trades of 24 hours ago', async () => {
    await recordTradesAt('2027-01-05T01:30Z', ['200', '5']);
    await recordTradesAt('2027-01-05T01:31Z', ['120', '1']);
    await recordTradesAt('2027-01-06T01:30Z', ['100', '2']);

    expect(await readTicker()).toMatchObject({
      volume24h: '3',
      high24h: '120',
      change24hPct: '-50',
    });
  });

  it('measures the change from a last trade that is weeks old', async () => {
    await recordTradesAt('2027-01-05T01:00Z', ['100', '1']);
    await recordTradesAt('2027-02-20T07:10Z', ['125', '2']);

    expect(await readTicker()).toMatchObject({
      change24hPct: '25',
      volume24h: '2',
    });
  });
});

describe('advanceQuietMarkets', () => {
  it('keeps a trade that is 23 hours and 59 minutes old', async () => {
    await recordTradesAt('2027-01-05T01:30Z', ['100', '1'], ['110', '1']);

    await runScheduleAt('2027-01-06T01:29Z');

    expect(await readTicker()).toMatchObject({
      volume24h: '2',
      change24hPct: '10',
    });
  });

  it('empties the window 24 hours after the last trade', async () => {
    await recordTradesAt('2027-01-05T01:30Z', ['100', '1'], ['110', '1']);

    await runScheduleAt('2027-01-06T01:30Z');

    expect(await readTicker()).toEqual({
      id: 'btc_krw',
      last: '110',
      change24h: '0',
      change24hPct: '0',
      volume24h: '0',
      turnover24h: '0',
      sparkline: Array(25).fill('110'),
      ts: expect.any(Number),
    });
  });

  it('stores a finished minute once when two runs overlap', async () => {
    await recordTradesAt('2027-01-05T01:30Z', ['100', '1']);

    await Promise.all([
      runScheduleAt('2027-01-05T01:32Z'),
      runScheduleAt('2027-01-05T01:32Z'),
    ]);

    expect(await readCandles('1d')).toMatchObject([{ volume: '1' }]);
  });

  it('totals a window that spans many pages', async () => {
    exchange.clock.setTime(Date.parse('2027-01-05T01:30Z'));
    await seedMarketHistory(exchange.dependencies, ['btc_krw']);
    const windowMinutes = (await readCandles('1m')).filter(
      candle => candle.openTime > Date.parse('2027-01-04T08:17Z'),
    );

    await runScheduleAt('2027-01-05T08:17Z');

    expect((await readTicker())?.volume24h).toBe(
      sumAmounts(windowMinutes.map(candle => candle.volume)),
    );
  });
});
