import { DAY_MS, HOUR_MS, MINUTE_MS, type EpochMs } from '../time/duration';
import type { CandleInterval } from './types';

export const CANDLE_INTERVALS: readonly CandleInterval[] = [
  '1m',
  '15m',
  '1h',
  '1d',
  '1w',
];

export const INTERVAL_DURATIONS_MS: Record<CandleInterval, number> = {
  '1m': MINUTE_MS,
  '15m': 15 * MINUTE_MS,
  '1h': HOUR_MS,
  '1d': DAY_MS,
  '1w': 7 * DAY_MS,
};

/** A Monday at 09:00 KST, when a candle of every interval opens. */
const ALIGNMENT_TIME = Date.UTC(1970, 0, 5);

/** Returns the `openTime` of the candle that contains `time`. */
export function getOpenTime(time: EpochMs, interval: CandleInterval): EpochMs {
  return time - ((time - ALIGNMENT_TIME) % INTERVAL_DURATIONS_MS[interval]);
}
