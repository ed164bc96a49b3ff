import { issueMfaCode } from '../../dev/accounts/issueMfaCode';
import { seedTestLogins } from '../../dev/accounts/seedTestLogins';
import { TEST_LOGINS, TEST_PASSWORD } from '../../dev/accounts/testLogins';
import { expect, test } from '../support/browser/fixtures';

test("signs in with the dev panel's code", async ({ app, exchange, page }) => {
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
  await phone.getByRole('tab', { name: 'Account' }).click();
  await expect(phone.getByText(email)).toBeVisible();
});

test('stays signed in after a reload', async ({ app, exchange, page }) => {
  const user = await exchange.createUser();
  await app.open(user);

  await app.launch();

  await app.navigate('Tabs', { screen: 'Account' });
  await expect(page.getByText(user.email)).toBeVisible();
});
