import { seedMarketHistory } from '../../dev/marketData/seedMarketHistory';
import { seedOrderBook } from '../../dev/trading/seedOrderBook';
import { expect, test } from '../support/browser/fixtures';

test.beforeEach(async ({ app, exchange }) => {
  await seedMarketHistory(exchange.dependencies, ['btc_krw']);
  await seedOrderBook(exchange.dependencies, 'btc_krw');
  await app.open(await exchange.createUser({ balances: { KRW: '1000000' } }));
  await app.pressControl(/^Bitcoin, /);
});

test("goes stale and recovers on the phone's long-polling transport", async ({
  app,
  page,
}) => {
  const buyButton = page.getByRole('button', { name: 'Buy', exact: true });
  await expect(buyButton).toBeEnabled();

  await app.setNetworkMode('cut');
  await expect(buyButton).toBeDisabled();
  await app.setNetworkMode('connected');

  await expect(buyButton).toBeEnabled();
});

test('shows the fee and Confirm together on a 320 × 568 screen', async ({
  app,
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await app.pressControl('Buy');
  await app.typeOnKeypad('0.01');

  await app.pressControl('Review order');

  await expect(page.getByLabel(/^Fee · Low fee/)).toBeInViewport({ ratio: 1 });
  await expect(page.getByLabel('Confirm buy')).toBeInViewport({ ratio: 1 });
});
