import {
  findNearestPosition,
  LIVE_POSITION,
  panViewport,
  zoomViewport,
} from './viewport';

const BOUNDS = { firstPosition: -300, lastPosition: 0, plotWidth: 311 };
const VIEWPORT = { endPosition: -100, candleSpacing: 10 };

it('zooms about the candle under the fingers when scrolled back', () => {
  const zoomedViewport = zoomViewport(VIEWPORT, BOUNDS, 2, 100);

  expect(findNearestPosition(zoomedViewport, BOUNDS, 100)).toBe(-120);
});

it('does not pan a series that fits in the plot', () => {
  const shortBounds = { ...BOUNDS, firstPosition: -5 };
  const liveViewport = { ...VIEWPORT, endPosition: LIVE_POSITION };

  expect(panViewport(liveViewport, shortBounds, 100)).toEqual(liveViewport);
});

it('selects the rightmost candle for a touch on the price axis', () => {
  expect(findNearestPosition(VIEWPORT, BOUNDS, 360)).toBe(-100);
});
