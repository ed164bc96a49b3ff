import type { ValuePoint } from '../../../../domain/portfolio/types';

/** Keeps the line's stroke and the cursor inside the drawing. */
const VERTICAL_PADDING = 6;

/** Scales `points`, oldest first, to fill the drawing. */
export function plotValuePoints(
  points: readonly ValuePoint[],
  width: number,
  height: number,
) {
  const values = points.map(point => Number(point.valueKrw));
  const highest = Math.max(...values);
  const valueSpan = highest - Math.min(...values);
  const levelDepth = highest === 0 ? 1 : 0.5;
  const startTime = points[0]?.ts ?? 0;
  const timeSpan = (points.at(-1)?.ts ?? 0) - startTime;
  return points.map(({ ts, valueKrw }) => {
    const depth =
      valueSpan === 0 ? levelDepth : (highest - Number(valueKrw)) / valueSpan;
    return {
      x: timeSpan === 0 ? width : ((ts - startTime) / timeSpan) * width,
      y: VERTICAL_PADDING + depth * (height - 2 * VERTICAL_PADDING),
    };
  });
}

export function findNearestIndex(
  positions: readonly { x: number }[],
  x: number,
): number {
  const distances = positions.map(position => Math.abs(position.x - x));
  return distances.indexOf(Math.min(...distances));
}
