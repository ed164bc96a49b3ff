import { issueMfaCode } from '../../../dev/accounts/issueMfaCode';
import { MINUTE_MS } from '../../../domain/time/duration';
import { submitWithdrawal } from '../../support/submitWithdrawal';
import { test } from '../fixtures';
import {
  BTC_ADDRESS,
  XRP_DESTINATION,
  createWalletUser,
  saveAddresses,
} from './walletData';

test('a withdrawal from the form to its timeline', async ({
  exchange,
  app,
  t,
  captureScreen,
}) => {
  const user = await createWalletUser(exchange);
  await saveAddresses(user);
  await app.open(user);

  await app.navigate('WithdrawalForm', { symbol: 'BTC' });
  await captureScreen('withdrawal', '0.0495 BTC');
  await app.pressControl(t('transfers.scan.title'));
  await captureScreen('withdrawal-scanner', t('transfers.scan.hint'));
  await app.pressControl(t('common.close'));
  await app.pressControl(t('transfers.addressBook.title'));
  await captureScreen('withdrawal-address-book', 'Hardware wallet');
  await app.pressControl('Hardware wallet');
  await app.pressControl(t('transfers.withdrawal.amount'), 'textbox');
  await app.typeOnKeypad('0.02');
  await captureScreen('withdrawal-keypad', '0.0205 BTC');
  await app.pressControl(t('transfers.withdrawal.continue'));
  await captureScreen(
    'withdrawal-code',
    t('transfers.withdrawal.confirmTitle'),
  );

  await app.typeOnKeypad(await issueMfaCode(exchange.dependencies, user));
  await captureScreen('transfer-under-review', t('transfers.detail.cancel'));
  await app.pressControl(t('transfers.detail.cancel'));
  await captureScreen('transfer-cancel', t('transfers.detail.cancelTitle'));
  await app.pressControl(t('transfers.detail.confirmCancel'));
  await captureScreen('transfer-cancelled', t('transfers.timeline.refunded'));

  const staff = await exchange.createUser({ role: 'staff' });
  const { id: transferId } = await submitWithdrawal(exchange, user, {
    ...XRP_DESTINATION,
    amount: '50',
  });
  await staff.call('rejectWithdrawal', {
    transferId,
    reason: 'The recipient’s name does not match.',
  });
  await app.navigate('TransferDetail', { transferId });
  await captureScreen(
    'transfer-rejected',
    t('transfers.rejectReasons.review_rejected'),
  );
});

test('what stops a withdrawal', async ({
  exchange,
  app,
  page,
  t,
  captureScreen,
}) => {
  const user = await createWalletUser(exchange);
  await app.open(user);
  await app.navigate('WithdrawalForm', { symbol: 'XRP' });

  await page.evaluate(() => {
    window.previewControls.services.camera.permission = 'denied';
  });
  await app.pressControl(t('transfers.scan.title'));
  await captureScreen(
    'withdrawal-camera-denied',
    t('transfers.scan.denied.title'),
  );
  await app.pressControl(t('common.close'));

  await page
    .getByRole('textbox', { name: t('transfers.destination.address') })
    .fill(BTC_ADDRESS);
  await app.pressControl(t('transfers.destination.provider'), 'tab');
  await app.pressControl(t('transfers.withdrawal.continue'));
  await captureScreen(
    'withdrawal-errors',
    t('wallet.errors.address_other_network'),
  );

  await app.pressControl(t('transfers.destination.ownWallet'), 'tab');
  await app.pressControl(t('transfers.tag.omit'), 'checkbox');
  await page
    .getByRole('textbox', { name: t('transfers.destination.address') })
    .fill(XRP_DESTINATION.address);
  await exchange.updateDocument('users', user.userId, {
    actionMfaLockedUntil: Date.now() + 15 * MINUTE_MS,
  });
  await captureScreen(
    'withdrawal-locked',
    t('transfers.withdrawal.lockedMessage'),
  );

  await exchange.updateDocument('users', user.userId, {
    passwordChangedAt: Date.now(),
  });
  await app.navigate('WithdrawalForm', { symbol: 'KRW' });
  await captureScreen(
    'withdrawal-hold',
    t('transfers.withdrawal.holdReasons.password_changed'),
  );

  await app.setOnline(false);
  await app.navigate('WithdrawalForm', { symbol: 'ETH' });
  await captureScreen('withdrawal-offline', t('common.offlineTitle'));
});
