import Papa from 'papaparse';
import {
  appendMinuteCandle,
  joinCandlePages,
} from '../../domain/marketData/candlePages';
import type {
  Candle,
  CandleInterval,
  CandlePage,
} from '../../domain/marketData/types';
import { listVectorFiles, readVectorFile } from './vectorFiles';

type CandleRow = Record<Exclude<keyof Candle, 'turnover'>, string>;

function readCandleFile(fileName: string): Candle[] {
  const { data: rows } = Papa.parse<CandleRow>(readVectorFile(fileName), {
    header: true,
    skipEmptyLines: true,
  });
  return rows.map(row => ({
    ...row,
    openTime: Date.parse(row.openTime),
    turnover: '0',
  }));
}

/** Stores the minutes one at a time, as the server does, and reads them back. */
function storeMinutes(minutes: Candle[], interval: CandleInterval): Candle[] {
  const pagesById = new Map<string, CandlePage>();
  let newestPage: CandlePage | undefined;
  for (const minute of minutes) {
    newestPage = appendMinuteCandle(
      { marketId: 'btc_krw', interval },
      newestPage,
      minute,
    );
    pagesById.set(newestPage.id, newestPage);
  }
  return joinCandlePages([...pagesById.values()], interval);
}

function selectPrices({ openTime, open, high, low, close }: Candle) {
  return { openTime, open, high, low, close };
}

describe.each(listVectorFiles('minuteCandles'))('%s', fileName => {
  it('stores every minute once, and no candle for a missing minute', () => {
    const minutes = readCandleFile(fileName);

    expect(storeMinutes(minutes, '1m')).toEqual(minutes);
  });
});

describe.each(listVectorFiles('dayCandles'))('%s', fileName => {
  it("aggregates the minutes to their days' open, high, low and close", () => {
    const minutes = readCandleFile(fileName.replace('-1d.csv', '-1m.csv'));
    const minuteTimes = new Set(minutes.map(minute => minute.openTime));
    const expectedDays = readCandleFile(fileName).filter(day =>
      minuteTimes.has(day.openTime),
    );

    const days = storeMinutes(minutes, '1d');

    expect(days.map(selectPrices)).toEqual(expectedDays.map(selectPrices));
  });
});
