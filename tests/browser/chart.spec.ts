import { seedMarketHistory } from '../../dev/marketData/seedMarketHistory';
import {
  dragCrosshair,
  dragTouch,
  getChart,
} from '../support/browser/chartTouch';
import { expect, test } from '../support/browser/fixtures';
import type { Page } from '@playwright/test';

test.use({ hasTouch: true });

test.beforeEach(async ({ app, exchange }) => {
  await seedMarketHistory(exchange.dependencies, ['btc_krw']);
  await app.open();
  await app.navigate('MarketDetail', { marketId: 'btc_krw' });
});

function getChartTop(page: Page) {
  return getChart(page).evaluate(
    element => element.getBoundingClientRect().top,
  );
}

test('a horizontal drag pans the chart', async ({ page }) => {
  await dragTouch(page, [{ from: [60, 120], to: [260, 125] }]);

  await expect(page.getByLabel('Return to now')).toBeVisible();
});

test('a vertical drag over the chart scrolls the page', async ({ page }) => {
  const initialTop = await getChartTop(page);

  await dragTouch(page, [{ from: [150, 250], to: [155, 50] }]);

  await expect.poll(() => getChartTop(page)).toBeLessThan(initialTop);
});

test('a drag after a long press does not pan the chart', async ({ page }) => {
  await dragCrosshair(page, { from: [60, 120], to: [260, 125] });

  await expect(page.getByTestId('candle-tooltip')).toBeVisible();
  await expect(page.getByLabel('Return to now')).toBeHidden();
});

test('a pinch changes the visible period', async ({ page }) => {
  const initialSummary = String(
    await getChart(page).getAttribute('aria-label'),
  );

  await dragTouch(page, [
    { from: [130, 120], to: [40, 120] },
    { from: [190, 120], to: [280, 120] },
  ]);

  await expect(getChart(page)).not.toHaveAccessibleName(initialSummary);
});
