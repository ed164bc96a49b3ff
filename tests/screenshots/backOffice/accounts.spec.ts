import type { Page } from '@playwright/test';
import { seedIdentityQueue } from '../../../dev/kyc/seedIdentityQueue';
import { createKycSubmission } from '../../../dev/kyc/createKycSubmission';
import {
  openBackOffice,
  openSidebarPage,
  pressDialogButton,
} from '../../support/browser/openBackOffice';
import { test } from '../fixtures';

const STAFF = {
  email: 'staff@example.com',
  role: 'staff',
  kycState: 'none',
} as const;

function pressButton(page: Page, name: string) {
  return page
    .getByRole('button', { name, exact: true, disabled: false })
    .click();
}

async function searchCustomers(page: Page, text: string) {
  await page.getByRole('searchbox').fill(text);
  await page.keyboard.press('Enter');
}

test('identity checks, bank changes and the audit log', async ({
  page,
  exchange,
  captureScreen,
}) => {
  await seedIdentityQueue(exchange.dependencies);
  await openBackOffice(
    page,
    exchange,
    await exchange.createUser(STAFF),
    '/identity',
  );
  await captureScreen('identity-queue', 'Sample Applicant');

  await page.getByText('Sample Applicant').click();
  await captureScreen('identity-case', page.getByAltText('Selfie'));
  await pressButton(page, 'Enlarge ID photo');
  await captureScreen('identity-photo', page.getByRole('dialog'));
  await page.keyboard.press('Escape');
  await pressButton(page, 'Approve');
  await captureScreen('identity-approve', page.getByRole('dialog'));
  await pressDialogButton(page, 'Cancel');
  await pressButton(page, 'Reject');
  await page.getByLabel('The selfie is unclear').check();
  await captureScreen('identity-reject', page.getByRole('dialog'));
  await pressDialogButton(page, 'Reject');
  await page.getByRole('radio', { name: 'Rejected' }).click();
  await captureScreen('identity-rejected', 'The selfie is unclear');

  await openSidebarPage(page, 'Bank changes');
  await captureScreen('bank-changes', 'Toss Bank');
  await pressButton(page, 'Approve');
  await captureScreen('bank-changes-approve', page.getByRole('dialog'));
  await pressDialogButton(page, 'Approve');
  await captureScreen('bank-changes-empty', 'Nobody is waiting');

  await openSidebarPage(page, 'Audit log');
  await captureScreen('audit-log', 'Viewed identity photos');
  await openSidebarPage(page, 'Overview');
  await captureScreen('overview', 'Viewed identity photos');
  await page.emulateMedia({ colorScheme: 'dark' });
  await captureScreen('overview-dark', 'Viewed identity photos');
});

test('customers and deletion requests', async ({
  page,
  exchange,
  captureScreen,
}) => {
  await seedIdentityQueue(exchange.dependencies);
  await exchange.createUser({
    email: 'late-deposit@example.com',
    deletionRequestedAt: Date.now(),
    balances: { XRP: '25' },
  });
  const { userId } = await exchange.createUser({
    email: 'trader@example.com',
    frozenAt: Date.now(),
    balances: { KRW: '123456789012', BTC: '0.05', ZIL: '250000' },
  });
  await createKycSubmission(exchange.dependencies, userId, {
    state: 'approved',
    legalName: 'Test User',
  });
  await exchange.dependencies.auth.updateUser(userId, {
    email: 'someone-else@example.com',
  });

  await openBackOffice(
    page,
    exchange,
    await exchange.createUser(STAFF),
    '/deletions',
  );
  await captureScreen('deletions', 'Ready to close');
  await pressButton(page, 'Close account');
  await captureScreen('deletions-close', page.getByRole('dialog'));
  await pressDialogButton(page, 'Cancel');

  await openSidebarPage(page, 'Customers');
  await captureScreen('customers', 'frozen@example.com');
  await searchCustomers(page, 'nobody');
  await captureScreen('customers-no-match', 'No customer matches');
  await searchCustomers(page, 'trader');
  await page.getByText('trader@example.com').click();
  await captureScreen('customer', 'No staff actions yet');
  await pressButton(page, 'Recover sign-in');
  await pressDialogButton(page, 'Recover sign-in');
  await captureScreen('customer-recovery', 'Give a reason.');
  await pressDialogButton(page, 'Cancel');
  await page.setViewportSize({ width: 768, height: 860 });
  await captureScreen('customer-narrow', 'Balances');
});
