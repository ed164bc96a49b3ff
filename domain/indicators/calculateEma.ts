import {
  calculateInitialMean,
  createSeries,
  type IndicatorSeries,
} from './series';

export function getSmoothingFactor(period: number): number {
  return 2 / (period + 1);
}

/** Exponential moving average, seeded with the mean of its first period. */
export function calculateEma(
  closes: readonly number[],
  period: number,
): IndicatorSeries {
  const { length } = closes;
  const factor = getSmoothingFactor(period);
  const averages = createSeries(length, period - 1);
  let average = calculateInitialMean(closes, period);
  averages[period - 1] = average;
  for (let index = period; index < length; index++) {
    average += ((closes[index] ?? NaN) - average) * factor;
    averages[index] = average;
  }
  return averages;
}
