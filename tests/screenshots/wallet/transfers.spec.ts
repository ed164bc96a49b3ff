import {
  createBankDepositEvent,
  createCoinDepositEvent,
} from '../../../dev/transfers/depositEvents';
import { postTransferEvent } from '../../../dev/transfers/postTransferEvent';
import { sendPayout } from '../../../dev/transfers/simulatedCustodian';
import { submitWithdrawal } from '../../support/submitWithdrawal';
import { test } from '../fixtures';
import { XRP_DESTINATION, createWalletUser, saveAddresses } from './walletData';

test('deposits, transfer history and the address book', async ({
  exchange,
  app,
  t,
  captureScreen,
}) => {
  const user = await createWalletUser(exchange);
  const staff = await exchange.createUser({ role: 'staff' });
  const withdrawal = await submitWithdrawal(exchange, user, {
    ...XRP_DESTINATION,
    amount: '50',
  });
  await staff.call('approveWithdrawal', { transferId: withdrawal.id });
  await sendPayout(exchange, withdrawal);
  await postTransferEvent(exchange, createBankDepositEvent(user, '500000'));
  const coinDeposit = await createCoinDepositEvent(
    exchange.dependencies,
    user,
    'XRP',
    '350',
  );
  await postTransferEvent(exchange, { ...coinDeposit, confirmations: 2 });
  await app.open(user);

  await app.navigate('DepositInstructions', { symbol: 'KRW' });
  await captureScreen('deposit-won', '+500,000 KRW');
  await app.navigate('DepositInstructions', { symbol: 'ADA' });
  await captureScreen('deposit-long-address', 'addr');
  await app.navigate('DepositInstructions', { symbol: 'XRP' });
  await captureScreen('deposit-coin', '+350 XRP');
  await app.pressControl(/\+350 XRP/);
  await captureScreen(
    'transfer-confirming',
    t('transfers.timeline.confirming'),
  );
  await app.navigate('TransferDetail', { transferId: withdrawal.id });
  await captureScreen('transfer-completed', t('transfers.detail.saveAddress'));
  await app.pressControl(t('transfers.detail.saveAddress'));
  await captureScreen('address-book-form', t('transfers.addressBook.save'));
  await app.navigate('TransferList');
  await captureScreen('transfer-list', '+500,000 KRW');

  await saveAddresses(user);
  await app.navigate('AddressBook');
  await captureScreen('address-book', 'Hardware wallet');
  await app.pressControl(
    t('transfers.addressBook.deleteEntry', { label: 'Hardware wallet' }),
  );
  await captureScreen(
    'address-book-delete',
    t('transfers.addressBook.deleteTitle'),
  );
  await app.pressControl(t('common.close'));

  await app.navigate('DepositInstructions', { symbol: 'BTC' });
  await exchange.updateDocument('users', user.userId, { frozenAt: Date.now() });
  await captureScreen('deposit-frozen', t('wallet.restrictedTitle'));
});
