import { format } from 'date-fns/format';
import type { CandleInterval } from '../../../../../domain/marketData/types';
import { rankTimeTicks, selectTimeTicks } from './timeTicks';

function describeTicks(
  openTimes: number[],
  interval: CandleInterval,
  minIndexGap: number,
) {
  const candles = openTimes.map(openTime => ({ openTime }));
  return selectTimeTicks(rankTimeTicks(candles, interval), minIndexGap)
    .sort((a, b) => a.index - b.index)
    .map(
      ({ period, date }) =>
        `${period.unit} ${format(date, 'yyyy-MM-dd HH:mm')}`,
    );
}

function createOpenTimes(startTime: number, stepMs: number, count: number) {
  return Array.from(
    { length: count },
    (_, index) => startTime + index * stepMs,
  );
}

it('labels local midnight and then the roundest hours that fit', () => {
  const openTimes = createOpenTimes(
    new Date(2027, 0, 7, 23, 0).getTime(),
    900_000,
    32,
  );

  expect(describeTicks(openTimes, '15m', 9)).toEqual([
    'day 2027-01-08 00:00',
    'minute 2027-01-08 03:00',
    'minute 2027-01-08 06:00',
  ]);
});

it('labels the day of the first candle after a gap', () => {
  const openTimes = [
    new Date(2027, 0, 5, 14, 7).getTime(),
    new Date(2027, 0, 8, 9, 41).getTime(),
  ];

  expect(describeTicks(openTimes, '1m', 9)).toEqual(['day 2027-01-08 09:41']);
});

it('labels daily candles with the year and months of their UTC date', () => {
  const openTimes = createOpenTimes(
    Date.parse('2026-12-25T00:00Z'),
    86_400_000,
    45,
  );

  expect(describeTicks(openTimes, '1d', 20)).toEqual([
    'year 2027-01-01 00:00',
    'month 2027-02-01 00:00',
  ]);
});
