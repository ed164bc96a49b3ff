import { screen } from '@testing-library/react-native';
import type { AccountOptions } from '../../../dev/accounts/createAccount';
import {
  createBankDepositEvent,
  createCoinDepositEvent,
} from '../../../dev/transfers/depositEvents';
import { postTransferEvent } from '../../../dev/transfers/postTransferEvent';
import { setUpDeposits } from '../../../dev/transfers/setUpDeposits';
import { launchApp } from '../../support/launchApp';
import { pressControl } from '../../support/phoneActions';
import { setUpEmulatorExchange } from '../../support/setUpEmulatorExchange';

const exchange = setUpEmulatorExchange();

async function openDeposit(symbol: string, options?: AccountOptions) {
  await setUpDeposits(exchange.dependencies);
  const user = await exchange.createUser(options);
  const app = await launchApp({ user });
  await app.navigate('DepositInstructions', { symbol });
  return { app, user };
}

it('shows the verified account and the receiving account for won', async () => {
  await openDeposit('KRW', {
    bankAccount: { bankCode: '088', accountNumber: '110000004821' },
  });

  expect(await screen.findByText(/Shinhan.*4821/)).toBeOnTheScreen();
  expect(screen.getByText('100000000001')).toBeOnTheScreen();
});

it('shows a won deposit when the bank reports it', async () => {
  const { user } = await openDeposit('KRW');

  await postTransferEvent(exchange, createBankDepositEvent(user, '500000'));

  expect(await screen.findByText('+500,000 KRW')).toBeOnTheScreen();
});

it('copies the address without the spaces that group it', async () => {
  const { app, user } = await openDeposit('BTC');

  await pressControl('Copy Address');

  expect(
    await user.call('getDepositInstructions', { symbol: 'BTC' }),
  ).toMatchObject({ address: app.device.clipboard.text });
});

it('counts confirmations live until the deposit completes', async () => {
  const { user } = await openDeposit('XRP');
  await screen.findByText('Destination tag');
  const event = await createCoinDepositEvent(
    exchange.dependencies,
    user,
    'XRP',
    '200',
  );

  await postTransferEvent(exchange, { ...event, confirmations: 2 });
  expect(await screen.findByText('2 of 3 confirmations')).toBeOnTheScreen();

  await postTransferEvent(exchange, { ...event, confirmations: 3 });
  expect(await screen.findByText('Completed')).toBeOnTheScreen();
});

it('asks an unverified user to verify instead of showing an address', async () => {
  await openDeposit('BTC', { kycState: 'none' });

  expect(
    await screen.findByRole('button', { name: /Verify/ }),
  ).toBeOnTheScreen();
  expect(screen.queryByText('Address')).toBeNull();
});
