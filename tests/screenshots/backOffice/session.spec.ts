import { issueMfaCode } from '../../../dev/accounts/issueMfaCode';
import {
  loadBackOffice,
  openBackOffice,
  openSidebarPage,
  submitMfaCode,
  submitPassword,
} from '../../support/browser/openBackOffice';
import { test } from '../fixtures';

test('sign-in', async ({ page, exchange, captureScreen }) => {
  const customer = await exchange.createUser({ email: 'trader@example.com' });
  await loadBackOffice(page);
  await captureScreen('sign-in', 'Sign in with your staff account.');

  await submitPassword(page, { ...customer, password: 'wrong-password' });
  await captureScreen('sign-in-refused', page.getByRole('alert'));
  await submitPassword(page, customer);
  await captureScreen('sign-in-code', '6-digit code');
  await submitMfaCode(
    page,
    await issueMfaCode(exchange.dependencies, customer),
  );
  await captureScreen('sign-in-not-staff', 'does not have the staff role');
});

test('loading, error and unknown pages', async ({
  page,
  exchange,
  captureScreen,
}) => {
  // A route that is neither continued nor aborted stays pending.
  await page.route('**/listKycSubmissions', () => {});
  await page.route('**/listCustomers', route => route.abort());
  const staff = await exchange.createUser({
    email: 'staff@example.com',
    role: 'staff',
  });

  await openBackOffice(page, exchange, staff, '/unknown');
  await captureScreen('page-unknown', 'There is no page here');
  await openSidebarPage(page, 'Identity checks');
  await captureScreen('page-loading', page.getByRole('progressbar'));
  await openSidebarPage(page, 'Customers');
  await captureScreen('page-error', 'This could not be loaded');
});
