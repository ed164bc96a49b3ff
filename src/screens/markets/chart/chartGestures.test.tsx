import { act, fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import {
  createDayCandles,
  renderChart,
} from '../../../../tests/support/renderChart';
import * as paths from './geometry/paths';

/** Longer than any animation of the chart. */
const ANIMATION_TIMEOUT_MS = 2000;

beforeEach(() => jest.useFakeTimers());

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

function finishAnimations() {
  return act(() => jest.advanceTimersByTimeAsync(ANIMATION_TIMEOUT_MS));
}

/** Activates a gesture with `startEvent`, then moves and ends at `endEvent`. */
async function performGesture(
  testId: string,
  startEvent: object,
  endEvent = startEvent,
) {
  // The gesture library attaches new callbacks in a microtask after a render.
  await finishAnimations();
  fireGestureHandler(getByGestureTestId(testId), [
    { ...startEvent, state: State.BEGAN },
    { ...startEvent, state: State.ACTIVE },
    { ...endEvent, state: State.ACTIVE },
    { ...endEvent, state: State.END },
  ]);
  await finishAnimations();
}

function panChart(translationX: number, velocityX = 0) {
  return performGesture(
    'chart-pan',
    { translationX: 0 },
    { translationX, velocityX },
  );
}

function pinchChart(scale: number) {
  return performGesture('chart-pinch', { scale: 1 }, { scale, focalX: 300 });
}

function longPressChart(startX: number, endX = startX) {
  return performGesture(
    'chart-long-press',
    { x: startX, y: 100 },
    { x: endX, y: 100 },
  );
}

/** Day N trades at 1000 + N, so the summary's low and high name the days. */
function getVisibleDays() {
  const summary: string = screen.getByRole('img').props['aria-label'];
  const [, high, low] =
    /High (\d+) low (\d+)/.exec(summary.replaceAll(',', '')) ?? [];
  return { first: Number(low) - 1000, last: Number(high) - 1000 };
}

describe('pan', () => {
  it('starts at the newest candle', () => {
    renderChart(createDayCandles(0, 299));

    expect(getVisibleDays()).toEqual({ first: 209, last: 299 });
  });

  it('moves the candles by the dragged distance', async () => {
    renderChart(createDayCandles(0, 299));

    await panChart(75);

    expect(getVisibleDays().first).toBe(199);
  });

  it('keeps moving after a fling', async () => {
    renderChart(createDayCandles(0, 299));

    await panChart(75, 1000);

    expect(getVisibleDays().first).toBeLessThan(190);
  });

  it('stops a fling at the oldest candle', async () => {
    renderChart(createDayCandles(0, 299));

    await panChart(1500, 5000);

    expect(getVisibleDays()).toEqual({ first: 0, last: 90 });
  });

  it('requests no older candles while enough are loaded', () => {
    const onLoadOlder = jest.fn();

    renderChart(createDayCandles(0, 299), { onLoadOlder });

    expect(onLoadOlder).not.toHaveBeenCalled();
  });

  it('requests older candles before the oldest one is visible', async () => {
    const onLoadOlder = jest.fn();
    renderChart(createDayCandles(0, 299), { onLoadOlder });

    await panChart(900);

    expect(onLoadOlder).toHaveBeenCalledTimes(1);
  });

  it.each([
    ['older', createDayCandles(-300, 299)],
    ['newer', createDayCandles(0, 305)],
  ])('stays in position when %s candles arrive', async (_, candles) => {
    const { updateCandles } = renderChart(createDayCandles(0, 299));
    await panChart(75);

    updateCandles(candles);

    expect(getVisibleDays().first).toBe(199);
  });

  it('pans into candles that were paged in', async () => {
    const { updateCandles } = renderChart(createDayCandles(0, 299));
    await panChart(3000);
    updateCandles(createDayCandles(-300, 299));

    await panChart(745);

    expect(getVisibleDays().first).toBe(-100);
  });

  it('follows new candles again after "Return to now"', async () => {
    const { updateCandles } = renderChart(createDayCandles(0, 299));
    await panChart(300);

    fireEvent.press(screen.getByRole('button', { name: 'Return to now' }));
    await finishAnimations();
    updateCandles(createDayCandles(0, 305));

    expect(getVisibleDays().last).toBe(305);
  });

  it('offers no "Return to now" after a fling to the newest candle', async () => {
    renderChart(createDayCandles(0, 299));
    await panChart(300);

    await panChart(-100, -3000);

    expect(screen.queryByRole('button', { name: 'Return to now' })).toBeNull();
  });
});

describe('pinch', () => {
  it('zooms in about the newest candle', async () => {
    renderChart(createDayCandles(0, 299));

    await pinchChart(2);

    expect(getVisibleDays()).toEqual({ first: 255, last: 299 });
  });

  it('stops zooming in at 30 points for a candle', async () => {
    renderChart(createDayCandles(0, 299));

    await pinchChart(100);

    expect(getVisibleDays()).toEqual({ first: 277, last: 299 });
  });
});

describe('long press', () => {
  it('shows the prices and volume of the candle under the finger', async () => {
    const candles = createDayCandles(0, 299).map(candle => ({
      ...candle,
      open: '1250',
      high: '1400',
      low: '900',
    }));
    renderChart(candles);

    await longPressChart(500, 604);

    expect(screen.getByTestId('candle-tooltip')).toHaveTextContent(
      'Open1,250High1,400Low900Close1,289Change+3.12%Volume1',
    );
  });

  it("shows that candle's indicator values", async () => {
    renderChart(createDayCandles(0, 299), { indicatorIds: ['ma'] });

    await longPressChart(604);

    expect(screen.getByText('MA(20) 1,279.5')).toBeOnTheScreen();
  });

  it('plays one haptic tick for each candle that it selects', async () => {
    const { haptics } = renderChart(createDayCandles(0, 299));

    await longPressChart(604);
    await longPressChart(605);
    await longPressChart(612);

    expect(haptics.playedFeedback).toEqual(['selection', 'selection']);
  });

  it('renders no candle again, unlike a pan', async () => {
    renderChart(createDayCandles(0, 299));
    const buildBarPath = jest.spyOn(paths, 'buildBarPath');

    await longPressChart(100, 600);
    expect(buildBarPath).not.toHaveBeenCalled();

    await panChart(75);
    expect(buildBarPath).toHaveBeenCalled();
  });

  it.each([
    ['tap', () => performGesture('chart-tap', {})],
    ['pan', () => panChart(75)],
  ])('is dismissed by a %s', async (_, performDismissal) => {
    renderChart(createDayCandles(0, 299));
    await longPressChart(604);

    await performDismissal();
    await finishAnimations();

    expect(screen.queryByTestId('candle-tooltip')).toBeNull();
  });
});
