import {
  calculateInitialMean,
  createSeries,
  type IndicatorSeries,
} from './series';

export interface BollingerBands {
  upper: IndicatorSeries;
  middle: IndicatorSeries;
  lower: IndicatorSeries;
}

/** The moving average ± `deviationCount` population standard deviations. */
export function calculateBollingerBands(
  closes: readonly number[],
  period: number,
  deviationCount: number,
): BollingerBands {
  const { length } = closes;
  const { sqrt } = Math;
  const upper = createSeries(length, period - 1);
  const middle = createSeries(length, period - 1);
  const lower = createSeries(length, period - 1);

  let mean = calculateInitialMean(closes, period);
  let variance = calculateInitialMean(
    closes.slice(0, period).map(close => (close - mean) ** 2),
    period,
  );
  for (let index = period - 1; index < length; index++) {
    // Rounding can leave the variance of a flat window slightly negative.
    const halfWidth = variance > 0 ? deviationCount * sqrt(variance) : 0;
    upper[index] = mean + halfWidth;
    middle[index] = mean;
    lower[index] = mean - halfWidth;

    // Welford's update: a running sum of squares loses the digits that matter
    // at prices near 100,000,000.
    const added = closes[index + 1] ?? NaN;
    const removed = closes[index + 1 - period] ?? NaN;
    const meanChange = (added - removed) / period;
    variance += meanChange * (added + removed - 2 * mean - meanChange);
    mean += meanChange;
  }
  return { upper, middle, lower };
}
