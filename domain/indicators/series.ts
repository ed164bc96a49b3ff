// Indicators are floats: they are drawn, and never settle money. Each one is a
// single indexed loop, which is what the Hermes interpreter runs fastest.

/** One value for each close, and NaN during the indicator's warm-up. */
export type IndicatorSeries = Float64Array;

export function createSeries(
  length: number,
  warmUpCount: number,
): IndicatorSeries {
  return new Float64Array(length).fill(NaN, 0, warmUpCount);
}

/** Returns the mean of the first `count` values, or NaN if there are fewer. */
export function calculateInitialMean(
  values: readonly number[],
  count: number,
): number {
  let sum = 0;
  for (let index = 0; index < count; index++) {
    sum += values[index] ?? NaN;
  }
  return sum / count;
}
