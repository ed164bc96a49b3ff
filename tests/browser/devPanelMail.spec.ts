import { signInWithPassword } from '../../dev/accounts/identityToolkit';
import { expect, test } from '../support/browser/fixtures';
import { DESKTOP_VIEWPORT } from '../support/browser/playwrightOptions';
import { sendEnquiry } from '../support/sendEnquiry';

test.use({ viewport: DESKTOP_VIEWPORT });

test('the dev panel lists a mail that the trigger delivered', async ({
  exchange,
  page,
}) => {
  const user = await exchange.createUser();
  const subject = `Question from ${user.userId}`;
  await sendEnquiry(user, { subject });

  await page.goto('/');

  await expect(page.getByText(subject)).toBeVisible();
});

test('the dev panel completes a password reset', async ({ exchange, page }) => {
  const { email } = await exchange.createUser();
  await exchange.dependencies.auth.generatePasswordResetLink(email);
  await page.goto('/');
  const form = page.locator('form', { hasText: email });

  await form.getByLabel('New password').fill('a new & longer password');
  await form.getByRole('button', { name: 'Set password' }).click();

  await expect(page.getByText(`${email} has a new password.`)).toBeVisible();
  expect(
    await signInWithPassword(email, 'a new & longer password'),
  ).toBeTruthy();
});
