import { screen, waitFor } from '@testing-library/react-native';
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
