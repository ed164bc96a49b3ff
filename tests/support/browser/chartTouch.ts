import type { Page } from '@playwright/test';

const MOVE_STEP_COUNT = 10;

/** Points from the chart's top left corner. */
type ChartPoint = [x: number, y: number];

interface FingerPath {
  from: ChartPoint;
  to: ChartPoint;
}

export function getChart(page: Page) {
  return page.getByRole('img', { name: /^BTC / });
}

/** Drags fingers over the chart, after `onTouchStart` has settled. */
export async function dragTouch(
  page: Page,
  fingerPaths: FingerPath[],
  onTouchStart?: () => Promise<void>,
): Promise<void> {
  const origin = await getChart(page).evaluate(element => {
    element.scrollIntoView({ block: 'nearest' });
    return element.getBoundingClientRect().toJSON();
  });
  const getTouchPoints = (progress: number) =>
    fingerPaths.map(({ from: [fromX, fromY], to: [toX, toY] }, id) => ({
      id,
      x: origin.x + fromX + (toX - fromX) * progress,
      y: origin.y + fromY + (toY - fromY) * progress,
    }));

  const session = await page.context().newCDPSession(page);
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchStart',
    touchPoints: getTouchPoints(0),
  });
  await onTouchStart?.();
  for (let step = 1; step <= MOVE_STEP_COUNT; step++) {
    await session.send('Input.dispatchTouchEvent', {
      type: 'touchMove',
      touchPoints: getTouchPoints(step / MOVE_STEP_COUNT),
    });
  }
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchEnd',
    touchPoints: [],
  });
}

/** Holds a finger until the crosshair appears, then drags it. */
export function dragCrosshair(
  page: Page,
  fingerPath: FingerPath,
): Promise<void> {
  return dragTouch(page, [fingerPath], () =>
    page.getByTestId('candle-tooltip').waitFor(),
  );
}
