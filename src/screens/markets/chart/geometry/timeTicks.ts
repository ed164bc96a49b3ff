import { INTERVAL_DURATIONS_MS } from '../../../../../domain/marketData/intervals';
import type { CandleInterval } from '../../../../../domain/marketData/types';
import { DAY_MS, type EpochMs } from '../../../../../domain/time/duration';
import type { PlotCandle } from './plotCandles';

export type TimeUnit = 'year' | 'month' | 'day' | 'minute';

export interface TimeTick {
  index: number;
  date: Date;
  unit: TimeUnit;
}

/** From the longest period to the shortest. A period ends when its key changes. */
const PERIODS: { unit: TimeUnit; getKey: (date: Date) => number }[] = [
  { unit: 'year', getKey: date => date.getFullYear() },
  { unit: 'month', getKey: date => Math.floor(date.getMonth() / 3) },
  { unit: 'month', getKey: date => date.getMonth() },
  { unit: 'day', getKey: date => date.getDate() },
  ...[720, 360, 180, 60, 30, 15, 5, 1].map(minuteCount => ({
    unit: 'minute' as const,
    getKey: (date: Date) =>
      Math.floor((date.getHours() * 60 + date.getMinutes()) / minuteCount),
  })),
];

/**
 * Returns a date whose local fields label the candle. A daily or weekly candle
 * opens at 00:00 UTC, and keeps that calendar date in every time zone.
 */
export function toDisplayDate(
  openTime: EpochMs,
  interval: CandleInterval,
): Date {
  const date = new Date(openTime);
  return isIntraday(interval)
    ? date
    : new Date(date.getUTCFullYear(), date.getUTCMonth(), date.getUTCDate());
}

export function isIntraday(interval: CandleInterval): boolean {
  return INTERVAL_DURATIONS_MS[interval] < DAY_MS;
}

/** Returns a tick for each candle; those that start a longer period first. */
export function rankTimeTicks(
  candles: readonly Pick<PlotCandle, 'openTime'>[],
  interval: CandleInterval,
): TimeTick[] {
  const dates = candles.map(candle => toDisplayDate(candle.openTime, interval));
  const candleUnit = isIntraday(interval) ? 'minute' : 'day';
  return dates
    .map((date, index) => {
      const previousDate = dates[index - 1] ?? date;
      const period = PERIODS.find(
        ({ getKey }) => getKey(date) !== getKey(previousDate),
      );
      const rank = period ? PERIODS.indexOf(period) : PERIODS.length;
      return { index, date, unit: period?.unit ?? candleUnit, rank };
    })
    .sort((a, b) => a.rank - b.rank || a.index - b.index);
}

/**
 * Keeps each tick that is at least `minIndexGap` candles from every tick kept
 * before it. The whole series decides, so labels stay put during a pan.
 */
export function selectTimeTicks(
  rankedTicks: readonly TimeTick[],
  minIndexGap: number,
): TimeTick[] {
  const isOccupied = new Array<boolean>(rankedTicks.length).fill(false);
  const ticks: TimeTick[] = [];
  for (const tick of rankedTicks) {
    if (!isOccupied[tick.index]) {
      ticks.push(tick);
      isOccupied.fill(
        true,
        Math.max(0, tick.index - minIndexGap + 1),
        tick.index + minIndexGap,
      );
    }
  }
  return ticks;
}
