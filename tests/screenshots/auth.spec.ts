import {
  NEW_LOGIN,
  confirmAuthenticator,
  confirmRecoveryCodes,
  fillField,
  pasteMfaCode,
  submitPassword,
  submitSignUp,
} from '../support/browser/signInSteps';
import { test } from './fixtures';

test('welcome', async ({ app, page, t, captureScreen }) => {
  await app.launch();
  await captureScreen(
    'welcome-drifting',
    t('auth.welcome.pages.markets.message'),
  );

  // The first drag stops the drift, on whichever card it has reached.
  const strip = page.getByRole('slider');
  for (const dragCount of [1, 2, 3, 4]) {
    await strip.dragTo(strip, {
      sourcePosition: { x: 260, y: 80 },
      targetPosition: { x: 90, y: 80 },
      steps: 30,
    });
    await captureScreen(`welcome-${dragCount}`, strip);
  }
});

test('sign-in', async ({ app, exchange, t, captureScreen }) => {
  const user = await exchange.createUser({ email: NEW_LOGIN.email });
  await app.open();
  await app.navigate('SignIn');
  await captureScreen('sign-in', t('auth.signIn.forgotPassword'));

  await submitPassword({ app, t }, NEW_LOGIN);
  await captureScreen('sign-in-refused', t('auth.errors.credentials_wrong'));

  await submitPassword({ app, t }, user);
  await app.typeOnKeypad('481');
  await captureScreen('mfa-prompt', t('auth.code.instruction'));

  await pasteMfaCode({ app, t }, '000000');
  await captureScreen(
    'mfa-wrong-code',
    t('auth.errors.mfa_code_wrong', { remainingAttemptCount: 4 }),
  );

  await exchange.updateDocument('mfaCredentials', user.userId, {
    attempts: { signIn: { failureCount: 4 }, action: { failureCount: 0 } },
  });
  await pasteMfaCode({ app, t }, '000000');
  await captureScreen('mfa-locked', t('auth.code.lockedTitle'));

  await app.pressControl(t('common.close'));
  await app.navigate('MfaRecovery');
  await captureScreen('mfa-recovery', t('auth.recovery.message'));
});

test('password reset', async ({ app, t, captureScreen }) => {
  await app.open();
  await app.navigate('PasswordReset', { email: NEW_LOGIN.email });
  await captureScreen('password-reset', t('auth.reset.message'));

  await app.pressControl(t('auth.reset.send'));
  await captureScreen('password-reset-sent', t('auth.reset.sentTitle'));
});

test('sign-up', async ({ app, t, captureScreen }) => {
  await app.open();
  await app.navigate('Consent');
  await captureScreen('sign-up-consent', t('auth.consent.message'));

  await app.navigate('SignUp');
  await captureScreen('sign-up', t('auth.signUp.message'));

  await fillField(app, t('auth.password'), 'short');
  await app.pressControl(t('auth.createAccount'));
  await captureScreen('sign-up-errors', t('auth.errors.consent_required'));

  await submitSignUp({ app, t });
  await captureScreen('mfa-setup', t('auth.setup.title'));

  await confirmAuthenticator({ app, t });
  await captureScreen('mfa-recovery-codes', t('auth.recoveryCodes.title'));

  await confirmRecoveryCodes({ app, t });
  await captureScreen('account-ready', t('auth.ready.title'));
});
