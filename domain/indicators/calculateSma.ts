import {
  calculateInitialMean,
  createSeries,
  type IndicatorSeries,
} from './series';

/** Simple moving average. */
export function calculateSma(
  closes: readonly number[],
  period: number,
): IndicatorSeries {
  const { length } = closes;
  const averages = createSeries(length, period - 1);
  let average = calculateInitialMean(closes, period);
  averages[period - 1] = average;
  for (let index = period; index < length; index++) {
    average +=
      ((closes[index] ?? NaN) - (closes[index - period] ?? NaN)) / period;
    averages[index] = average;
  }
  return averages;
}
