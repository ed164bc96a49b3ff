import { seedSampleOrders } from '../../../dev/trading/seedSampleOrders';
import { submitWithdrawal } from '../../support/submitWithdrawal';
import { test } from '../fixtures';
import { createWalletUser, scrollToEnd } from './walletData';

test('wallet, P/L, asset detail and statements', async ({
  exchange,
  app,
  page,
  t,
  captureScreen,
}) => {
  const user = await createWalletUser(exchange);
  await seedSampleOrders(exchange.dependencies, user.userId);
  await app.open(user);

  await app.navigate('Tabs', { screen: 'Wallet' });
  await captureScreen('wallet', '+10.00%');
  await app.pressControl(t('wallet.hideBalances'));
  await captureScreen('wallet-hidden', '•••••');
  await app.pressControl(t('wallet.showBalances'));
  await app.pressControl(t('wallet.actions.withdraw'));
  await captureScreen('wallet-asset-picker', t('wallet.chooseWithdrawalAsset'));
  await app.pressControl(t('common.close'));

  await app.navigate('ProfitLoss');
  await captureScreen('wallet-profit-loss', t('wallet.profitLoss.now'));
  await scrollToEnd(page);
  await captureScreen(
    'wallet-profit-loss-realised',
    t('wallet.profitLoss.realisedNote'),
  );

  await app.navigate('Statements');
  await app.pressControl(t('wallet.statements.export'));
  await captureScreen('wallet-statements', t('wallet.statements.summary'));

  await app.navigate('AssetDetail', { symbol: 'BTC' });
  await captureScreen('wallet-asset', '+0.004 BTC');
  await submitWithdrawal(exchange, user, { symbol: 'KRW', amount: '100000' });
  await app.navigate('AssetDetail', { symbol: 'KRW' });
  await captureScreen('wallet-asset-locked', '101,000 KRW');
  await scrollToEnd(page);
  await captureScreen('wallet-asset-history', '+6,000,000 KRW');
  await app.navigate('Tabs', { screen: 'Wallet' });
  await app.navigate('AssetDetail', { symbol: 'ZIL' });
  await captureScreen('wallet-asset-empty', t('wallet.asset.emptyTitle'));

  await app.navigate('Tabs', { screen: 'Wallet' });
  await app.setOnline(false);
  await captureScreen('wallet-offline', t('common.reconnecting'));
});

test('a 12-digit balance', async ({ exchange, app, t, captureScreen }) => {
  const user = await createWalletUser(exchange, {
    balances: {
      KRW: '123456789012',
      BTC: '4321.12345678',
      ZIL: '18115942.02898551',
      DOGE: '500',
    },
    averageCosts: { BTC: '41000000', ZIL: '6.1' },
  });
  await app.open(user);

  await app.navigate('Tabs', { screen: 'Wallet' });
  await captureScreen('wallet-large', '123,456,789,012');
  await app.navigate('ProfitLoss');
  await captureScreen('wallet-large-profit-loss', t('wallet.profitLoss.now'));
  await app.navigate('AssetDetail', { symbol: 'ZIL' });
  await captureScreen('wallet-large-asset', '+18,115,942.02898551');
  await app.navigate('WithdrawalForm', { symbol: 'KRW' });
  await app.pressControl(t('common.max'));
  await captureScreen('wallet-large-withdrawal', '123,456,789,012');
});

test('a wallet with nothing to show', async ({
  exchange,
  app,
  page,
  t,
  captureScreen,
}) => {
  const user = await exchange.createUser({ kycState: 'none' });
  await app.open(user);
  await app.navigate('Tabs', { screen: 'Wallet' });
  await captureScreen('wallet-unverified', t('kyc.prompt.none.title'));

  await exchange.updateDocument('users', user.userId, { kycState: 'approved' });
  await captureScreen('wallet-empty', t('wallet.emptyTitle'));
  await app.navigate('ProfitLoss');
  await captureScreen(
    'wallet-profit-loss-empty',
    t('wallet.profitLoss.nothingRealised'),
  );
  await app.navigate('TransferList');
  await captureScreen('transfer-list-empty', t('transfers.list.emptyMessage'));
  await app.navigate('AddressBook');
  await captureScreen(
    'address-book-empty',
    t('transfers.addressBook.emptyTitle'),
  );
  await app.navigate('DepositInstructions', { symbol: 'BTC' });
  await captureScreen('deposit-error', t('common.loadFailedTitle'));
  await app.navigate('WithdrawalForm', { symbol: 'BTC' });
  await captureScreen('withdrawal-no-balance', '0.0006 BTC');

  await page.route('**/listAssetHistory', () => undefined);
  await app.navigate('AssetDetail', { symbol: 'BTC' });
  await captureScreen(
    'wallet-asset-loading',
    page.getByLabel(t('common.loading')),
  );
});
