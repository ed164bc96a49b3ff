import { DAY_MS, HOUR_MS, type EpochMs } from '../time/duration';
import { toKstDate } from '../time/kst';
import type { PortfolioHistory, ValuePoint } from './types';

export const VALUE_RANGES = ['day', 'week', 'month', 'year'] as const;

export type ValueRange = (typeof VALUE_RANGES)[number];

const RANGE_DURATIONS_MS: Record<ValueRange, number> = {
  day: DAY_MS,
  week: 7 * DAY_MS,
  month: 30 * DAY_MS,
  year: 365 * DAY_MS,
};

const HOURLY_RETENTION_MS = RANGE_DURATIONS_MS.week;
const DAILY_RETENTION_MS = RANGE_DURATIONS_MS.year;

export function createEmptyHistory(userId: string): PortfolioHistory {
  return { id: userId, userId, hourly: [], daily: [] };
}

/** Keeps the first point of each hour, so a repeated run changes nothing. */
export function addValuePoint(
  history: PortfolioHistory,
  point: ValuePoint,
): PortfolioHistory {
  const hourStart = point.ts - (point.ts % HOUR_MS);
  if (history.hourly.some(({ ts }) => ts >= hourStart)) {
    return history;
  }
  const hourly = history.hourly.filter(
    ({ ts }) => ts >= point.ts - HOURLY_RETENTION_MS,
  );
  const daily = history.daily.filter(
    ({ ts }) =>
      ts >= point.ts - DAILY_RETENTION_MS &&
      toKstDate(ts) !== toKstDate(point.ts),
  );
  return { ...history, hourly: [...hourly, point], daily: [...daily, point] };
}

/**
 * Returns hourly points if they cover the range or the account's whole life,
 * and otherwise the closing point of each finished day.
 */
export function selectValuePoints(
  { hourly, daily }: PortfolioHistory,
  range: ValueRange,
  now: EpochMs,
): ValuePoint[] {
  const durationMs = RANGE_DURATIONS_MS[range];
  const historyDurationMs = now - (daily[0]?.ts ?? now);
  const points =
    Math.min(durationMs, historyDurationMs) <= HOURLY_RETENTION_MS
      ? hourly
      : daily.filter(({ ts }) => toKstDate(ts) !== toKstDate(now));
  return points.filter(({ ts }) => ts >= now - durationMs && ts < now);
}
