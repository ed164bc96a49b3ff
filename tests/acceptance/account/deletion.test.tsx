import { screen } from '@testing-library/react-native';
import { launchApp } from '../../support/launchApp';
import { pressControl } from '../../support/phoneActions';
import { setUpEmulatorExchange } from '../../support/setUpEmulatorExchange';
import { pasteValidCode } from '../auth/authActions';

const exchange = setUpEmulatorExchange();

async function requestDeletion(balances: Record<string, string>) {
  const user = await exchange.createUser({ balances });
  const app = await launchApp({ user });
  await app.navigate('AppSettings');
  await pressControl('Delete my data');
  await pressControl('Request deletion');
  return { user, app };
}

it('check 12: refuses deletion while the user holds 0.001 BTC', async () => {
  const { user } = await requestDeletion({ BTC: '0.001' });

  expect(
    await screen.findByText(/withdraw or convert balances first\./),
  ).toBeOnTheScreen();
  expect(await exchange.readDocument('users', user.userId)).not.toHaveProperty(
    'deletionRequestedAt',
  );
});

it('flags an empty account and signs the user out', async () => {
  const { user, app } = await requestDeletion({});

  await pasteValidCode(app, exchange, user);

  await screen.findByText('Deletion requested');
  expect(await exchange.readDocument('users', user.userId)).toHaveProperty(
    'deletionRequestedAt',
  );
});

it('forfeits dust as a separate step', async () => {
  const { user, app } = await requestDeletion({ KRW: '420' });

  await pressControl('Give up small balances');
  await pasteValidCode(app, exchange, user);

  await screen.findByRole('button', { name: 'Request deletion' });
  expect(await exchange.readBalance(user, 'KRW')).toMatchObject({
    available: '0',
  });
});
