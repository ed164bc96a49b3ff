import { act, fireEvent, screen } from '@testing-library/react-native';
import { launchApp, type LaunchedApp } from '../../support/launchApp';
import { setUpEmulatorExchange } from '../../support/setUpEmulatorExchange';
import type { TestUser } from '../../support/TestExchange';
import { pasteValidCode } from '../auth/authActions';

const exchange = setUpEmulatorExchange();
let user: TestUser;
let app: LaunchedApp;

beforeEach(async () => {
  user = await exchange.createUser();
  app = await launchApp({ user });
  await app.navigate('SecuritySettings');
  fireEvent(
    await screen.findByLabelText('Biometric unlock'),
    'valueChange',
    true,
  );
  await pasteValidCode(app, exchange, user);
  await screen.findByText('3 of 3 protections are on');
  act(() => app.device.appState.setAppState('background'));
});

const returnToForeground = () =>
  act(async () => app.device.appState.setAppState('active'));

it('reopens the same screen after a successful prompt', async () => {
  await returnToForeground();

  expect(await screen.findByText('Change password')).toBeOnTheScreen();
  expect(app.device.keychain.promptCount).toBe(1);
});

it('stays locked after a cancelled prompt', async () => {
  app.device.keychain.promptResult = 'cancelled';

  await returnToForeground();

  expect(screen.getByText('Naru is locked')).toBeOnTheScreen();
  expect(screen.queryByText('Change password')).toBeNull();
});

it('falls back to Sign in after a keychain failure', async () => {
  app.device.keychain.promptResult = 'failed';

  await returnToForeground();

  expect(await screen.findByLabelText('Password')).toBeOnTheScreen();
});

it('is locked at launch', async () => {
  await launchApp({ user, device: app.device });

  expect(await screen.findByText('Naru is locked')).toBeOnTheScreen();
});

it('does not reopen a session that was idle for 30 minutes', async () => {
  app.services.clock.advanceTime(30 * 60_000);

  await returnToForeground();

  await screen.findByText('Signed out after 30 minutes idle');
  expect(app.device.keychain.promptCount).toBe(0);
});
