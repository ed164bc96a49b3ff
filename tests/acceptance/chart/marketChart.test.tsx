import { act, screen, waitFor } from '@testing-library/react-native';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import { seedMarketHistory } from '../../../dev/marketData/seedMarketHistory';
import { executeTrade } from '../../support/executeTrade';
import { launchApp } from '../../support/launchApp';
import { placeOrder } from '../../support/orderCommands';
import { pressControl } from '../../support/phoneActions';
import { setUpEmulatorExchange } from '../../support/setUpEmulatorExchange';

const exchange = setUpEmulatorExchange();

async function openMarket(options?: Parameters<typeof launchApp>[0]) {
  const app = await launchApp(options);
  await app.navigate('MarketDetail', { marketId: 'btc_krw' });
  return app;
}

function findChart(summaryPattern: string) {
  return screen.findByLabelText(new RegExp(`^BTC ${summaryPattern}`));
}

it('moves the ticker and the last candle of every interval on a fill', async () => {
  await seedMarketHistory(exchange.dependencies, ['btc_krw']);
  const app = await openMarket();
  await findChart('15-minute chart.*Close 95,000,000 won');

  await executeTrade(exchange, '95120000');

  for (const [tabName, intervalName] of [
    ['15m', '15-minute'],
    ['1m', '1-minute'],
    ['1h', 'hourly'],
    ['1d', 'daily'],
    ['1w', 'weekly'],
  ] as const) {
    await pressControl(tabName, 'tab');
    expect(
      await findChart(`${intervalName} chart.*Close 95,120,000 won`),
    ).toBeOnTheScreen();
  }
  await app.navigate('Tabs', { screen: 'Markets' });
  expect(await screen.findByText('95,120,000')).toBeOnTheScreen();
});

it("replaces the empty state with a market's first trade", async () => {
  await openMarket();
  await screen.findByText('Nothing to chart yet');

  await executeTrade(exchange, '95000000');

  expect(await findChart('.*Close 95,000,000 won')).toBeOnTheScreen();
});

it('pages older candles in until the first one', async () => {
  const clock = { now: () => Date.parse('2027-01-06T03:00:00Z') };
  await seedMarketHistory({ ...exchange.dependencies, clock }, ['btc_krw']);
  await openMarket();
  await pressControl('1w', 'tab');
  await findChart('weekly chart');

  await waitFor(() => {
    fireGestureHandler(getByGestureTestId('chart-pan'), [
      { translationX: 0 },
      { translationX: 700 },
    ]);

    // The seed has 320 weeks, and the chart opens with 170 of them.
    expect(
      screen.getByLabelText(/^BTC weekly chart from 23 Nov 2020/),
    ).toBeOnTheScreen();
  });
});

it("labels the user's open order and average cost", async () => {
  await seedMarketHistory(exchange.dependencies, ['btc_krw']);
  const seller = await exchange.createUser({ balances: { BTC: '0.01' } });
  const user = await exchange.createUser({ balances: { KRW: '5000000' } });
  await placeOrder(seller, { side: 'sell', price: '95000000', qty: '0.01' });
  await placeOrder(user, { side: 'buy', price: '95000000', qty: '0.03' });

  await openMarket({ user });

  expect(await screen.findByText('Buy 0.02')).toBeOnTheScreen();
  expect(await screen.findByText(/Avg cost/)).toBeOnTheScreen();
});

it('remembers the type, interval and indicators after a restart', async () => {
  await seedMarketHistory(exchange.dependencies, ['btc_krw']);
  const { device } = await openMarket();
  await pressControl('Show line chart');
  await pressControl('1d', 'tab');
  await pressControl('MACD');
  await pressControl('RSI');

  await openMarket({ device });

  expect(await findChart('daily chart.*MACD')).not.toHaveAccessibleName(/RSI/);
  expect(screen.getByLabelText('Show candle chart')).toBeOnTheScreen();
});

it('keeps the candles and says that they are paused while offline', async () => {
  await seedMarketHistory(exchange.dependencies, ['btc_krw']);
  const app = await openMarket();
  await findChart('15-minute chart');

  app.network.setMode('cut');
  act(() => app.device.connectivity.setOnline(false));

  expect(await screen.findByText('Chart paused')).toBeOnTheScreen();
  expect(await findChart('15-minute chart')).toBeOnTheScreen();
});
