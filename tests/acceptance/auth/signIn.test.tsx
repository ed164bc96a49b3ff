import { act, screen } from '@testing-library/react-native';
import { listPasswordResetLinks } from '../../../dev/accounts/identityToolkit';
import { launchApp, type LaunchedApp } from '../../support/launchApp';
import {
  pressControl,
  typeOnKeypad,
  typeText,
} from '../../support/phoneActions';
import { setUpEmulatorExchange } from '../../support/setUpEmulatorExchange';
import type { TestUser } from '../../support/TestExchange';
import {
  confirmAuthenticator,
  confirmRecoveryCodes,
  pasteCode,
  pasteValidCode,
  submitPassword,
} from './authActions';

const exchange = setUpEmulatorExchange();
let user: TestUser;
let app: LaunchedApp;

beforeEach(async () => {
  user = await exchange.createUser({ email: 'name@example.com' });
  app = await launchApp();
  await app.navigate('Tabs', { screen: 'Account' });
  await pressControl('Sign in');
});

it('returns to the previous screen after the password and a code', async () => {
  await submitPassword({ ...user, email: ' Name@Example.com ' });
  await pasteValidCode(app, exchange, user);

  expect(await screen.findByText('Identity verified')).toBeOnTheScreen();
});

it('keeps the e-mail after a wrong password', async () => {
  await submitPassword({ ...user, password: 'wrong-password' });

  await screen.findByText('The e-mail or password is wrong.');
  expect(screen.getByLabelText('E-mail')).toHaveDisplayValue(user.email);
});

it('says that a disabled account is locked', async () => {
  await exchange.dependencies.auth.updateUser(user.userId, { disabled: true });

  await submitPassword(user);

  expect(await screen.findByText(/This account is locked/)).toBeOnTheScreen();
});

it('says that the device is offline', async () => {
  act(() => app.device.connectivity.setOnline(false));

  await submitPassword(user);

  expect(await screen.findByText(/You’re offline/)).toBeOnTheScreen();
});

it('shows the tries left after a wrong code', async () => {
  await submitPassword(user);

  await typeOnKeypad('000000');

  expect(
    await screen.findByText('Wrong code. Tries left: 4'),
  ).toBeOnTheScreen();
});

it('explains a pasted text that is not a code', async () => {
  await submitPassword(user);

  await pasteCode(app, 'hello');

  expect(
    await screen.findByText('That isn’t a 6-digit code.'),
  ).toBeOnTheScreen();
});

it('counts a lockout down, then offers the keypad again', async () => {
  await exchange.updateDocument('mfaCredentials', user.userId, {
    attempts: {
      signIn: { failureCount: 0, lockedUntil: Date.now() + 899_000 },
      action: { failureCount: 0 },
    },
  });
  await submitPassword(user);
  await screen.findByText(/^Try again in 14:\d\d$/);

  app.services.clock.advanceTime(15 * 60_000);

  expect(
    await screen.findByRole('button', { name: 'Paste' }),
  ).toBeOnTheScreen();
});

it('signs in with a recovery code and a new authenticator', async () => {
  await submitPassword(user);

  await pressControl('Use a recovery code');
  await typeText('Recovery code', String(user.recoveryCodes[0]).toLowerCase());
  await pressControl('Continue');
  await confirmAuthenticator(app);
  await confirmRecoveryCodes();

  expect(await screen.findByText('2-step on')).toBeOnTheScreen();
});

it('clears the failed attempt when the user goes to reset the password', async () => {
  await submitPassword({ ...user, password: 'wrong-password' });
  await screen.findByText('The e-mail or password is wrong.');

  await pressControl('Forgot password?');
  await screen.findByText('Reset your password');
  await pressControl('Back');

  expect(await screen.findByLabelText('Password')).toHaveDisplayValue('');
  expect(screen.queryByText('The e-mail or password is wrong.')).toBeNull();
});

it('sends a reset link to the address that was typed', async () => {
  // The emulator keeps unused links when its accounts are cleared.
  const earlierLinks = await listPasswordResetLinks();
  await typeText('E-mail', user.email);

  await pressControl('Forgot password?');
  await pressControl('Send reset link');
  await screen.findByText('Check your e-mail');

  expect(await listPasswordResetLinks()).toMatchObject([
    ...earlierLinks,
    { email: user.email },
  ]);
});
