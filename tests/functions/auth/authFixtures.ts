import type { DevAccount } from '../../../dev/accounts/createAccount';
import {
  confirmPasswordReset,
  signInWithCustomToken,
} from '../../../dev/accounts/identityToolkit';
import { getRemainingStepMs } from '../../../dev/accounts/totpStep';
import { waitUntil } from '../../../dev/environment/waitUntil';
import { createCallFunction } from '../../../dev/server/createCallFunction';
import type { CallFunction } from '../../../domain/contract';
import {
  toRefusalError,
  type RefusalError,
} from '../../../domain/core/RefusalError';
import { generateTotpCode } from '../../../functions/src/auth/totp';
import type { HostedExchange } from '../../support/startHostedExchange';

export const WRONG_CODE = '000000';

/** Moves the clock to the start of the next step, and returns its code. */
export function generateNextCode({ clock }: HostedExchange, secret: string) {
  clock.advanceTime(getRemainingStepMs(clock.now()));
  return generateTotpCode(secret, clock.now());
}

export function verifyCode(call: CallFunction, code: string) {
  return call('mfaVerify', { code, deviceName: 'Test phone' });
}

export async function createSessionClient(
  exchange: HostedExchange,
  { customToken }: { customToken: string },
): Promise<CallFunction> {
  const idToken = await signInWithCustomToken(customToken);
  return createCallFunction(exchange.functionsUrl, idToken);
}

/** Signs in with the password and a code, as the app does. */
export async function signIn(exchange: HostedExchange, account: DevAccount) {
  const call = await exchange.signInWithPasswordOnly(account);
  const code = generateNextCode(exchange, account.totpSecret);
  return createSessionClient(exchange, await verifyCode(call, code));
}

/** Sends requests one after another, and returns the refusals among them. */
export async function collectRefusals(
  requestCount: number,
  sendRequest: () => Promise<unknown>,
): Promise<RefusalError[]> {
  const refusals: RefusalError[] = [];
  for (let index = 0; index < requestCount; index++) {
    await sendRequest().catch(error => refusals.push(toRefusalError(error)));
  }
  return refusals;
}

export async function readMailSubjects(exchange: HostedExchange) {
  const outbox = await exchange.readDocuments('mailOutbox');
  return outbox.map(mail => mail.subject);
}

/** Resets the password through an e-mail link, which calls no function. */
export async function resetPasswordInAuth(
  { dependencies: { auth } }: HostedExchange,
  { userId, email, password }: DevAccount,
) {
  const { metadata } = await auth.getUser(userId);
  await waitUntil(
    'the Auth user is past its 2 s creation tolerance',
    () => Date.now() >= Date.parse(metadata.creationTime) + 3000,
  );
  await confirmPasswordReset(
    await auth.generatePasswordResetLink(email),
    password,
  );
}
