import { issueMfaCode } from '../../dev/accounts/issueMfaCode';
import { seedTestLogins } from '../../dev/accounts/seedTestLogins';
import { TEST_LOGINS, TEST_PASSWORD } from '../../dev/accounts/testLogins';
import { expect, test } from '../support/browser/fixtures';
import { PreviewApp } from '../support/browser/PreviewApp';
import { placeOrder } from '../support/orderCommands';

test("signs in with the dev panel's code, and stays signed in after a reload", async ({
  app,
  exchange,
  page,
}) => {
  const { id: userId, email } = TEST_LOGINS.trader;
  await seedTestLogins(exchange.dependencies);
  await page.context().grantPermissions(['clipboard-write']);
  await app.launch();
  await page.goto('/');
  const phone = page.frameLocator('iframe');

  await phone.getByRole('button', { name: 'Get started' }).click();
  await phone.getByLabel('E-mail').fill(email);
  await phone.getByLabel('Password', { exact: true }).fill(TEST_PASSWORD);
  await page.keyboard.press('Enter');
  await phone.getByRole('button', { name: 'Paste' }).waitFor();
  const code = await issueMfaCode(exchange.dependencies, { userId });
  await page.getByText(code).click();
  await phone.getByRole('button', { name: 'Paste' }).click();
  await expect(phone.getByLabel('E-mail')).toBeHidden();
  await app.launch();
  await app.pressControl('Account', 'tab');

  await expect(page.getByText(email)).toBeVisible();
});

test('keeps favourites, orders and balances in step on two clients', async ({
  app,
  secondPage,
  exchange,
}) => {
  const user = await exchange.createUser({ balances: { KRW: '1000000' } });
  const seller = await exchange.createUser({ balances: { BTC: '0.01' } });
  const secondApp = new PreviewApp(secondPage);
  await app.open(user);
  await secondApp.open(await exchange.openSession(user));

  await app.navigate('MarketDetail', { marketId: 'btc_krw' });
  await secondApp.navigate('MarketDetail', { marketId: 'btc_krw' });
  await app.pressControl('Add to favourites');
  await expect(secondPage.getByLabel('Remove from favourites')).toBeVisible();

  await secondApp.navigate('Tabs', { screen: 'Orders' });
  await placeOrder(user);
  await expect(secondPage.getByText('0 of 0.01 BTC')).toBeVisible();

  await secondApp.navigate('Tabs', { screen: 'Wallet' });
  await placeOrder(seller, { side: 'sell' });
  await expect(secondPage.getByText('49,525 KRW')).toBeVisible();
});
