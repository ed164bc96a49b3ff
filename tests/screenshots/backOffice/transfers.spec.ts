import { generateAddress } from '../../../dev/addresses/generateAddress';
import { generateTransactionId } from '../../../dev/transfers/depositEvents';
import {
  openBackOffice,
  openSidebarPage,
  pressDialogButton,
} from '../../support/browser/openBackOffice';
import { pressRowButton } from '../../support/browser/pressRowButton';
import { test } from '../fixtures';
import { seedFundedExchange, seedTransferQueues } from './seedTransferQueues';

test.beforeEach(async ({ page, exchange }) => {
  const { trader, staff } = await seedFundedExchange(exchange);
  await seedTransferQueues(exchange, trader);
  await openBackOffice(page, exchange, staff);
});

test('withdrawal reviews and payouts', async ({ page, captureScreen }) => {
  const dialog = page.getByRole('dialog');
  await openSidebarPage(page, 'Withdrawal reviews');
  await captureScreen('withdrawal-reviews', 'Large amount');
  await pressRowButton(page, 'BTC', 'Approve');
  await captureScreen('withdrawal-reviews-approve', dialog);
  await pressDialogButton(page, 'Approve');
  await pressRowButton(page, '1,500 ADA', 'Reject');
  await page.getByLabel('Reason').fill('This address was reported for fraud.');
  await captureScreen('withdrawal-reviews-reject', dialog);
  await pressDialogButton(page, 'Reject');

  await openSidebarPage(page, 'Payouts');
  await pressRowButton(page, 'BTC', 'Claim');
  await captureScreen('payouts', 'Release');
  await pressRowButton(page, 'BTC', 'Pay');
  await pressDialogButton(page, 'Record as sent');
  await captureScreen('payouts-pay', 'Paste the whole transaction hash.');
  await page
    .getByLabel('Transaction hash')
    .fill(generateTransactionId('bitcoin'));
  await pressDialogButton(page, 'Record as sent');
  await pressRowButton(page, 'Deposit return', 'Fail');
  await page.getByLabel('Reason').fill('The bank is under maintenance.');
  await captureScreen('payouts-fail', dialog);
  await pressDialogButton(page, 'Record as failed');
  await page.getByRole('radio', { name: 'Finished' }).click();
  await captureScreen('payouts-finished', 'Retry');
});

test('unmatched and manual deposits', async ({ page, captureScreen }) => {
  const dialog = page.getByRole('dialog');
  const chooseCustomer = async () => {
    await dialog.getByLabel('Customer').fill('trader');
    await dialog.getByRole('radio', { name: 'trader@example.com' }).check();
  };
  await openSidebarPage(page, 'Unmatched deposits');
  await pressRowButton(page, '1,250.5 XRP', 'Assign');
  await chooseCustomer();
  await page.getByLabel('Evidence').fill('Withdrawal receipt in the enquiry');
  await captureScreen('unmatched-deposits-assign', dialog);
  await pressDialogButton(page, 'Send for approval');
  await captureScreen('unmatched-deposits', 'Awaiting approval');
  await pressRowButton(page, '4,000 XLM', 'Return');
  await page.getByLabel('Return address').fill(generateAddress('stellar', 2));
  await page.getByLabel('Evidence').fill('The sender asked by e-mail');
  await pressDialogButton(page, 'Send for approval');
  await captureScreen('unmatched-deposits-return', 'Enter the memo');
  await page.getByLabel('The recipient needs').selectOption('No memo');
  await pressDialogButton(page, 'Send for approval');
  await page.getByRole('radio', { name: 'Returned' }).click();
  await captureScreen('unmatched-deposits-returned', '700,000 KRW');

  await openSidebarPage(page, 'Manual deposits');
  await page.getByRole('button', { name: 'Coin deposit' }).click();
  await pressDialogButton(page, 'Send for approval');
  await captureScreen('manual-deposits-coin', 'Enter an amount.');
  await chooseCustomer();
  await page.getByLabel('Amount (BTC)').fill('0.5 BTC');
  await page
    .getByLabel('Transaction hash')
    .fill(generateTransactionId('bitcoin'));
  await page
    .getByLabel('Receiving address')
    .fill(generateAddress('bitcoin', 2));
  await page.getByLabel('Output index').fill('0');
  await page.getByLabel('Evidence').fill('6 confirmations');
  await pressDialogButton(page, 'Send for approval');

  await page.getByRole('button', { name: 'Won deposit' }).click();
  await chooseCustomer();
  await page.getByLabel('Amount (KRW)').fill('₩500,000');
  await page.getByLabel('Bank transaction ID').fill('20270108-000123');
  await page.getByLabel('Sender’s bank').selectOption('088');
  await page.getByLabel('Sender’s account number').fill('110-000-004821');
  await page.getByLabel('Evidence').fill('Bank statement, line 15');
  await captureScreen('manual-deposits-won', dialog);
  await pressDialogButton(page, 'Send for approval');
  await captureScreen('manual-deposits', '500,000 KRW');
  await pressRowButton(page, '2,000,000 KRW', 'Approve');
  await captureScreen('manual-deposits-approve', dialog);
});
