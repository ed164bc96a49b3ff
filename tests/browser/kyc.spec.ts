import type { Page } from '@playwright/test';
import { seedMarketHistory } from '../../dev/marketData/seedMarketHistory';
import { expect, test } from '../support/browser/fixtures';
import {
  fillIdentityDetails,
  takeIdentityPhotos,
} from '../support/browser/identitySteps';
import {
  openBackOffice,
  pressDialogButton,
} from '../support/browser/openBackOffice';
import { signUpAndEnroll } from '../support/browser/signInSteps';

async function openWaitingSubmission(backOffice: Page) {
  await backOffice.getByRole('row', { name: 'Sample Applicant' }).click();
  for (const label of ['ID photo', 'Selfie']) {
    await expect(backOffice.getByAltText(label)).not.toHaveJSProperty(
      'naturalWidth',
      0,
    );
  }
}

test('a new user is rejected, resubmits, is approved and can open the ticket', async ({
  app,
  page,
  secondPage: backOffice,
  exchange,
  t,
}) => {
  await seedMarketHistory(exchange.dependencies, ['btc_krw']);
  const staff = await exchange.createUser({ role: 'staff' });

  async function submitForReview() {
    await app.pressControl('Continue');
    await takeIdentityPhotos({ app, t });
    await app.pressControl('Submit for review');
    await expect(page.getByText('We’re checking your identity')).toBeVisible();
  }

  await test.step('the user signs up, sets up MFA and submits', async () => {
    await signUpAndEnroll({ app, t });
    await app.pressControl(t('auth.ready.verify'));
    await app.pressControl('Start verification');
    await fillIdentityDetails({ app, t });
    await submitForReview();
  });

  await test.step('staff reject with a reason', async () => {
    await openBackOffice(backOffice, exchange, staff, '/identity');
    await openWaitingSubmission(backOffice);
    await backOffice.getByRole('button', { name: 'Reject' }).click();
    await backOffice.getByLabel('The ID is blurred').check();
    await backOffice.getByLabel('Note to the customer').fill('Too much glare.');
    await pressDialogButton(backOffice, 'Reject');
    await expect(backOffice.getByText('Nobody is waiting')).toBeVisible();
  });

  await test.step('the user reads the reason and resubmits', async () => {
    await expect(page.getByText('We couldn’t read your ID')).toBeVisible();
    await expect(page.getByText('Too much glare.')).toBeVisible();
    await app.pressControl('Submit again');
    await submitForReview();
  });

  await test.step('staff approve', async () => {
    await backOffice.reload();
    await openWaitingSubmission(backOffice);
    await backOffice.getByRole('button', { name: 'Approve' }).click();
    await pressDialogButton(backOffice, 'Approve');
  });

  await test.step('the ticket is unlocked', async () => {
    await expect(page.getByText('You’re verified')).toBeVisible();
    await app.pressControl('Go to Markets');
    await app.pressControl(/^Bitcoin/);
    await app.pressControl('Buy');
    await expect(
      page.getByRole('button', { name: 'Confirm buy' }),
    ).toBeVisible();
    await expect(page.getByText('Verify identity to trade')).toBeHidden();
  });
});
