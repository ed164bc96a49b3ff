import { screen, waitFor } from '@testing-library/react-native';
import type { CollectionName } from '../../../domain/contract';
import {
  injectListenerFaults,
  type ListenerFaults,
} from '../../support/injectListenerFaults';
import { launchApp } from '../../support/launchApp';
import {
  observeDatabase,
  type DatabaseUsage,
} from '../../support/observeDatabase';
import { pressControl } from '../../support/phoneActions';
import { setUpEmulatorExchange } from '../../support/setUpEmulatorExchange';

const exchange = setUpEmulatorExchange();

it('keeps only the session listener when every data screen is hidden', async () => {
  const user = await exchange.createUser({ balances: { KRW: '1000000' } });
  let usage: DatabaseUsage;
  const app = await launchApp({
    user,
    configure: services => (usage = observeDatabase(services)),
  });
  for (const tab of ['Orders', 'Wallet', 'League', 'Account', 'Markets']) {
    await pressControl(tab, 'tab');
  }
  await pressControl(/^Bitcoin, /);
  await screen.findByText('The order book is empty');

  await app.navigate('AppSettings');

  await waitFor(() =>
    expect(usage.listWatchedCollections()).toEqual(['sessions']),
  );
});

it('offers a retry above the last book after its listener fails', async () => {
  let faults: ListenerFaults;
  await launchApp({
    configure: services =>
      (faults = injectListenerFaults(services, 'orderbook')),
  });
  await pressControl(/^Bitcoin, /);
  await screen.findByText('The order book is empty');

  faults.startFailures();

  expect(await screen.findByLabelText('Try again')).toBeOnTheScreen();
  expect(screen.getByText('The order book is empty')).toBeOnTheScreen();
});

describe('the order ticket', () => {
  const PAUSED_MESSAGE = 'Orders are paused until prices are live again.';
  let faults: ListenerFaults;

  async function openTicket(targetCollection: CollectionName) {
    await launchApp({
      user: await exchange.createUser(),
      configure: services =>
        (faults = injectListenerFaults(services, targetCollection)),
    });
    await pressControl(/^Bitcoin, /);
    await pressControl('Buy');
    await screen.findByLabelText('Confirm buy');
  }

  it.each(['orderbook', 'balances', 'orders'] as const)(
    'cannot confirm while its %s listener fails',
    async collection => {
      await openTicket(collection);

      faults.startFailures();

      expect(await screen.findByText(PAUSED_MESSAGE)).toBeOnTheScreen();
      expect(screen.queryByLabelText('Confirm buy')).toBeNull();
    },
  );

  it('can confirm again once a failed listener has reopened', async () => {
    await openTicket('orderbook');
    faults.startFailures();
    await screen.findByText(PAUSED_MESSAGE);

    faults.stopFailures();

    expect(await screen.findByLabelText('Confirm buy')).toBeOnTheScreen();
  });
});
