import type { Page } from '@playwright/test';
import { generateAddress } from '../../../dev/addresses/generateAddress';
import { checkThresholds } from '../../../functions/src/monitoring/checkThresholds';
import { reconcileBalances } from '../../../functions/src/monitoring/reconcileBalances';
import {
  openBackOffice,
  openSidebarPage,
  pressDialogButton,
} from '../../support/browser/openBackOffice';
import { pressRowButton } from '../../support/browser/pressRowButton';
import { test } from '../fixtures';
import { seedFundedExchange } from './seedTransferQueues';

function chooseAddressFile(page: Page, lines: string[]) {
  return page.getByLabel('Address file').setInputFiles({
    name: 'cold-wallet.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(['address', ...lines].join('\n')),
  });
}

test('deposit addresses, markets and assets', async ({
  page,
  exchange,
  captureScreen,
}) => {
  const { staff } = await seedFundedExchange(exchange);
  const dialog = page.getByRole('dialog');
  const addresses = [1, 2, 3].map(seed => generateAddress('litecoin', seed));
  await openBackOffice(page, exchange, staff, '/deposit-addresses');

  await pressRowButton(page, 'Litecoin', 'Discard');
  await page.getByLabel('Reason').fill('Wrong file');
  await captureScreen('deposit-addresses-discard', dialog);
  await pressDialogButton(page, 'Discard');
  await pressRowButton(page, 'Litecoin', 'Import');
  await chooseAddressFile(page, [
    ...addresses,
    generateAddress('bitcoin', 1),
    generateAddress('litecoin', 4).slice(0, -1),
  ]);
  await captureScreen('deposit-addresses-import-errors', 'Line 6');
  await chooseAddressFile(page, addresses);
  await captureScreen('deposit-addresses-import', 'Valid addresses');
  await pressDialogButton(page, 'Import');
  await captureScreen('deposit-addresses', /^Low$/);
  await page.getByRole('button', { name: 'Change' }).click();
  await captureScreen('deposit-addresses-account', dialog);
  await pressDialogButton(page, 'Save');

  await openSidebarPage(page, 'Markets and assets');
  await pressRowButton(page, 'DOGE', 'Halt');
  await page.getByLabel('Reason').fill('Network upgrade');
  await captureScreen('listings-halt', dialog);
  await pressDialogButton(page, 'Halt');
  await captureScreen('listings-markets', 'Halted');
  await pressRowButton(page, 'BTC', 'Edit');
  await captureScreen('listings-market-settings', dialog);
  await pressDialogButton(page, 'Save');
  await page.getByRole('radio', { name: 'Assets' }).click();
  await pressRowButton(page, 'Bitcoin', 'Edit');
  await captureScreen('listings-asset-settings', dialog);
  await pressDialogButton(page, 'Save');
  await pressRowButton(page, 'Dogecoin', 'Pause');
  await page.getByLabel('Reason').fill('Network upgrade');
  await pressDialogButton(page, 'Pause');
  await captureScreen('listings-assets', 'Paused by staff');
});

test('custody and alerts', async ({ page, exchange, captureScreen }) => {
  const { trader, staff } = await seedFundedExchange(exchange);
  await openBackOffice(page, exchange, staff, '/alerts');
  await captureScreen('alerts-empty', 'No open alerts');

  await openSidebarPage(page, 'Custody');
  await captureScreen('custody', 'Enough');
  await pressRowButton(page, 'BTC', 'Record');
  await page.getByLabel('Cold wallet').fill('200');
  await captureScreen('custody-record', page.getByRole('dialog'));
  await pressDialogButton(page, 'Record');
  await page.emulateMedia({ colorScheme: 'dark' });
  await captureScreen('custody-low-dark', 'Too low');
  await page.emulateMedia({ colorScheme: 'light' });

  await exchange.updateDocument('balances', `${trader.userId}_ETH`, {
    available: '3121.5',
  });
  await staff.call('discardPoolAddresses', { symbol: 'SOL', reason: 'Sample' });
  await checkThresholds(exchange.dependencies);
  await reconcileBalances(exchange.dependencies);
  await openSidebarPage(page, 'Alerts');
  await captureScreen('alerts', 'ETH balances do not reconcile');
  await pressRowButton(page, 'ETH balances', 'Resolve');
  await page.getByLabel('Reason').fill('Restored the balance from the ledger.');
  await pressDialogButton(page, 'Resolve');
  await page.getByRole('radio', { name: 'Resolved' }).click();
  await captureScreen('alerts-resolved', 'Restored the balance');
});
