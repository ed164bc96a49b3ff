import { createSeries, type IndicatorSeries } from './series';

/** The index of a series whose price has not moved. */
const NEUTRAL_RSI = 50;

/** Wilder's relative strength index, from 0 to 100. */
export function calculateRsi(
  closes: readonly number[],
  period: number,
): IndicatorSeries {
  const { length } = closes;
  const values = createSeries(length, period);
  const decay = (period - 1) / period;

  // Both totals are Wilder's averages times `period`, which cancels out.
  let gainTotal = 0;
  let lossTotal = 0;
  let previousClose = closes[0] ?? NaN;
  for (let index = 1; index < length; index++) {
    const close = closes[index] ?? NaN;
    if (index > period) {
      gainTotal *= decay;
      lossTotal *= decay;
    }
    if (close > previousClose) {
      gainTotal += close - previousClose;
    } else {
      lossTotal += previousClose - close;
    }
    if (index >= period) {
      const moveTotal = gainTotal + lossTotal;
      values[index] =
        moveTotal > 0 ? (100 * gainTotal) / moveTotal : NEUTRAL_RSI;
    }
    previousClose = close;
  }
  return values;
}
