import { screen } from '@testing-library/react-native';
import { executeTrade } from '../../support/executeTrade';
import { pressControl } from '../../support/phoneActions';
import { setUpEmulatorExchange } from '../../support/setUpEmulatorExchange';
import type { TestUser } from '../../support/TestExchange';
import {
  enterAmounts,
  openBtcTicket,
  placeCounterOrder,
  selectOrderType,
} from './ticketSteps';

const exchange = setUpEmulatorExchange();
let user: TestUser;

// The last price is 95,000,000, with 0.01 BTC offered at that price and
// 0.01 BTC at 95,100,000.
beforeEach(async () => {
  await executeTrade(exchange, '95000000');
  await placeCounterOrder(exchange, { side: 'sell', price: '95000000' });
  await placeCounterOrder(exchange, { side: 'sell', price: '95100000' });
  user = await exchange.createUser({
    balances: { KRW: '5000000', BTC: '0.02' },
    averageCosts: { BTC: '90000000' },
  });
});

it('previews the price, new average cost and break-even of a buy', async () => {
  await openBtcTicket(user);

  await enterAmounts({ Price: '95100000', Quantity: '0.02' });

  // (1,800,000 + 1,901,000 + 1,331) / 0.04, then ÷ 0.9993 up to the next tick.
  expect(screen.getByLabelText('Expected price, 95,050,000')).toBeOnTheScreen();
  expect(screen.getByLabelText('New avg. cost, 92,558,275')).toBeOnTheScreen();
  expect(screen.getByLabelText('Break-even, 92,624,000')).toBeOnTheScreen();
});

it('previews the realised P/L of a sell', async () => {
  await openBtcTicket(user, 'Sell');

  await pressControl('50%');

  // (95,000,000 − 90,000,000) × 0.01 − 475.
  expect(screen.getByLabelText('Realised P/L, +49,525')).toBeOnTheScreen();
});

it('shows the 5% price protection of a market order', async () => {
  await openBtcTicket(user);

  await selectOrderType('Market');

  expect(
    screen.getByText(/nothing is bought above 99,750,000 KRW/),
  ).toBeOnTheScreen();
});

it('fills a market order by won amount', async () => {
  await openBtcTicket(user);
  await selectOrderType('Market');
  await enterAmounts({ Total: '95000' });

  await pressControl('Confirm buy');

  expect(
    await screen.findByLabelText('Filled, 0.001 of 0.001 BTC'),
  ).toBeOnTheScreen();
});

it('refuses a post-only order that would fill at once', async () => {
  await openBtcTicket(user);
  await selectOrderType('Post-only');

  await enterAmounts({ Quantity: '0.01' });

  expect(
    screen.getByText('At this price a post-only order would fill at once.'),
  ).toBeOnTheScreen();
});

it('rests a post-only order one tick below the best ask', async () => {
  await openBtcTicket(user);
  await selectOrderType('Post-only');
  await enterAmounts({ Quantity: '0.01' });
  await pressControl('Lower Price by one tick');

  await pressControl('Confirm buy');

  await screen.findByText('Order open');
  expect(
    await exchange.readDocuments('orders', ['userId', '==', user.userId]),
  ).toMatchObject([{ orderType: 'post_only', price: '94999000' }]);
});

it('cancels the part of an IOC order that cannot fill', async () => {
  await openBtcTicket(user);
  await selectOrderType('IOC');
  await enterAmounts({ Quantity: '0.03' });

  await pressControl('Confirm buy');

  expect(
    await screen.findByLabelText('Filled, 0.01 of 0.03 BTC'),
  ).toBeOnTheScreen();
  expect(screen.getByText(/^The rest was cancelled/)).toBeOnTheScreen();
});

it('refuses a FOK order that the book cannot fill', async () => {
  await openBtcTicket(user);
  await selectOrderType('FOK');

  await enterAmounts({ Quantity: '0.02' });

  expect(screen.getByText(/can’t fill the whole quantity/)).toBeOnTheScreen();
});

it('fills a FOK order across two levels', async () => {
  await openBtcTicket(user);
  await selectOrderType('FOK');
  await enterAmounts({ Price: '95100000', Quantity: '0.02' });

  await pressControl('Confirm buy');

  expect(
    await screen.findByLabelText('You paid, 1,902,331 KRW'),
  ).toBeOnTheScreen();
});

it('fills a stop-limit order after a trade reaches its stop', async () => {
  await openBtcTicket(user);
  await selectOrderType('Stop-limit');
  await enterAmounts({
    Stop: '95100000',
    Price: '95100000',
    Quantity: '0.001',
  });
  await pressControl('Confirm buy');
  await screen.findByText('Order open');

  await placeCounterOrder(exchange, { price: '95100000', qty: '0.011' });

  expect(await screen.findByText('Order filled')).toBeOnTheScreen();
});

it('locks the coins of an OCO order once', async () => {
  await openBtcTicket(user, 'Sell');
  await selectOrderType('OCO');
  await enterAmounts({
    'Take profit': '99000000',
    Stop: '93000000',
    'Stop limit': '92900000',
    Quantity: '0.02',
  });

  await pressControl('Confirm sell');

  await screen.findByText('Order open');
  expect(await exchange.readBalance(user, 'BTC')).toMatchObject({
    available: '0',
    locked: '0.02',
  });
});
