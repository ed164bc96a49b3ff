import { expect, type Page } from '@playwright/test';
import type { DevAccount } from '../../../dev/accounts/createAccount';
import { issueMfaCode } from '../../../dev/accounts/issueMfaCode';
import type { TestExchange } from '../TestExchange';
import { DESKTOP_VIEWPORT, FIRST_LOAD_TIMEOUT_MS } from './playwrightOptions';

export async function loadBackOffice(page: Page, path = '/'): Promise<void> {
  await page.setViewportSize(DESKTOP_VIEWPORT);
  await page.goto(`/backoffice/#${path}`);
  await page.getByLabel('E-mail').waitFor({ timeout: FIRST_LOAD_TIMEOUT_MS });
}

export async function submitPassword(
  page: Page,
  { email, password }: Pick<DevAccount, 'email' | 'password'>,
): Promise<void> {
  await page.getByLabel('E-mail').fill(email);
  await page.getByLabel('Password').fill(password);
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
}

export async function submitMfaCode(page: Page, code: string): Promise<void> {
  await page.getByLabel('6-digit code').fill(code);
  await page.getByRole('button', { name: 'Verify' }).click();
}

/** Signs `staff` in with a password and a code, and shows the page at `path`. */
export async function openBackOffice(
  page: Page,
  exchange: TestExchange,
  staff: DevAccount,
  path = '/',
): Promise<void> {
  await loadBackOffice(page, path);
  await submitPassword(page, staff);
  await submitMfaCode(page, await issueMfaCode(exchange.dependencies, staff));
  await expect(page.getByRole('navigation', { name: 'Pages' })).toBeVisible();
}

export async function openSidebarPage(
  page: Page,
  label: string,
): Promise<void> {
  await page
    .getByRole('navigation')
    .getByRole('link', { name: label, exact: true })
    .click();
}

/** Presses a button of the open dialog. */
export async function pressDialogButton(
  page: Page,
  name: string,
): Promise<void> {
  await page
    .getByRole('dialog')
    .getByRole('button', { name, exact: true })
    .click();
}
