import { act, fireEvent, screen } from '@testing-library/react-native';
import { executeTrade } from '../../support/executeTrade';
import { pressControl } from '../../support/phoneActions';
import { setUpEmulatorExchange } from '../../support/setUpEmulatorExchange';
import {
  enterAmounts,
  openBtcMarket,
  openBtcTicket,
  placeCounterOrder,
} from './ticketSteps';

const exchange = setUpEmulatorExchange();

const createBuyer = () => exchange.createUser({ balances: { KRW: '1000000' } });

it('check 1: an unverified user sees "Verify identity to trade" and no confirm button', async () => {
  await openBtcTicket(await exchange.createUser({ kycState: 'none' }));

  expect(screen.getByText('Verify identity to trade')).toBeOnTheScreen();
  expect(screen.queryByText(/^Confirm/)).toBeNull();
});

it('check 2: a price off the tick shows an inline error and disables Confirm', async () => {
  await openBtcTicket(await createBuyer());

  await enterAmounts({ Quantity: '0.01', Price: '95000500' });

  expect(screen.getByText('Use a multiple of 1,000 KRW.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Confirm buy')).toBeDisabled();
});

it('check 3: a buy of 0.01 at 95,000,000 is open and locks 950,665 won', async () => {
  const user = await createBuyer();
  await openBtcTicket(user);
  await enterAmounts({ Price: '95000000', Quantity: '0.01' });

  await pressControl('Confirm buy');

  expect(await screen.findByText('Order open')).toBeOnTheScreen();
  expect(screen.getByLabelText('Reserved now, 950,665 KRW')).toBeOnTheScreen();
  expect(await exchange.readBalance(user, 'KRW')).toMatchObject({
    available: '49335',
    locked: '950665',
  });
});

it('asks a visitor to sign in', async () => {
  await openBtcTicket(undefined);

  expect(screen.getByText('Sign in to trade')).toBeOnTheScreen();
});

it('buys at the price of a tapped ask', async () => {
  await placeCounterOrder(exchange, { side: 'sell', price: '94900000' });
  await openBtcMarket(await createBuyer());

  await pressControl('Ask 0.0100 at 94,900,000');
  await enterAmounts({ Quantity: '0.01' });
  await pressControl('Confirm buy');

  expect(
    await screen.findByLabelText('You paid, 949,665 KRW'),
  ).toBeOnTheScreen();
});

it('allows for the fee in Max', async () => {
  await executeTrade(exchange, '95000000');
  await openBtcTicket(await createBuyer());

  await pressControl('Max');

  expect(screen.getByLabelText('Quantity, 0.01051895 BTC')).toBeOnTheScreen();
});

it('offers the smallest valid quantity below the minimum', async () => {
  await executeTrade(exchange, '95000000');
  await openBtcTicket(await createBuyer());
  await enterAmounts({ Total: '900' });

  await pressControl('Use 0.00005264 BTC');

  expect(screen.getByLabelText('Confirm buy')).toBeEnabled();
});

it('reads a pasted price that has a won sign and grouping', async () => {
  const { device } = await openBtcTicket(await createBuyer());
  device.clipboard.setText('₩95,000,000');

  fireEvent(screen.getByLabelText('Price, 0 KRW'), 'longPress');

  expect(
    await screen.findByLabelText('Price, 95,000,000 KRW'),
  ).toBeOnTheScreen();
});

it('asks again before an order over 5% from the last price', async () => {
  await executeTrade(exchange, '90000000');
  const user = await createBuyer();
  await openBtcTicket(user);
  await enterAmounts({ Price: '95000000', Quantity: '0.01' });

  await pressControl('Confirm buy');

  expect(await screen.findByText('Check the price')).toBeOnTheScreen();
  expect(
    await exchange.readDocuments('orders', ['userId', '==', user.userId]),
  ).toEqual([]);
});

it('places one order for a double tap', async () => {
  await openBtcTicket(await createBuyer());
  await enterAmounts({ Price: '95000000', Quantity: '0.001' });
  const confirmButton = screen.getByLabelText('Confirm buy');

  act(() => {
    fireEvent.press(confirmButton);
    fireEvent.press(confirmButton);
  });

  await screen.findByText('Order open');
  expect(await exchange.readDocuments('orders')).toHaveLength(1);
});

it('places one order when a lost response is retried', async () => {
  const { network } = await openBtcTicket(await createBuyer());
  await enterAmounts({ Price: '95000000', Quantity: '0.001' });
  network.setMode('requestsOnly');
  await pressControl('Confirm buy');
  await screen.findByText('Order not confirmed yet');
  const ordersBeforeRetry = await exchange.readDocuments('orders');
  network.setMode('connected');

  await pressControl('Try again');

  await screen.findByText('Order open');
  expect(ordersBeforeRetry).toHaveLength(1);
  expect(await exchange.readDocuments('orders')).toEqual(ordersBeforeRetry);
});
