export interface ValueRange {
  min: number;
  max: number;
}

/** Distances in points from the top of the chart. */
export interface VerticalSpan {
  top: number;
  bottom: number;
}

export interface ValueScale {
  toY(value: number): number;
  toValue(y: number): number;
}

/** Ignores NaN, and widens a range narrower than `minSpan` about its middle. */
export function findValueRange(
  values: readonly number[],
  minSpan: number,
): ValueRange {
  const finiteValues = values.filter(Number.isFinite);
  const min = Math.min(...finiteValues);
  const max = Math.max(...finiteValues);
  const padding = Math.max(0, minSpan - (max - min)) / 2;
  return { min: min - padding, max: max + padding };
}

/** Maps `range.max` to `span.top` and `range.min` to `span.bottom`. */
export function createValueScale(
  range: ValueRange,
  span: VerticalSpan,
): ValueScale {
  const pointsPerUnit = (span.bottom - span.top) / (range.max - range.min);
  return {
    toY: value => span.bottom - (value - range.min) * pointsPerUnit,
    toValue: y => range.min + (span.bottom - y) / pointsPerUnit,
  };
}

export function isWithinSpan(y: number, span: VerticalSpan): boolean {
  return y >= span.top && y <= span.bottom;
}
