import { INTERVAL_DURATIONS_MS } from '../../../../../domain/marketData/intervals';
import type { CandleInterval } from '../../../../../domain/marketData/types';
import {
  DAY_MS,
  MINUTE_MS,
  type EpochMs,
} from '../../../../../domain/time/duration';
import type { PlotCandle } from './plotCandles';

interface Period {
  unit: 'year' | 'month' | 'day' | 'minute';
  /** Approximate: it only ranks periods. */
  minuteCount: number;
}

export interface TimeTick {
  index: number;
  date: Date;
  /** The longest period that starts with this candle. */
  period: Period;
}

const MINUTES_PER_DAY = DAY_MS / MINUTE_MS;

/** The periods within a day that get a label, longest first. */
const CLOCK_PERIODS_MINUTES = [720, 360, 180, 60, 30, 15, 5, 1];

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

function getMinuteOfDay(date: Date): number {
  return date.getHours() * 60 + date.getMinutes();
}

/** Returns the longest period that starts after `previousDate`, by `date`. */
function findStartedPeriod(previousDate: Date, date: Date): Period {
  if (date.getFullYear() !== previousDate.getFullYear()) {
    return { unit: 'year', minuteCount: 365 * MINUTES_PER_DAY };
  }
  if (date.getMonth() !== previousDate.getMonth()) {
    const dayCount = date.getMonth() % 3 === 0 ? 90 : 30;
    return { unit: 'month', minuteCount: dayCount * MINUTES_PER_DAY };
  }
  if (date.getDate() !== previousDate.getDate()) {
    return { unit: 'day', minuteCount: MINUTES_PER_DAY };
  }
  const minute = getMinuteOfDay(date);
  const elapsedMinutes = minute - getMinuteOfDay(previousDate);
  const minuteCount =
    CLOCK_PERIODS_MINUTES.find(count => minute % count < elapsedMinutes) ?? 0;
  return { unit: 'minute', minuteCount };
}

/** Returns a tick for each candle; those that start a longer period first. */
export function rankTimeTicks(
  candles: readonly Pick<PlotCandle, 'openTime'>[],
  interval: CandleInterval,
): TimeTick[] {
  const firstPeriod: Period = {
    unit: isIntraday(interval) ? 'minute' : 'day',
    minuteCount: 0,
  };
  return candles
    .map(candle => toDisplayDate(candle.openTime, interval))
    .map((date, index, dates) => {
      const previousDate = dates[index - 1];
      const period = previousDate
        ? findStartedPeriod(previousDate, date)
        : firstPeriod;
      return { index, date, period };
    })
    .sort(
      (a, b) =>
        b.period.minuteCount - a.period.minuteCount || a.index - b.index,
    );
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
