import { CALL_TIMEOUT_MS } from '../../client/createCallFunction';
import type { RootRoutes } from '../../src/navigation/routes';
import { expect } from '../support/browser/fixtures';
import type { PreviewApp } from '../support/browser/PreviewApp';
import { test } from './fixtures';

type Route = {
  [Name in keyof RootRoutes]: { name: Name; params?: RootRoutes[Name] };
}[keyof RootRoutes];

/** Keyed by the screenshot's file name. */
type RouteTable = Record<string, Route>;

const VERIFIED_USER_ROUTES: RouteTable = {
  wallet: { name: 'Tabs', params: { screen: 'Wallet' } },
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

async function visitRoutes(
  app: PreviewApp,
  routes: RouteTable,
  captureRoute: (fileName: string) => Promise<void>,
) {
  for (const [fileName, route] of Object.entries(routes)) {
    await app.navigate('Tabs', { screen: 'Markets' });
    await app.navigate(route.name, route.params);
    await captureRoute(fileName);
  }
}

test.describe('routes without their data', () => {
  // Caches only the user document, so that each route shows its own state.
  // `app.open` would also cache the balances, which Markets reads.
  test.beforeEach(async ({ app, exchange, page, t }) => {
    await page.clock.install();
    const { customToken } = await exchange.createUser();
    await app.launch();
    await page.evaluate(
      token =>
        window.previewControls.services.auth.signInWithCustomToken(token),
      customToken,
    );
    await app.navigate('Statements');
    await expect(page.getByText(t('wallet.statements.export'))).toBeVisible();
  });

  test('loading', async ({ app, captureScreen, page }) => {
    // Firestore queries and callable functions are both POST requests.
    await page.route('**', route =>
      route.request().method() === 'POST' ? undefined : route.continue(),
    );
    // After 10 s without a response, Firestore would fail a read at once.
    await page.evaluate(() => {
      window.previewControls.services.database.readQuery = () =>
        new Promise(() => undefined);
    });
    await visitRoutes(app, DATA_ROUTES, fileName =>
      captureScreen(`loading/${fileName}`, page.getByRole('progressbar')),
    );
  });

  test('error', async ({ app, captureScreen, page, t }) => {
    await app.setNetworkMode('cut');
    await visitRoutes(app, DATA_ROUTES, async fileName => {
      const retryButton = page.getByRole('button', { name: t('common.retry') });
      await expect(
        page.getByRole('progressbar').or(retryButton).first(),
      ).toBeVisible();
      await page.clock.fastForward(CALL_TIMEOUT_MS);
      await captureScreen(`error/${fileName}`, retryButton);
    });
  });

  test('offline', async ({ app, captureScreen, t }) => {
    await app.setOnline(false);
    await visitRoutes(app, DATA_ROUTES, fileName =>
      captureScreen(`offline/${fileName}`, t('common.errors.offline')),
    );
  });
});

test('routes that need a sign-in', async ({ app, captureScreen, t }) => {
  await app.open();
  await visitRoutes(app, SIGNED_IN_USER_ROUTES, fileName =>
    captureScreen(`signed-out/${fileName}`, t('common.signInTitle')),
  );
});

test('routes that need a verified identity', async ({
  app,
  captureScreen,
  exchange,
  t,
}) => {
  await app.open(await exchange.createUser({ kycState: 'none' }));
  await visitRoutes(app, VERIFIED_USER_ROUTES, fileName =>
    captureScreen(`unverified/${fileName}`, t('kyc.prompt.none.title')),
  );
});
