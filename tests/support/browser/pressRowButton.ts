import type { Page } from '@playwright/test';

/** Presses a button in the back-office table row that contains `rowText`. */
export async function pressRowButton(
  page: Page,
  rowText: string,
  name: string,
): Promise<void> {
  await page
    .getByRole('row')
    .filter({ hasText: rowText })
    .getByRole('button', { name, exact: true })
    .click();
}
