import { screen } from '@testing-library/react-native';
import { launchApp, type LaunchedApp } from '../../support/launchApp';
import { pressControl, typeText } from '../../support/phoneActions';
import { setUpEmulatorExchange } from '../../support/setUpEmulatorExchange';
import type { TestUser } from '../../support/TestExchange';
import {
  confirmAuthenticator,
  confirmRecoveryCodes,
  pasteValidCode,
} from '../auth/authActions';

const exchange = setUpEmulatorExchange();
let user: TestUser;
let app: LaunchedApp;

beforeEach(async () => {
  user = await exchange.createUser();
  app = await launchApp({ user });
  await app.navigate('SecuritySettings');
});

it('stays signed in after changing the password', async () => {
  await pressControl('Change password');
  await typeText('New password', 'Ferry-at-dawn-72');
  await typeText('Confirm password', 'Ferry-at-dawn-72');
  await pressControl('Continue');
  await pasteValidCode(app, exchange, user);

  expect(await screen.findByText(/^Last changed/)).toBeOnTheScreen();
});

it('replaces the authenticator', async () => {
  await pressControl('Replace authenticator');
  await pressControl('Continue');
  await pasteValidCode(app, exchange, user);
  await confirmAuthenticator(app);
  await confirmRecoveryCodes();

  expect(await screen.findByText('Authenticator replaced')).toBeOnTheScreen();
});

it('signs another device out', async () => {
  const { sessionId } = await exchange.openSession(user);
  await exchange.updateDocument('sessions', sessionId, {
    deviceName: 'Tablet',
  });

  await pressControl('Signed-in devices');
  await pressControl('Sign out Tablet');

  await screen.findByText('No other device is signed in.');
  expect(await exchange.readDocument('sessions', sessionId)).toBeUndefined();
});

it('lists a wrong code in the sign-in history', async () => {
  const call = await exchange.signInWithPasswordOnly(user);
  await expect(
    call('mfaVerify', { code: '000000', deviceName: 'Tablet' }),
  ).rejects.toThrow('mfa_code_wrong');

  await pressControl('Sign-in history');

  expect(await screen.findByText('Wrong code')).toBeOnTheScreen();
});

it('freezes the account without a code', async () => {
  await pressControl('Freeze my account');
  await pressControl('Freeze now');

  expect(await screen.findByText('Account frozen')).toBeOnTheScreen();
});
