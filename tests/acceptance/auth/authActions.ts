import { screen } from '@testing-library/react-native';
import {
  generateFreshCode,
  issueMfaCode,
} from '../../../dev/accounts/issueMfaCode';
import type { LaunchedApp } from '../../support/launchApp';
import { pressControl, typeText } from '../../support/phoneActions';
import type { TestExchange } from '../../support/TestExchange';

export async function submitPassword(login: {
  email: string;
  password: string;
}) {
  await typeText('E-mail', login.email);
  await typeText('Password', login.password);
  await pressControl('Sign in');
}

export async function pasteCode({ device }: LaunchedApp, code: string) {
  device.clipboard.setText(code);
  await pressControl('Paste');
}

/** Waits for the MFA sheet first, so that the code is fresh when it is sent. */
export async function pasteValidCode(
  app: LaunchedApp,
  exchange: TestExchange,
  user: { userId: string },
) {
  await screen.findByRole('button', { name: 'Paste' });
  await pasteCode(app, await issueMfaCode(exchange.dependencies, user));
}

/** Copies the setup key, and enters its code as an authenticator app would. */
export async function confirmAuthenticator(app: LaunchedApp) {
  await pressControl('Copy Setup key');
  const secret = await app.device.clipboard.getText();
  await pressControl('Enter the 6-digit code');
  await pasteCode(app, await generateFreshCode({ clock: Date }, secret));
  await screen.findByText('Save your recovery codes');
}

export async function confirmRecoveryCodes() {
  await pressControl('I’ve saved these codes somewhere safe', 'checkbox');
  await pressControl('Done');
}
