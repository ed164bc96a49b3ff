import { screen } from '@testing-library/react-native';
import * as valuation from '../../../domain/portfolio/valuation';
import { launchApp, type LaunchedApp } from '../../support/launchApp';
import { pressControl } from '../../support/phoneActions';
import { recordTrades } from '../../support/recordTrades';
import { setUpEmulatorExchange } from '../../support/setUpEmulatorExchange';

const exchange = setUpEmulatorExchange();

afterEach(() => jest.restoreAllMocks());

/** Worth 2,068,400 KRW. */
async function openFundedWallet() {
  await recordTrades(exchange, [['4400000', '1']], 'eth_krw');
  await recordTrades(exchange, [['3142', '1']], 'xrp_krw');
  const user = await exchange.createUser({
    balances: { KRW: '1000000', ETH: '0.1', XRP: '200' },
    averageCosts: { ETH: '4000000', XRP: '3250' },
  });
  const app = await launchApp({ user });
  await app.navigate('Tabs', { screen: 'Wallet' });
  await screen.findByText('2,068,400 KRW');
  return app;
}

it('check 5: shows the unrealised P/L of 0.1 ETH as +40,000 KRW (+10.00%)', async () => {
  await openFundedWallet();

  expect(await screen.findByText('+40,000 KRW (+10.00%)')).toBeOnTheScreen();
});

it('draws no value chart before a value has been recorded', async () => {
  await openFundedWallet();

  await screen.findByText('0');

  expect(screen.queryByLabelText('Chart of your total value')).toBeNull();
});

it('updates the total when a price changes', async () => {
  await openFundedWallet();

  await recordTrades(exchange, [['4500000', '1']], 'eth_krw');

  expect(await screen.findByText('2,078,400 KRW')).toBeOnTheScreen();
});

it('renders only the row whose price changed', async () => {
  await openFundedWallet();
  await screen.findByText('440,000 KRW');
  // Each render of a row values its holding once.
  const valueHolding = jest.spyOn(valuation, 'valueHolding');

  await recordTrades(exchange, [['4500000', '1']], 'eth_krw');

  await screen.findByText('450,000 KRW');
  expect(valueHolding.mock.calls.map(([holding]) => holding.symbol)).toEqual([
    'ETH',
  ]);
});

describe('with balances hidden', () => {
  const PRIVATE_FIGURES = /2,068,400|1,000,000|4,000,000|40,000|0\.1|0\.095/;
  let app: LaunchedApp;

  beforeEach(async () => {
    app = await openFundedWallet();
    await pressControl('Hide balances');
  });

  it('shows no amount on Wallet', () => {
    expect(screen.queryAllByText(PRIVATE_FIGURES)).toHaveLength(0);
  });

  it('shows no amount on P/L', async () => {
    await pressControl('P/L');

    await screen.findByText('Allocation');
    expect(screen.queryAllByText(PRIVATE_FIGURES)).toHaveLength(0);
  });

  it('shows no amount on Asset Detail', async () => {
    await app.navigate('AssetDetail', { symbol: 'ETH' });

    await screen.findByText('Balance •••••');
    expect(screen.queryAllByText(PRIVATE_FIGURES)).toHaveLength(0);
  });

  it('shows no amount on Withdraw', async () => {
    await app.navigate('AssetDetail', { symbol: 'ETH' });

    await pressControl('Withdraw');

    await screen.findByText('Withdrawable now');
    expect(screen.queryAllByText(PRIVATE_FIGURES)).toHaveLength(0);
  });
});

it('names a coin that has no price instead of valuing it at zero', async () => {
  const user = await exchange.createUser({ balances: { ZIL: '500' } });
  const app = await launchApp({ user });

  await app.navigate('Tabs', { screen: 'Wallet' });

  expect(
    await screen.findByText('Leaves out ZIL: no price yet'),
  ).toBeOnTheScreen();
});
