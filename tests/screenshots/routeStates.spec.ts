import { CALL_TIMEOUT_MS } from '../../client/createCallFunction';
import type { RootRoutes } from '../../src/navigation/routes';
import { test } from './fixtures';

type Route = {
  [Name in keyof RootRoutes]: { name: Name; params?: RootRoutes[Name] };
}[keyof RootRoutes];

/** Keyed by the prefix of the file name. */
type RouteTable = Record<string, Route>;

const VERIFIED_USER_ROUTES: RouteTable = {
  deposit: { name: 'DepositInstructions', params: { symbol: 'BTC' } },
  withdrawal: { name: 'WithdrawalForm', params: { symbol: 'BTC' } },
  bank: { name: 'BankAccount' },
};

const SIGNED_IN_USER_ROUTES: RouteTable = {
  ...VERIFIED_USER_ROUTES,
  orders: { name: 'Tabs', params: { screen: 'Orders' } },
  'transfer-list': { name: 'TransferList' },
  transfer: { name: 'TransferDetail', params: { transferId: 'transfer-1' } },
  'address-book': { name: 'AddressBook' },
  asset: { name: 'AssetDetail', params: { symbol: 'BTC' } },
  'profit-loss': { name: 'ProfitLoss' },
  inbox: { name: 'Inbox' },
  'price-alerts': { name: 'PriceAlerts' },
  enquiries: { name: 'EnquiryList' },
};

const DATA_ROUTES: RouteTable = {
  ...SIGNED_IN_USER_ROUTES,
  fees: { name: 'FeePlan' },
  support: { name: 'Support' },
  'league-season': { name: 'LeagueSeason', params: { seasonId: 'season-1' } },
  // No control of a visitor leads to the remaining routes.
  'order-receipt': { name: 'OrderReceipt', params: { orderId: 'order-1' } },
  enquiry: { name: 'EnquiryDetail', params: { enquiryId: 'enquiry-1' } },
  devices: { name: 'DeviceList' },
  'sign-in-history': { name: 'SignInEventList' },
};

test('routes whose data does not arrive', async ({
  app,
  captureScreen,
  exchange,
  page,
  t,
}) => {
  test.slow();
  await page.clock.install();
  await app.open(await exchange.createUser());
  await page.getByText(t('markets.noTrades')).first().waitFor();
  await app.setNetworkMode('cut');

  for (const [prefix, route] of Object.entries(DATA_ROUTES)) {
    await app.navigate(route.name, route.params);
    await captureScreen(`loading/${prefix}`, page.getByRole('progressbar'));
    await page.clock.fastForward(CALL_TIMEOUT_MS);
    await captureScreen(`error/${prefix}`, t('common.retry'));
    await app.navigate('Tabs', { screen: 'Markets' });
  }
});

test('routes opened offline', async ({
  app,
  captureScreen,
  exchange,
  page,
  t,
}) => {
  await app.open(await exchange.createUser());
  await page.getByText(t('markets.noTrades')).first().waitFor();
  await app.setOnline(false);

  for (const [prefix, route] of Object.entries(DATA_ROUTES)) {
    await app.navigate(route.name, route.params);
    await captureScreen(`offline/${prefix}`, t('common.errors.offline'));
    await app.navigate('Tabs', { screen: 'Markets' });
  }
});

test('private routes of a visitor', async ({ app, captureScreen, t }) => {
  await app.open();

  for (const [prefix, route] of Object.entries(SIGNED_IN_USER_ROUTES)) {
    await app.navigate(route.name, route.params);
    await captureScreen(`signed-out/${prefix}`, t('common.signInTitle'));
    await app.navigate('Tabs', { screen: 'Markets' });
  }
});

test('routes that need a verified identity', async ({
  app,
  captureScreen,
  exchange,
  t,
}) => {
  await app.open(await exchange.createUser({ kycState: 'none' }));

  for (const [prefix, route] of Object.entries(VERIFIED_USER_ROUTES)) {
    await app.navigate(route.name, route.params);
    await captureScreen(`unverified/${prefix}`, t('kyc.prompt.none.title'));
  }
});
