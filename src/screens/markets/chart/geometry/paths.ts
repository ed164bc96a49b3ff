// Each function returns the `d` of one Path for any number of candles, so the
// chart's node count does not depend on the candle count.

export type Point = [x: number, y: number];

export interface Bar {
  x: number;
  top: number;
  bottom: number;
}

/** A candle whose open equals its close still shows as a line. */
const MIN_BAR_HEIGHT = 1.5;

/** A tenth of a point is below one pixel, and keeps the path text short. */
function roundCoordinate(coordinate: number): number {
  return Math.round(coordinate * 10) / 10;
}

/** Vertical strokes; the Path's `strokeWidth` gives the bars their width. */
export function buildBarPath(bars: readonly Bar[]): string {
  return bars
    .map(({ x, top, bottom }) => {
      const height = Math.max(bottom - top, MIN_BAR_HEIGHT);
      const y = (top + bottom - height) / 2;
      return `M${roundCoordinate(x)} ${roundCoordinate(y)}v${roundCoordinate(height)}`;
    })
    .join('');
}

export function buildLinePath(points: readonly Point[]): string {
  return points
    .map(
      ([x, y], index) =>
        `${index === 0 ? 'M' : 'L'}${roundCoordinate(x)} ${roundCoordinate(y)}`,
    )
    .join('');
}

/** The region between two lines that both run from left to right. */
export function buildAreaPath(
  upperPoints: readonly Point[],
  lowerPoints: readonly Point[],
): string {
  return buildLinePath([...upperPoints, ...[...lowerPoints].reverse()]);
}

export function buildHorizontalLinesPath(
  yCoordinates: readonly number[],
  width: number,
): string {
  return yCoordinates.map(y => `M0 ${roundCoordinate(y)}h${width}`).join('');
}
