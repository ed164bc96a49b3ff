import { listPasswordResetLinks } from '../../dev/accounts/identityToolkit';
import { issueMfaCode } from '../../dev/accounts/issueMfaCode';
import { createBankAccountChange } from '../../dev/kyc/createBankAccountChange';
import { expect, test } from '../support/browser/fixtures';
import {
  loadBackOffice,
  openBackOffice,
  openSidebarPage,
  pressDialogButton,
  submitMfaCode,
  submitPassword,
} from '../support/browser/openBackOffice';
import type { TestUser } from '../support/TestExchange';

let staff: TestUser;
let customer: TestUser;

test.beforeEach(async ({ exchange }) => {
  staff = await exchange.createUser({ role: 'staff' });
  customer = await exchange.createUser();
});

test('a customer who passes MFA sees no back-office page', async ({
  page,
  exchange,
}) => {
  await loadBackOffice(page, '/customers');

  await submitPassword(page, customer);
  await submitMfaCode(
    page,
    await issueMfaCode(exchange.dependencies, customer),
  );

  await expect(page.getByText('does not have the staff role')).toBeVisible();
  await expect(page.getByRole('navigation')).toBeHidden();
});

test('the session ends 30 minutes after the last input', async ({
  page,
  exchange,
}) => {
  await page.clock.install();
  await openBackOffice(page, exchange, staff);
  await page.clock.fastForward('29:00');
  await openSidebarPage(page, 'Customers');
  await page.clock.fastForward('29:00');
  await expect(page.getByRole('heading', { name: 'Customers' })).toBeVisible();

  await page.clock.fastForward('01:10');

  await expect(page.getByLabel('Password')).toBeVisible();
  await expect(page.getByText('30 minutes of inactivity')).toBeVisible();
  expect(
    await exchange.readDocuments('sessions', [
      'deviceName',
      '==',
      'Back office',
    ]),
  ).toEqual([]);
});

test('a revoked session returns to sign-in', async ({ page, exchange }) => {
  const colleague = await exchange.createUser({ role: 'staff' });
  await openBackOffice(page, exchange, staff);
  await colleague.call('resetCustomerMfa', {
    userId: staff.userId,
    reason: 'Lost phone',
  });

  await page.goto('/backoffice/#/customers');

  await expect(page.getByLabel('Password')).toBeVisible();
  await expect(page.getByText('Your session has ended')).toBeVisible();
});

test('recovering a deleted sign-in sends a password link', async ({
  page,
  exchange,
}) => {
  await exchange.dependencies.auth.deleteUser(customer.userId);
  await openBackOffice(page, exchange, staff, `/customers/${customer.userId}`);

  await page.getByRole('button', { name: 'Recover sign-in' }).click();
  await page.getByLabel('Reason').fill('ID checked in person');
  await pressDialogButton(page, 'Recover sign-in');

  await expect(page.getByText('Sign-in recovered')).toBeVisible();
  expect(await listPasswordResetLinks()).toContainEqual(
    expect.objectContaining({ email: customer.email }),
  );
});

test.describe('a typed reason', () => {
  test.beforeEach(async ({ page, exchange }) => {
    await openBackOffice(
      page,
      exchange,
      staff,
      `/customers/${customer.userId}`,
    );
    await page.getByRole('button', { name: 'Freeze account' }).click();
    await page.getByLabel('Reason').fill('Phone stolen');
  });

  test('survives a failed call', async ({ page }) => {
    await page.route('**/freezeCustomer', route => route.abort());

    await pressDialogButton(page, 'Freeze account');

    await expect(page.getByText('The server did not answer')).toBeVisible();
    await expect(page.getByLabel('Reason')).toHaveValue('Phone stolen');
  });

  test('survives the Escape key', async ({ page }) => {
    await page.keyboard.press('Escape');

    await expect(page.getByLabel('Reason')).toBeVisible();
    await expect(page.getByLabel('Reason')).toHaveValue('Phone stolen');
  });
});

test('deciding a request that was just cancelled says so', async ({
  page,
  exchange,
}) => {
  const { id: changeId } = await createBankAccountChange(
    exchange.dependencies,
    customer,
  );
  await openBackOffice(page, exchange, staff, '/bank-changes');
  await page.getByRole('button', { name: 'Approve' }).click();
  await customer.call('cancelBankAccountChange', { changeId });

  await pressDialogButton(page, 'Approve');

  await expect(page.getByText('Nobody is waiting')).toBeVisible();
  await expect(page.getByText('already been dealt with')).toBeVisible();
});
