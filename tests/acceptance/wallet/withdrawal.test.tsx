import { screen } from '@testing-library/react-native';
import type { AccountOptions } from '../../../dev/accounts/createAccount';
import { issueMfaCode } from '../../../dev/accounts/issueMfaCode';
import { generateAddress } from '../../../dev/addresses/generateAddress';
import { launchApp } from '../../support/launchApp';
import {
  pressControl,
  typeOnKeypad,
  typeText,
} from '../../support/phoneActions';
import { recordTrades } from '../../support/recordTrades';
import { setUpEmulatorExchange } from '../../support/setUpEmulatorExchange';
import { submitWithdrawal } from '../../support/submitWithdrawal';

const exchange = setUpEmulatorExchange();

async function openWithdrawalForm(symbol: string, options?: AccountOptions) {
  await recordTrades(exchange, [['95000000', '1']]);
  const user = await exchange.createUser({
    balances: { KRW: '500000', BTC: '0.05' },
    ...options,
  });
  const app = await launchApp({ user });
  await app.navigate('WithdrawalForm', { symbol });
  return { app, user };
}

async function continueToBitcoinCode() {
  const { user } = await openWithdrawalForm('BTC');
  await typeText('Address', generateAddress('bitcoin', 'external'));
  await typeText('Amount', '0.02');
  await pressControl('Continue');
  await screen.findByText('Confirm withdrawal');
  return user;
}

it('check 6: locks withdrawals for 15 minutes, with a countdown, after 5 wrong codes', async () => {
  await continueToBitcoinCode();

  for (const remainingCount of [4, 3, 2, 1]) {
    await typeOnKeypad('000000');
    await screen.findByText(`Wrong code. Tries left: ${remainingCount}`);
  }
  await typeOnKeypad('000000');

  expect(
    await screen.findByText(/^Try again in (15:00|14:\d\d)$/),
  ).toBeOnTheScreen();
  await pressControl('Close');
  expect(
    await screen.findByText(/^Withdrawals are locked for 14:\d\d\.$/),
  ).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Continue' })).toBeNull();
  expect(await exchange.readDocuments('transfers')).toEqual([]);
});

it('check 7: puts the first withdrawal to an address under review', async () => {
  const user = await continueToBitcoinCode();

  await typeOnKeypad(await issueMfaCode(exchange.dependencies, user));

  expect(await screen.findAllByText('Under review')).toHaveLength(2);
  expect(await exchange.readDocuments('transfers')).toMatchObject([
    { state: 'under_review', amount: '0.02' },
  ]);
});

it('gives the total and the reason for a review before the code', async () => {
  await continueToBitcoinCode();

  expect(
    screen.getAllByLabelText('Total, 0.0205 BTC').at(-1),
  ).toBeOnTheScreen();
  expect(
    screen.getByText(/We check the first withdrawal to a new address/),
  ).toBeOnTheScreen();
});

it('withdraws the whole won balance, less the fee, with Max', async () => {
  const { user } = await openWithdrawalForm('KRW');

  await pressControl('Max');
  await pressControl('Continue');
  await screen.findByText('No review needed.');
  await typeOnKeypad(await issueMfaCode(exchange.dependencies, user));

  expect(await screen.findByText('−499,000 KRW')).toBeOnTheScreen();
  expect(await exchange.readBalance(user, 'KRW')).toMatchObject({
    available: '0',
    locked: '500000',
  });
});

it('shows a hold and its end time before the user types', async () => {
  await openWithdrawalForm('BTC', { passwordChangedAt: Date.now() });

  expect(
    await screen.findByText(/withdrawals resume tomorrow at \d\d:\d\d/),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('Withdrawable now, 0 BTC')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Continue' })).toBeNull();
});

it('refunds the amount and the fee when the user cancels', async () => {
  const user = await exchange.createUser({ balances: { KRW: '500000' } });
  const withdrawal = await submitWithdrawal(exchange, user, {
    symbol: 'KRW',
    amount: '100000',
  });
  const app = await launchApp({ user });
  await app.navigate('TransferDetail', { transferId: withdrawal.id });

  await pressControl('Cancel withdrawal');
  await pressControl('Yes, cancel it');

  expect(await screen.findAllByText('Cancelled')).toHaveLength(2);
  expect(await exchange.readBalance(user, 'KRW')).toMatchObject({
    available: '500000',
    locked: '0',
  });
});
