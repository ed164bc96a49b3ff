import type { Page } from '@playwright/test';
import { issueMfaCode } from '../../dev/accounts/issueMfaCode';
import { generateAddress } from '../../dev/addresses/generateAddress';
import { createBankDepositEvent } from '../../dev/transfers/depositEvents';
import { postTransferEvent } from '../../dev/transfers/postTransferEvent';
import { setUpDeposits } from '../../dev/transfers/setUpDeposits';
import { sumAmounts } from '../../domain/money/decimal';
import { reconcileBalances } from '../../functions/src/monitoring/reconcileBalances';
import { expect, test } from '../support/browser/fixtures';
import {
  openBackOffice,
  openSidebarPage,
  pressDialogButton,
} from '../support/browser/openBackOffice';
import { fillField, pasteMfaCode } from '../support/browser/signInSteps';
import { pressRowButton } from '../support/browser/pressRowButton';
import { placeOrder } from '../support/orderCommands';
import { recordTrades } from '../support/recordTrades';
import type { TestExchange } from '../support/TestExchange';

function expectVisibleText(page: Page, text: string) {
  return expect(
    page.getByText(text).filter({ visible: true }).first(),
  ).toBeVisible();
}

async function sumLedger(exchange: TestExchange, symbol: string) {
  const entries = await exchange.readDocuments('ledgerEntries');
  return sumAmounts(
    entries
      .flatMap(entry => entry.postings)
      .filter(posting => posting.symbol === symbol)
      .flatMap(posting => [posting.availableChange, posting.lockedChange]),
  );
}

test('a deposit, a buy and an approved withdrawal leave the ledger at zero', async ({
  app,
  page,
  secondPage: backOffice,
  exchange,
  t,
}) => {
  await setUpDeposits(exchange.dependencies);
  await recordTrades(exchange, [['95000000', '0.01']]);
  const seller = await exchange.createUser({ balances: { BTC: '0.01' } });
  await placeOrder(seller, { side: 'sell' });
  const trader = await exchange.createUser();
  const staff = await exchange.createUser({ role: 'staff' });
  await app.open(trader);

  await test.step('deposit won', async () => {
    await app.navigate('DepositInstructions', { symbol: 'KRW' });
    await expectVisibleText(page, 'Send from your verified account');
    await postTransferEvent(
      exchange,
      createBankDepositEvent(trader, '1000000'),
    );
    await expectVisibleText(page, '+1,000,000 KRW');
  });

  await test.step('buy', async () => {
    await app.navigate('MarketDetail', { marketId: 'btc_krw' });
    await app.pressControl('Buy');
    await app.typeOnKeypad('0.01');
    await app.pressControl('Confirm buy');
    await expectVisibleText(page, 'Order filled');
    await app.pressControl('Done');
  });

  await test.step('withdraw', async () => {
    await app.navigate('WithdrawalForm', { symbol: 'BTC' });
    await fillField(app, 'Address', generateAddress('bitcoin', 'external'));
    await app.pressControl('Max');
    await app.pressControl('Continue');
    await pasteMfaCode(
      { app, t },
      await issueMfaCode(exchange.dependencies, trader),
    );
    await expectVisibleText(page, 'Cancel withdrawal');
  });

  await test.step('approve and pay', async () => {
    await openBackOffice(backOffice, exchange, staff, '/withdrawal-reviews');
    await pressRowButton(backOffice, 'New address', 'Approve');
    await pressDialogButton(backOffice, 'Approve');
    await openSidebarPage(backOffice, 'Payouts');
    await pressRowButton(backOffice, '0.0095 BTC', 'Claim');
    await pressRowButton(backOffice, '0.0095 BTC', 'Pay');
    await backOffice.getByLabel('Transaction hash').fill('ab'.repeat(32));
    await pressDialogButton(backOffice, 'Record as sent');
    await expectVisibleText(backOffice, 'Nothing to send');
  });

  await expectVisibleText(page, 'Transaction ID');
  expect(await exchange.readDocuments('transfers')).toMatchObject([
    { state: 'completed' },
    { state: 'completed' },
  ]);
  expect(await exchange.readBalance(trader, 'KRW')).toMatchObject({
    available: '49335',
    locked: '0',
  });
  expect(await exchange.readBalance(trader, 'BTC')).toMatchObject({
    available: '0',
    locked: '0',
  });
  expect(await sumLedger(exchange, 'KRW')).toBe('0');
  expect(await sumLedger(exchange, 'BTC')).toBe('0');
  await reconcileBalances(exchange.dependencies);
  expect(await exchange.readDocuments('alerts')).toEqual([]);
});

test("staff import addresses from a spreadsheet's UTF-16 text", async ({
  page,
  exchange,
}) => {
  const address = generateAddress('bitcoin', 1);
  const staff = await exchange.createUser({ role: 'staff' });
  await openBackOffice(page, exchange, staff, '/deposit-addresses');

  await pressRowButton(page, 'Bitcoin', 'Import');
  await page.getByLabel('Address file').setInputFiles({
    name: 'addresses.txt',
    mimeType: 'text/plain',
    buffer: Buffer.from(`\uFEFF번호\t주소\r\n1\t${address}\r\n`, 'utf16le'),
  });
  await pressDialogButton(page, 'Import');

  await expectVisibleText(page, '1 imported');
  expect(await exchange.readDocuments('addressPool')).toMatchObject([
    { network: 'bitcoin', address },
  ]);
});
