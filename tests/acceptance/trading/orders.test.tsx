import { fireEvent, screen } from '@testing-library/react-native';
import { launchApp } from '../../support/launchApp';
import {
  createCancelCommand,
  createPlaceCommand,
  placeOrder,
  sendCommand,
} from '../../support/orderCommands';
import { pressControl } from '../../support/phoneActions';
import { setUpEmulatorExchange } from '../../support/setUpEmulatorExchange';
import type { TestUser } from '../../support/TestExchange';
import { enterAmounts, openBtcMarket, placeCounterOrder } from './ticketSteps';

const exchange = setUpEmulatorExchange();
let user: TestUser;

beforeEach(async () => {
  user = await exchange.createUser({ balances: { KRW: '1000000' } });
});

async function openOrdersTab() {
  await launchApp({ user });
  await pressControl('Orders', 'tab');
}

async function placeOrderFilled40Percent() {
  const order = await placeOrder(user, { price: '95000000', qty: '0.01' });
  await placeCounterOrder(exchange, { side: 'sell', qty: '0.004' });
  return order;
}

it('check 4: cancelling an order that is 40% filled returns the unfilled lock', async () => {
  await placeOrderFilled40Percent();
  await openOrdersTab();
  await screen.findByText('40%');

  await pressControl('Cancel');

  await screen.findByText('Order cancelled');
  await pressControl('History', 'tab');
  expect(await screen.findByText('Cancelled')).toBeOnTheScreen();
  expect(await exchange.readBalance(user, 'KRW')).toMatchObject({
    available: '619810',
    locked: '0',
  });
});

it('says that an order filled while its cancel was in transit', async () => {
  await placeOrder(user);
  await launchApp({
    user,
    configure(services) {
      const { callFunction } = services;
      services.callFunction = async (name, request) => {
        if (name === 'executeOrderCommands') {
          await placeCounterOrder(exchange, { side: 'sell' });
        }
        return callFunction(name, request);
      };
    },
  });
  await pressControl('Orders', 'tab');

  await pressControl('Cancel');

  expect(
    await screen.findByText('An order filled before it could be cancelled.'),
  ).toBeOnTheScreen();
});

it('accounts for every reserved won on the receipt', async () => {
  await placeOrderFilled40Percent();
  await openOrdersTab();

  fireEvent.press(await screen.findByText('Partially filled'));

  expect(await screen.findByLabelText('Paid, 380,190 KRW')).toBeOnTheScreen();
  expect(screen.getByLabelText('Released to you, 76 KRW')).toBeOnTheScreen();
  expect(screen.getByLabelText('Reserved now, 570,399 KRW')).toBeOnTheScreen();
  expect(
    screen.getByLabelText('Reserved at first, 950,665 KRW'),
  ).toBeOnTheScreen();
});

it('cancels all of more orders than one call takes', async () => {
  const commands = Array.from({ length: 50 }, () =>
    createPlaceCommand({ qty: '0.0001' }),
  );
  await user.call('executeOrderCommands', { commands });
  await placeOrder(user, { qty: '0.0001' });
  await openOrdersTab();

  await pressControl('Cancel all');
  await pressControl('Cancel 51 orders');

  await screen.findByText('51 orders cancelled');
  expect(await exchange.readBalance(user, 'KRW')).toMatchObject({
    locked: '0',
  });
});

it('amends the price of what remains of an order', async () => {
  await placeOrderFilled40Percent();
  await openOrdersTab();
  await pressControl('Edit');
  await enterAmounts({ Price: '94000000' });

  await pressControl('Confirm changes');

  await screen.findByText('Order open');
  expect(
    await exchange.readDocuments('orders', ['isOpen', '==', true]),
  ).toMatchObject([{ price: '94000000', qty: '0.006' }]);
});

it("marks the user's own level in the order book", async () => {
  await placeOrder(user);

  await openBtcMarket(user);

  expect(
    await screen.findByLabelText(
      'Bid 0.0100 at 95,000,000, includes your order',
    ),
  ).toBeOnTheScreen();
});

it('loads the history by itself when the connection returns', async () => {
  await sendCommand(user, createCancelCommand(await placeOrder(user)));
  const { device, network } = await launchApp({ user });
  await pressControl('Orders', 'tab');
  await screen.findByRole('tab', { name: 'History' });
  network.setMode('cut');
  device.connectivity.setOnline(false);
  await pressControl('History', 'tab');
  await screen.findByText('No connection');

  network.setMode('connected');
  device.connectivity.setOnline(true);

  expect(await screen.findByText('Buy BTC')).toBeOnTheScreen();
});

describe('history', () => {
  beforeEach(async () => {
    const btcOrder = await placeOrder(user);
    await sendCommand(user, createCancelCommand(btcOrder));
    const ethOrder = await placeOrder(user, {
      marketId: 'eth_krw',
      price: '4400000',
    });
    await sendCommand(user, createCancelCommand(ethOrder));
    await exchange.updateDocument('orders', ethOrder.id, {
      createdAt: Date.parse('2026-03-01T00:00:00Z'),
    });
    await openOrdersTab();
    await pressControl('History', 'tab');
    await pressControl('Filter orders');
  });

  it('filters by market', async () => {
    await pressControl('Market');
    await pressControl('Ethereum (ETH)', 'radio');
    await pressControl('Apply');

    expect(await screen.findByText('Buy ETH')).toBeOnTheScreen();
    expect(screen.queryByText('Buy BTC')).toBeNull();
  });

  it('filters by date', async () => {
    await pressControl('7 days');
    await pressControl('Apply');

    expect(await screen.findByText('Buy BTC')).toBeOnTheScreen();
    expect(screen.queryByText('Buy ETH')).toBeNull();
  });
});
