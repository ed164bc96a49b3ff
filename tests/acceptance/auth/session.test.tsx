import {
  act,
  fireEvent,
  screen,
  userEvent,
  waitFor,
} from '@testing-library/react-native';
import { MINUTE_MS } from '../../../domain/time/duration';
import { launchApp, type LaunchedApp } from '../../support/launchApp';
import { pressControl } from '../../support/phoneActions';
import { setUpEmulatorExchange } from '../../support/setUpEmulatorExchange';
import type { TestUser } from '../../support/TestExchange';
import { pasteValidCode, submitPassword } from './authActions';

const exchange = setUpEmulatorExchange();
let user: TestUser;
let app: LaunchedApp;

beforeEach(async () => {
  user = await exchange.createUser();
  app = await launchApp({ user });
  await app.navigate('Tabs', { screen: 'Account' });
  await screen.findByText(user.email);
});

function returnFromBackground(elapsedMs: number) {
  act(() => app.device.appState.setAppState('background'));
  app.services.clock.advanceTime(elapsedMs);
  act(() => app.device.appState.setAppState('active'));
}

const touchScreen = () =>
  fireEvent(screen.getByText(user.email), 'startShouldSetResponderCapture');

async function signOut() {
  await pressControl('Settings');
  await pressControl('Sign out');
  await pressControl('Sign out now');
}

const expectDocumentCount = (
  collection: 'sessions' | 'deviceTokens',
  count: number,
) =>
  waitFor(async () =>
    expect(await exchange.readDocuments(collection)).toHaveLength(count),
  );

it('deletes the session and the device token at sign-out', async () => {
  await expectDocumentCount('deviceTokens', 1);

  await signOut();

  await expectDocumentCount('sessions', 0);
  await expectDocumentCount('deviceTokens', 0);
});

it('shows nothing of the previous user to the next one', async () => {
  const nextUser = await exchange.createUser();
  await signOut();

  await app.navigate('Tabs', { screen: 'Account' });
  await pressControl('Sign in');
  await submitPassword(nextUser);
  await pasteValidCode(app, exchange, nextUser);

  await screen.findByText(nextUser.email);
  expect(
    screen.queryByText(user.email, { includeHiddenElements: true }),
  ).toBeNull();
});

it('signs out when another device revokes the session', async () => {
  const otherDevice = await exchange.openSession(user);

  await otherDevice.call('revokeSession', { sessionId: user.sessionId });

  await screen.findByText('This device was signed out');
  expect(screen.queryByText(user.email)).toBeNull();
});

it('signs out after 30 idle minutes', async () => {
  returnFromBackground(30 * MINUTE_MS);

  await screen.findByText('Signed out after 30 minutes idle');
  await expectDocumentCount('sessions', 0);
});

it('counts the idle time from the last touch', () => {
  returnFromBackground(29 * MINUTE_MS);
  touchScreen();

  returnFromBackground(29 * MINUTE_MS);

  expect(screen.getByText(user.email)).toBeOnTheScreen();
});

it('counts the idle time from the last typed character', async () => {
  await app.navigate('Tabs', { screen: 'Markets' });
  const searchField = await screen.findByLabelText('Search name or symbol');
  returnFromBackground(20 * MINUTE_MS);
  await userEvent.type(searchField, 'b', { skipPress: true });

  returnFromBackground(20 * MINUTE_MS);

  await app.navigate('Tabs', { screen: 'Account' });
  expect(await screen.findByText(user.email)).toBeOnTheScreen();
});

it('extends the session on the server after a touch', async () => {
  await exchange.updateDocument('sessions', user.sessionId, {
    expiresAt: Date.now() + 5 * MINUTE_MS,
  });
  app.services.clock.advanceTime(2 * MINUTE_MS);

  touchScreen();

  await waitFor(async () => {
    const session = await exchange.readDocument('sessions', user.sessionId);
    expect(session?.expiresAt).toBeGreaterThan(Date.now() + 29 * MINUTE_MS);
  });
});

it('counts idle time across a restart', async () => {
  returnFromBackground(MINUTE_MS);
  touchScreen();

  await launchApp({
    user,
    device: app.device,
    configure: ({ clock }) => clock.advanceTime(31 * MINUTE_MS),
  });

  await expectDocumentCount('sessions', 0);
});
