import { issueMfaCode } from '../../dev/accounts/issueMfaCode';
import type { SignInResult } from '../../domain/auth/types';
import { HOUR_MS, MINUTE_MS } from '../../domain/time/duration';
import {
  NEW_LOGIN,
  fillField,
  pasteMfaCode,
} from '../support/browser/signInSteps';
import { placeOrder } from '../support/orderCommands';
import { test } from './fixtures';

const { email } = NEW_LOGIN;

test('visitor', async ({ app, t, captureScreen }) => {
  await app.open();
  await app.navigate('Tabs', { screen: 'Account' });
  await captureScreen('account-visitor', t('account.visitor.title'));
});

test('overview and settings', async ({ app, exchange, t, captureScreen }) => {
  const user = await exchange.createUser({ email });
  await app.open(user);
  await app.navigate('Tabs', { screen: 'Account' });
  await captureScreen('account', t('account.menu.alertCount', { count: 0 }));

  await exchange.updateDocument('users', user.userId, { kycState: 'none' });
  await captureScreen('account-unverified', t('account.identity.none'));

  await exchange.updateDocument('users', user.userId, {
    kycState: 'approved',
    frozenAt: 1,
    deletionRequestedAt: 1,
  });
  await captureScreen('account-restricted', t('account.frozenNotice'));

  await app.navigate('AppSettings');
  await captureScreen('settings', t('account.settings.priceColors'));

  await app.pressControl(t('account.signOut.action'));
  await captureScreen('sign-out', t('account.signOut.title'));
});

test('security', async ({ app, exchange, t, captureScreen }) => {
  await app.open(await exchange.createUser());
  await app.navigate('SecuritySettings');
  await captureScreen('security', t('account.biometrics.kinds.face'));

  await app.pressControl(t('account.freeze.title'));
  await captureScreen('security-freeze', t('account.freeze.confirmTitle'));
  await app.pressControl(t('common.cancel'));

  await app.navigate('MfaReplacement');
  await captureScreen('security-replace-mfa', t('account.replaceMfa.heading'));

  await app.navigate('SignInEventList');
  await captureScreen(
    'security-history-empty',
    t('account.history.emptyTitle'),
  );

  await app.setOnline(false);
  await app.navigate('DeviceList');
  await captureScreen('security-devices-offline', t('common.offlineTitle'));

  await app.navigate('PasswordChange');
  await fillField(app, t('account.password.field'), NEW_LOGIN.password);
  await captureScreen('security-password', t('auth.strength.strong'));
});

test('biometric lock', async ({ app, exchange, page, t, captureScreen }) => {
  const user = await exchange.createUser();
  await app.open(user);
  await app.navigate('SecuritySettings');
  await app.pressControl(t('account.biometrics.title'), 'switch');
  await pasteMfaCode(
    { app, t },
    await issueMfaCode(exchange.dependencies, user),
  );
  await captureScreen(
    'security-complete',
    t('account.security.summaryComplete'),
  );

  await page.evaluate(() =>
    window.previewControls.services.appState.setAppState('background'),
  );
  await captureScreen('biometric-lock', t('auth.lock.title'));
});

test('devices and history', async ({ app, exchange, t, captureScreen }) => {
  const user = await exchange.createUser();
  const { userId } = user;
  await exchange.updateDocument('sessions', user.sessionId, {
    deviceName: 'iPhone 16',
  });
  await exchange.setDocument('sessions', {
    id: 'session2',
    userId,
    deviceName: 'Galaxy Tab S10',
    createdAt: Date.now() - HOUR_MS,
    expiresAt: Date.now() + 20 * MINUTE_MS,
  });
  const results: SignInResult[] = [
    'signed_in',
    'wrong_code',
    'signed_in',
    'recovery_code_used',
    'locked',
  ];
  for (const [index, result] of results.entries()) {
    await exchange.setDocument('signInEvents', {
      id: `event${index}`,
      userId,
      deviceName: 'iPhone 16',
      result,
      createdAt: Date.now() - index * 17 * HOUR_MS,
    });
  }
  await app.open(user);

  await app.navigate('DeviceList');
  await captureScreen('security-devices', 'Galaxy Tab S10');

  await app.navigate('SignInEventList');
  await captureScreen('security-history', t('account.history.results.locked'));
});

test('deletion', async ({ app, exchange, t, captureScreen }) => {
  const user = await exchange.createUser({
    balances: { KRW: '1000000', BTC: '0.001', XRP: '0.3' },
  });
  await placeOrder(user);
  await app.open(user);
  await app.navigate('Deletion');
  await captureScreen('deletion', t('account.deletion.heading'));

  await app.pressControl(t('account.deletion.request'));
  await captureScreen('deletion-refused', t('account.deletion.balances'));

  await app.pressControl(t('account.deletion.forfeit'));
  await captureScreen('deletion-dust', t('account.deletion.forfeitWarning'));

  await app.setOnline(false);
  await pasteMfaCode({ app, t }, '481902');
  await captureScreen('mfa-offline', t('common.errors.offline'));
});
