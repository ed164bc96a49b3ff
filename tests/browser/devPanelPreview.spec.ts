import { expect, test } from '../support/browser/fixtures';
import { DESKTOP_VIEWPORT } from '../support/browser/playwrightOptions';

/** The first load waits for Vite to bundle the dependencies. */
test.use({ viewport: DESKTOP_VIEWPORT, actionTimeout: 150_000 });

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
