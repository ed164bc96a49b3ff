import { calculateEma, getSmoothingFactor } from './calculateEma';
import {
  calculateInitialMean,
  createSeries,
  type IndicatorSeries,
} from './series';

export interface Macd {
  line: IndicatorSeries;
  signal: IndicatorSeries;
  histogram: IndicatorSeries;
}

/**
 * The fast EMA minus the slow EMA, and an EMA of that difference as the signal.
 * Each of the three is seeded with the mean of its own first period.
 */
export function calculateMacd(
  closes: readonly number[],
  fastPeriod: number,
  slowPeriod: number,
  signalPeriod: number,
): Macd {
  const { length } = closes;
  const firstLineIndex = slowPeriod - 1;
  const firstSignalIndex = firstLineIndex + signalPeriod - 1;
  const line = createSeries(length, firstLineIndex);
  const signal = createSeries(length, firstSignalIndex);
  const histogram = createSeries(length, firstSignalIndex);
  const fastFactor = getSmoothingFactor(fastPeriod);
  const slowFactor = getSmoothingFactor(slowPeriod);
  const signalFactor = getSmoothingFactor(signalPeriod);

  let fastAverage =
    calculateEma(closes.slice(0, slowPeriod), fastPeriod)[firstLineIndex] ??
    NaN;
  let slowAverage = calculateInitialMean(closes, slowPeriod);
  let signalAverage = 0;
  for (let index = firstLineIndex; index < length; index++) {
    const difference = fastAverage - slowAverage;
    line[index] = difference;
    signalAverage +=
      index > firstSignalIndex
        ? (difference - signalAverage) * signalFactor
        : difference / signalPeriod;
    if (index >= firstSignalIndex) {
      signal[index] = signalAverage;
      histogram[index] = difference - signalAverage;
    }

    const nextClose = closes[index + 1] ?? NaN;
    fastAverage += (nextClose - fastAverage) * fastFactor;
    slowAverage += (nextClose - slowAverage) * slowFactor;
  }
  return { line, signal, histogram };
}
