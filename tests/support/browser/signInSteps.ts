import type { TFunction } from 'i18next';
import { generateFreshCode } from '../../../dev/accounts/issueMfaCode';
import type { PreviewApp } from './PreviewApp';

export interface StepContext {
  app: PreviewApp;
  t: TFunction;
}

interface Login {
  email: string;
  password: string;
}

export const NEW_LOGIN: Login = {
  email: 'name@example.com',
  password: 'Ferry-at-dawn-72',
};

export async function fillField(
  { page }: PreviewApp,
  label: string,
  text: string,
) {
  await page
    .getByLabel(label, { exact: true })
    .filter({ visible: true })
    .fill(text);
}

/** Enters `code` in the open MFA sheet with one press, before it expires. */
export async function pasteMfaCode({ app, t }: StepContext, code: string) {
  await app.page.evaluate(
    text => window.previewControls.services.clipboard.setText(text),
    code,
  );
  await app.pressControl(t('auth.code.paste'));
}

/** From Sign in to the MFA prompt. */
export async function submitPassword({ app, t }: StepContext, login: Login) {
  await fillField(app, t('auth.email'), login.email);
  await fillField(app, t('auth.password'), login.password);
  await app.pressControl(t('common.signIn'));
}

/** From Sign up to MFA setup. */
export async function submitSignUp({ app, t }: StepContext, login = NEW_LOGIN) {
  await fillField(app, t('auth.email'), login.email);
  await fillField(app, t('auth.password'), login.password);
  await fillField(app, t('auth.signUp.confirmPassword'), login.password);
  await app.pressControl(t('auth.consent.agree'), 'checkbox');
  await app.pressControl(t('auth.createAccount'));
}

/** From MFA setup to the recovery codes, with a code from the key on screen. */
export async function confirmAuthenticator({ app, t }: StepContext) {
  await app.pressControl(t('auth.setup.openApp'));
  const uri = await app.page.evaluate(() =>
    window.previewControls.services.links.openedUrls.at(-1),
  );
  const secret = new URL(String(uri)).searchParams.get('secret');
  await app.pressControl(t('auth.setup.enterCode'));
  await pasteMfaCode(
    { app, t },
    await generateFreshCode({ clock: Date }, String(secret)),
  );
}

export async function confirmRecoveryCodes({ app, t }: StepContext) {
  await app.pressControl(t('auth.recoveryCodes.saved'), 'checkbox');
  await app.pressControl(t('common.done'));
}

/** From the first launch to "Your account is ready", signed in. */
export async function signUpAndEnroll(context: StepContext, login = NEW_LOGIN) {
  const { app, t } = context;
  await app.launch();
  await app.pressControl(t('auth.welcome.start'));
  await app.pressControl(t('auth.createAccount'));
  await submitSignUp(context, login);
  await confirmAuthenticator(context);
  await confirmRecoveryCodes(context);
}
