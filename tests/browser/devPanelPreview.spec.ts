import { expect, test } from '../support/browser/fixtures';
import {
  DESKTOP_VIEWPORT,
  FIRST_LOAD_TIMEOUT_MS,
} from '../support/browser/playwrightOptions';

test.use({ viewport: DESKTOP_VIEWPORT, actionTimeout: FIRST_LOAD_TIMEOUT_MS });

test("a deposit from the dev panel is announced in the panel's preview", async ({
  exchange,
  page,
}) => {
  const user = await exchange.createUser();
  const preview = page.frameLocator('iframe');
  await page.goto('/');
  await preview.getByRole('button', { name: 'Browse markets first' }).click();
  await preview
    .locator('body')
    .evaluate(
      (_, token) =>
        window.previewControls.services.auth.signInWithCustomToken(token),
      user.customToken,
    );
  await preview.getByRole('tab', { name: 'Wallet' }).click();
  await expect(preview.getByText('Nothing here yet')).toBeVisible();

  await page.getByLabel('E-mail of any verified user').fill(user.email);
  await page.getByRole('button', { name: 'Send deposit' }).click();

  await expect(preview.getByText('Deposit completed')).toBeVisible();
});
