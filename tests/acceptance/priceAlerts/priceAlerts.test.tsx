import { fireEvent, screen } from '@testing-library/react-native';
import { createPriceAlert } from '../../support/createPriceAlert';
import { executeTrade } from '../../support/executeTrade';
import { launchApp } from '../../support/launchApp';
import { pressControl, typeOnKeypad } from '../../support/phoneActions';
import { recordTrades } from '../../support/recordTrades';
import { setUpEmulatorExchange } from '../../support/setUpEmulatorExchange';
import type { TestUser } from '../../support/TestExchange';

const exchange = setUpEmulatorExchange();

beforeEach(() => recordTrades(exchange, [['95000000', '1']]));

async function openAlertSheet(user?: TestUser) {
  const app = await launchApp({ user });
  await app.navigate('MarketDetail', { marketId: 'btc_krw' });
  await pressControl('Set a price alert');
  return app;
}

it('sets an alert that a later trade fires into the inbox', async () => {
  const app = await openAlertSheet(await exchange.createUser());
  await typeOnKeypad('96000000');
  await pressControl('Set alert');
  await screen.findByText(
    'We’ll tell you once when BTC rises to 96,000,000 KRW.',
  );
  await app.navigate('PriceAlerts');
  await screen.findByText('BTC · +1.05% from current price');

  await executeTrade(exchange, '96000000');

  expect(await screen.findByText('Recently reached')).toBeOnTheScreen();
  await app.navigate('Inbox');
  expect(
    await screen.findByText('BTC rose to 96,000,000 KRW.'),
  ).toBeOnTheScreen();
});

it('sets an alert below the price from a percentage chip', async () => {
  await openAlertSheet(await exchange.createUser());

  await pressControl('−5%');
  await pressControl('Set alert');

  await screen.findByText('Alert set');
  expect(await exchange.readDocuments('priceAlerts')).toMatchObject([
    { direction: 'below', price: '90250000' },
  ]);
});

it.each([
  ['₩96,000,000', '96,000,000 KRW'],
  ['96.000.000', /The separators are unclear/],
])('answers a paste of %s with %s', async (pastedText, expectedText) => {
  const { device } = await openAlertSheet(await exchange.createUser());
  device.clipboard.text = pastedText;

  fireEvent(
    await screen.findByHintText('Press and hold to paste'),
    'longPress',
  );

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it('does not offer an alert at the current price', async () => {
  await openAlertSheet(await exchange.createUser());

  await typeOnKeypad('95000000');

  expect(screen.getByRole('button', { name: 'Set alert' })).toBeDisabled();
});

it('explains a refusal and keeps the typed price', async () => {
  const user = await exchange.createUser();
  await createPriceAlert(user, { price: '99750000' });
  await openAlertSheet(user);

  await pressControl('+5%');
  await pressControl('Set alert');

  expect(
    await screen.findByText('You already have an alert at this price.'),
  ).toBeOnTheScreen();
  expect(screen.getByText('99,750,000 KRW')).toBeOnTheScreen();
});

it('deletes an alert from the list', async () => {
  const user = await exchange.createUser();
  await createPriceAlert(user, { price: '96000000' });
  await openAlertSheet(user);
  await pressControl('My alerts');

  await pressControl('Delete alert: BTC Above 96,000,000 KRW');

  expect(await screen.findByText('No price alerts')).toBeOnTheScreen();
  expect(await screen.findByText('Alert deleted')).toBeOnTheScreen();
});

it('asks a visitor to sign in', async () => {
  await openAlertSheet();

  expect(
    await screen.findByText('Get notified when a coin hits your price.'),
  ).toBeOnTheScreen();
});
