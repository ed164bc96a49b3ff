import { expect, test } from '../support/browser/fixtures';
import { PreviewApp } from '../support/browser/PreviewApp';
import { placeOrder } from '../support/orderCommands';
import type { TestUser } from '../support/TestExchange';

let user: TestUser;

test.beforeEach(async ({ app, exchange }) => {
  user = await exchange.createUser({ balances: { KRW: '1000000' } });
  await app.open(await exchange.openSession(user));
});

test('shows a favourite that another client adds', async ({
  app,
  page,
  secondPage,
}) => {
  const secondApp = new PreviewApp(secondPage);
  await app.navigate('MarketDetail', { marketId: 'btc_krw' });
  await secondApp.open(user);
  await secondApp.navigate('MarketDetail', { marketId: 'btc_krw' });

  await secondApp.pressControl('Add to favourites');

  await expect(page.getByLabel('Remove from favourites')).toBeVisible();
});

test('shows an order that another client places', async ({ app, page }) => {
  await app.navigate('Tabs', { screen: 'Orders' });
  await page.getByText('No open orders').waitFor();

  await placeOrder(user);

  await expect(page.getByText('0 of 0.01 BTC')).toBeVisible();
});

test("updates the balance when another client's order fills", async ({
  app,
  exchange,
  page,
}) => {
  const seller = await exchange.createUser({ balances: { BTC: '0.01' } });
  await app.navigate('Tabs', { screen: 'Wallet' });
  await page.getByText('1,000,000 KRW').first().waitFor();
  await placeOrder(user);

  await placeOrder(seller, { side: 'sell' });

  await expect(page.getByText('49,525 KRW')).toBeVisible();
});
