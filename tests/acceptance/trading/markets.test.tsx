import { screen, waitFor } from '@testing-library/react-native';
import { setTimeout as delay } from 'node:timers/promises';
import { Dimensions, StyleSheet } from 'react-native';
import { waitUntil } from '../../../dev/environment/waitUntil';
import { executeTrade } from '../../support/executeTrade';
import { launchApp } from '../../support/launchApp';
import { pressControl, typeText } from '../../support/phoneActions';
import { recordTrades } from '../../support/recordTrades';
import { setUpEmulatorExchange } from '../../support/setUpEmulatorExchange';
import { openBtcMarket } from './ticketSteps';

const exchange = setUpEmulatorExchange();

const OUTAGE_DURATION_MS = 15_000;

/** The list positions its rows absolutely, so tree order is not screen order. */
function getRowOffset(name: string): number {
  let element = screen.getByText(name);
  while (StyleSheet.flatten(element.props.style)?.position !== 'absolute') {
    element = element.parent;
  }
  return StyleSheet.flatten(element.props.style).top;
}

it('check 9: a 15 s outage shows the stale banner and disables Buy, then prices resume', async () => {
  await executeTrade(exchange, '95000000');
  const { network } = await launchApp();
  await screen.findByText('95,000,000');

  network.setMode('cut');
  await Promise.all([
    delay(OUTAGE_DURATION_MS),
    executeTrade(exchange, '96000000'),
  ]);

  expect(screen.getByText(/^Stale since \d\d:\d\d/)).toBeOnTheScreen();
  await pressControl(/^Bitcoin, 95,000,000/);
  expect(await screen.findByLabelText('Buy')).toBeDisabled();

  await pressControl('Back');
  network.setMode('connected');

  expect(await screen.findByText('96,000,000')).toBeOnTheScreen();
});

it('shows the saved prices on a launch without a network', async () => {
  await executeTrade(exchange, '95000000');
  const { device } = await launchApp();
  await screen.findByText('95,000,000');
  device.connectivity.setOnline(false);

  const { network } = await launchApp({ device });
  network.setMode('cut');

  expect(await screen.findByText('95,000,000')).toBeOnTheScreen();
  expect(await screen.findByText(/^Stale since/)).toBeOnTheScreen();
});

it('finds a market by its initial consonants', async () => {
  await launchApp();
  await screen.findByText('Ethereum');

  await typeText('Search name or symbol', 'ㅂㅌㅋㅇ');

  expect(screen.getByText('Bitcoin')).toBeOnTheScreen();
  expect(screen.queryByText('Ethereum')).toBeNull();
});

it('reorders the list by the selected sort', async () => {
  await recordTrades(exchange, [['95000000', '0.01']], 'btc_krw');
  await recordTrades(exchange, [['4400000', '1']], 'eth_krw');
  await launchApp();
  await screen.findByText('95,000,000');
  await waitFor(() => expect(getRowOffset('Bitcoin')).toBeGreaterThan(0));

  await pressControl('Sort by, 24h volume');
  await pressControl('Highest price', 'radio');

  await waitFor(() => expect(getRowOffset('Bitcoin')).toBe(0));
});

it('lists a trade under Trades', async () => {
  await executeTrade(exchange, '95000000');
  await openBtcMarket();

  await pressControl('Trades', 'tab');

  expect(
    await screen.findByLabelText(/, bought 0\.0100 at 95,000,000$/),
  ).toBeOnTheScreen();
});

it('disables Buy and says why when the market is halted', async () => {
  await openBtcMarket();
  await waitFor(() => expect(screen.getByLabelText('Buy')).toBeEnabled());

  await exchange.updateDocument('markets', 'btc_krw', { status: 'halted' });

  expect(await screen.findByText(/^Trading is halted/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Buy')).toBeDisabled();
});

it("lists only a visitor's favourites under Favourites", async () => {
  await openBtcMarket();
  await pressControl('Add to favourites');
  await pressControl('Back');

  await pressControl('Favourites', 'tab');

  expect(screen.getByText('Bitcoin')).toBeOnTheScreen();
  expect(screen.queryByText('Ethereum')).toBeNull();
});

it("adds a favourite to those of the account's other devices", async () => {
  const user = await exchange.createUser();
  const { userId } = user;
  await exchange.setDocument('preferences', {
    id: userId,
    userId,
    favouriteMarketIds: ['eth_krw'],
  });
  const app = await launchApp({ user });
  await pressControl('Favourites', 'tab');
  await screen.findByText('Ethereum');
  await app.navigate('MarketDetail', { marketId: 'btc_krw' });

  await pressControl('Add to favourites');

  const preferences = await waitUntil('the favourite is saved', async () => {
    const [match] = await exchange.readDocuments('preferences', [
      'favouriteMarketIds',
      'array-contains',
      'btc_krw',
    ]);
    return match;
  });
  expect(preferences.favouriteMarketIds).toEqual(['eth_krw', 'btc_krw']);
});

describe('the last price on a 390-point screen', () => {
  const defaultWindow = Dimensions.get('window');

  afterEach(() => Dimensions.set({ window: defaultWindow }));

  it.each([
    [32, 1],
    [24, 1.3],
  ])('has font size %d at font scale %d', async (fontSize, fontScale) => {
    Dimensions.set({
      window: { width: 390, height: 844, scale: 3, fontScale },
    });
    await executeTrade(exchange, '95000000');

    await openBtcMarket();

    await screen.findByText('High');
    expect(screen.getAllByText('95,000,000')[0]).toHaveStyle({ fontSize });
  });
});
