import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import type { DevServices } from '../../../dev/environment/createDevServices';
import { SAMPLE_EVENTS } from '../../../dev/notifications/sampleEvents';
import { navigationRef } from '../../../src/navigation/navigationRef';
import { createInboxPushService } from '../../../src/services/push/createInboxPushService';
import { launchApp, type LaunchedApp } from '../../support/launchApp';
import { placeOrder } from '../../support/orderCommands';
import { setUpEmulatorExchange } from '../../support/setUpEmulatorExchange';
import type { TestUser } from '../../support/TestExchange';

const exchange = setUpEmulatorExchange();

const readDeviceTokens = () => exchange.readDocuments('deviceTokens');

/** Resolves once the app has registered, and so is listening for messages. */
async function launchRegisteredApp(
  user: TestUser,
  configure?: (services: DevServices) => unknown,
) {
  const app = await launchApp({ user, configure });
  app.device.localNotifications.permission = 'granted';
  await waitFor(async () => expect(await readDeviceTokens()).toHaveLength(1));
  return app;
}

function getDisplayedTitles({ device }: LaunchedApp) {
  return device.localNotifications.displayedNotifications.map(
    ({ title }) => title,
  );
}

describe('with the fake push service', () => {
  let app: LaunchedApp;

  beforeEach(async () => {
    app = await launchRegisteredApp(await exchange.createUser());
  });

  async function switchOffFills() {
    await app.navigate('NotificationSettings');
    fireEvent(
      await screen.findByLabelText('Order fills'),
      'valueChange',
      false,
    );
  }

  it('displays fills, transfers and league news', () => {
    app.services.push.emitSample('fill');
    app.services.push.emitSample('transfer');
    app.services.push.emitSample('league');

    expect(getDisplayedTitles(app)).toEqual([
      'BTC buy filled',
      'Deposit completed',
      'You’re ranked in Season 2',
    ]);
  });

  it('shows a toast until the user answers the permission prompt', async () => {
    app.device.localNotifications.permission = 'undetermined';

    app.services.push.emitSample('fill');

    expect(await screen.findByText('BTC buy filled')).toBeOnTheScreen();
  });

  it('does not display a kind that is switched off', async () => {
    await switchOffFills();

    app.services.push.emitSample('fill');
    app.services.push.emitSample('transfer');

    expect(getDisplayedTitles(app)).toEqual(['Deposit completed']);
  });

  it('saves the preferences with the device token', async () => {
    await switchOffFills();

    await waitFor(async () =>
      expect(await readDeviceTokens()).toMatchObject([
        {
          token: 'fake-push-token',
          prefs: { fills: false, transfers: true, league: true },
        },
      ]),
    );
  });

  it.each([
    ['fill', 'OrderReceipt', { orderId: 'sampleOrder' }],
    ['transfer', 'TransferDetail', { transferId: 'sampleTransfer' }],
    ['league', 'LeagueSeason', { seasonId: 'season-2' }],
  ] as const)(
    'a tap on a %s message opens %s',
    async (sampleName, name, params) => {
      const { localNotifications } = app.device;
      app.services.push.emitSample(sampleName);

      localNotifications.displayedNotifications.forEach(({ data }) =>
        localNotifications.tapNotification(data),
      );

      await waitFor(() =>
        expect(navigationRef.getCurrentRoute()).toMatchObject({ name, params }),
      );
    },
  );

  it('removes displayed notifications when the session ends', async () => {
    app.services.push.emitSample('fill');

    await app.services.auth.signOut();

    await waitFor(() => expect(getDisplayedTitles(app)).toEqual([]));
  });
});

it('displays a real fill through the production push service', async () => {
  const buyer = await exchange.createUser({ balances: { KRW: '1000000' } });
  const seller = await exchange.createUser({ balances: { BTC: '0.01' } });
  const app = await launchRegisteredApp(buyer, services =>
    Object.assign(services, { push: createInboxPushService(services) }),
  );

  await placeOrder(buyer, { side: 'buy', price: '95000000', qty: '0.01' });
  await placeOrder(seller, { side: 'sell', price: '95000000', qty: '0.01' });

  await waitFor(() =>
    expect(app.device.localNotifications.displayedNotifications).toMatchObject([
      { title: 'BTC buy filled', body: '0.01 BTC at 95,000,000 KRW' },
    ]),
  );
});

it('opens the screen of the notification that launched the app', async () => {
  const message = JSON.stringify({ id: 'row1', event: SAMPLE_EVENTS.league });

  await launchRegisteredApp(await exchange.createUser(), services =>
    services.localNotifications.tapNotification({ message }),
  );

  await waitFor(() =>
    expect(navigationRef.getCurrentRoute()?.name).toBe('LeagueSeason'),
  );
});
