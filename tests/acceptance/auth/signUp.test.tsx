import { screen } from '@testing-library/react-native';
import { launchApp, type LaunchedApp } from '../../support/launchApp';
import { pressControl, typeText } from '../../support/phoneActions';
import { setUpEmulatorExchange } from '../../support/setUpEmulatorExchange';
import {
  confirmAuthenticator,
  confirmRecoveryCodes,
  submitPassword,
} from './authActions';

const LOGIN = { email: 'name@example.com', password: 'Ferry-at-dawn-72' };

const exchange = setUpEmulatorExchange();
let app: LaunchedApp;

beforeEach(async () => {
  app = await launchApp();
  await app.navigate('SignIn');
});

async function submitSignUp() {
  await pressControl('Create account');
  await typeText('Confirm password', LOGIN.password);
  await typeText('Password', LOGIN.password);
  await typeText('E-mail', LOGIN.email);
  await pressControl(/^I agree/, 'checkbox');
  await pressControl('Create account');
}

it('goes from sign-up through MFA setup to a ready account', async () => {
  await submitSignUp();
  await confirmAuthenticator(app);
  await confirmRecoveryCodes();

  expect(await screen.findByText('Your account is ready')).toBeOnTheScreen();
});

it("shows every field's error at once", async () => {
  await pressControl('Create account');
  await typeText('Confirm password', 'other');

  await pressControl('Create account');

  expect(
    await screen.findByText('Enter your e-mail address.'),
  ).toBeOnTheScreen();
  expect(screen.getByText('Use at least 10 characters.')).toBeOnTheScreen();
  expect(screen.getByText('The two passwords don’t match.')).toBeOnTheScreen();
  expect(screen.getByText('Please agree to continue.')).toBeOnTheScreen();
});

it('says that the e-mail already has an account', async () => {
  await exchange.createUser({ email: LOGIN.email });

  await submitSignUp();

  expect(await screen.findByText(/already has an account/)).toBeOnTheScreen();
});

it('resumes an interrupted sign-up at the consent', async () => {
  await exchange.dependencies.auth.createUser(LOGIN);

  await submitPassword(LOGIN);
  await pressControl(/^I agree/, 'checkbox');
  await pressControl('Continue');

  expect(
    await screen.findByText('Set up your authenticator'),
  ).toBeOnTheScreen();
});

it('says when no authenticator app is installed', async () => {
  app.device.links.result = 'unsupported';
  await submitSignUp();

  await pressControl('Open authenticator app');

  expect(
    await screen.findByText(/No authenticator app is installed/),
  ).toBeOnTheScreen();
});

it('stays on the recovery codes until they are saved', async () => {
  await submitSignUp();
  await confirmAuthenticator(app);

  await pressControl('Back');

  expect(await screen.findByText(/Save the codes first/)).toBeOnTheScreen();
});
