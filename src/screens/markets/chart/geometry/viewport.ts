import { clamp } from 'react-native-reanimated';

export const DEFAULT_CANDLE_SPACING = 7.5;
const MIN_CANDLE_SPACING = 1.5;
const MAX_CANDLE_SPACING = 30;

/** The gap between the newest candle and the price axis. */
const END_MARGIN = 6;

/** An `endPosition` that follows the newest candle. */
export const LIVE_POSITION = Number.MAX_SAFE_INTEGER;

/**
 * A position counts candles from a fixed one. Unlike an index, it stays the
 * same when older candles load, so paging does not disturb a gesture.
 */
export interface Viewport {
  /** The position at the right end of the plot; fractional after a pan. */
  endPosition: number;
  /** Points between the centres of two candles. */
  candleSpacing: number;
}

export interface ViewportBounds {
  firstPosition: number;
  lastPosition: number;
  plotWidth: number;
}

function getEndX(candleSpacing: number, plotWidth: number): number {
  'worklet';
  return plotWidth - END_MARGIN - candleSpacing / 2;
}

/** The `endPosition` that puts the oldest candle at the left edge. */
export function getMinEndPosition(
  candleSpacing: number,
  bounds: ViewportBounds,
): number {
  'worklet';
  const visibleCount = getEndX(candleSpacing, bounds.plotWidth) / candleSpacing;
  return Math.min(bounds.lastPosition, bounds.firstPosition + visibleCount - 1);
}

/** Resolves `LIVE_POSITION`, and keeps the plot within the loaded candles. */
export function getEndPosition(
  viewport: Viewport,
  bounds: ViewportBounds,
): number {
  'worklet';
  return clamp(
    viewport.endPosition,
    getMinEndPosition(viewport.candleSpacing, bounds),
    bounds.lastPosition,
  );
}

/** Turns a position at or past the newest candle into `LIVE_POSITION`. */
export function snapToLive(position: number, bounds: ViewportBounds): number {
  'worklet';
  return position >= bounds.lastPosition ? LIVE_POSITION : position;
}

function constrainViewport(
  viewport: Viewport,
  bounds: ViewportBounds,
): Viewport {
  'worklet';
  return {
    candleSpacing: viewport.candleSpacing,
    endPosition: snapToLive(getEndPosition(viewport, bounds), bounds),
  };
}

/** A positive `distance` drags older candles into view. */
export function panViewport(
  viewport: Viewport,
  bounds: ViewportBounds,
  distance: number,
): Viewport {
  'worklet';
  const { candleSpacing } = viewport;
  const endPosition =
    getEndPosition(viewport, bounds) - distance / candleSpacing;
  return constrainViewport({ candleSpacing, endPosition }, bounds);
}

/** Zooms about `focalX`, or about the newest candle while following it. */
export function zoomViewport(
  viewport: Viewport,
  bounds: ViewportBounds,
  scale: number,
  focalX: number,
): Viewport {
  'worklet';
  const candleSpacing = clamp(
    viewport.candleSpacing * scale,
    MIN_CANDLE_SPACING,
    MAX_CANDLE_SPACING,
  );
  if (viewport.endPosition === LIVE_POSITION) {
    return { candleSpacing, endPosition: LIVE_POSITION };
  }
  const distanceToEnd = bounds.plotWidth - END_MARGIN - focalX;
  const endPosition =
    getEndPosition(viewport, bounds) -
    distanceToEnd / viewport.candleSpacing +
    distanceToEnd / candleSpacing;
  return constrainViewport({ candleSpacing, endPosition }, bounds);
}

/** Returns the position of the candle nearest to `x`. */
export function findNearestPosition(
  viewport: Viewport,
  bounds: ViewportBounds,
  x: number,
): number {
  'worklet';
  const { candleSpacing } = viewport;
  const endX = getEndX(candleSpacing, bounds.plotWidth);
  const distanceToEnd = endX - clamp(x, candleSpacing / 2, endX);
  const position =
    getEndPosition(viewport, bounds) - distanceToEnd / candleSpacing;
  return Math.max(Math.round(position), bounds.firstPosition);
}

/** Returns the x of the oldest loaded candle, usually far left of the plot. */
export function getFirstCandleX(
  viewport: Viewport,
  bounds: ViewportBounds,
): number {
  const { candleSpacing } = viewport;
  const candleCount = getEndPosition(viewport, bounds) - bounds.firstPosition;
  return getEndX(candleSpacing, bounds.plotWidth) - candleCount * candleSpacing;
}
