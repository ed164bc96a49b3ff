import { signInWithPassword } from '../../../dev/accounts/identityToolkit';
import { DEV_PROJECT_ID } from '../../../dev/environment/ports';
import { createCallFunction } from '../../../dev/server/createCallFunction';
import type { CallFunction } from '../../../domain/contract';
import { toRefusalError } from '../../../domain/core/RefusalError';
import { generateTotpCode } from '../../../functions/src/auth/totp';
import { setUpHostedExchange } from '../../support/setUpHostedExchange';
import { startHostedExchange } from '../../support/startHostedExchange';
import type { TestUser } from '../../support/TestExchange';
import {
  WRONG_CODE,
  collectRefusals,
  generateNextCode,
  readMailSubjects,
  signIn,
  verifyCode,
} from './authFixtures';

const exchange = setUpHostedExchange(startHostedExchange);
let user: TestUser;
let passwordClient: CallFunction;

beforeEach(async () => {
  user = await exchange.createUser();
  passwordClient = await exchange.signInWithPasswordOnly(user);
});

const sendCorrectCode = () =>
  verifyCode(passwordClient, generateNextCode(exchange, user.totpSecret));

const sendWrongCodes = (count: number) =>
  collectRefusals(count, () => verifyCode(passwordClient, WRONG_CODE));

/** Loads the server again, so that the two share no in-process queue. */
async function startSecondInstance() {
  jest.resetModules();
  const { initializeApp } = await import('firebase-admin/app');
  initializeApp({ projectId: DEV_PROJECT_ID });
  const { startFunctionsHost } =
    await import('../../../dev/server/startFunctionsHost');
  return startFunctionsHost(exchange.dependencies);
}

it('opens a session for a correct code', async () => {
  const call = await signIn(exchange, user);

  await expect(call('extendSession', {})).resolves.toHaveProperty('expiresAt');
});

it('accepts a code once', async () => {
  const code = generateNextCode(exchange, user.totpSecret);

  const refusals = await collectRefusals(2, () =>
    verifyCode(passwordClient, code),
  );

  expect(refusals).toMatchObject([{ code: 'mfa_code_used' }]);
});

it.each([
  ['mfa_code_expired', -30_000],
  ['mfa_code_early', 30_000],
])(
  'refuses with %s without counting a failure',
  async (expectedCode, offsetMs) => {
    generateNextCode(exchange, user.totpSecret);
    exchange.clock.advanceTime(5000);
    const code = generateTotpCode(
      user.totpSecret,
      exchange.clock.now() + offsetMs,
    );

    await expect(verifyCode(passwordClient, code)).rejects.toMatchObject({
      code: expectedCode,
    });

    expect(await sendWrongCodes(1)).toMatchObject([
      { details: { remainingAttemptCount: 4 } },
    ]);
  },
);

it('counts down the remaining attempts and locks on the fifth wrong code', async () => {
  expect(await sendWrongCodes(5)).toMatchObject([
    { code: 'mfa_code_wrong', details: { remainingAttemptCount: 4 } },
    { code: 'mfa_code_wrong', details: { remainingAttemptCount: 3 } },
    { code: 'mfa_code_wrong', details: { remainingAttemptCount: 2 } },
    { code: 'mfa_code_wrong', details: { remainingAttemptCount: 1 } },
    { code: 'mfa_locked' },
  ]);
});

it('refuses a correct code 14 minutes into a lockout', async () => {
  await sendWrongCodes(5);

  exchange.clock.advanceTime(14 * 60_000);

  await expect(sendCorrectCode()).rejects.toMatchObject({ code: 'mfa_locked' });
});

it('accepts a correct code 15 minutes after a lockout', async () => {
  await sendWrongCodes(5);

  exchange.clock.advanceTime(15 * 60_000);

  await expect(sendCorrectCode()).resolves.toHaveProperty('customToken');
});

it('restarts the count after a correct code', async () => {
  await sendWrongCodes(4);

  await sendCorrectCode();

  expect(await sendWrongCodes(1)).toMatchObject([
    { details: { remainingAttemptCount: 4 } },
  ]);
});

it('reports the lockout to another device before it sends a code', async () => {
  const refusals = await sendWrongCodes(5);
  const otherDevice = await exchange.signInWithPasswordOnly(user);

  expect(await otherDevice('getSignInStep', {})).toEqual({
    step: 'code',
    lockedUntil: refusals[4]?.details.retryAt,
  });
});

it('gives 20 concurrent wrong codes 5 tries', async () => {
  const errorCodes = await Promise.all(
    Array.from({ length: 20 }, () =>
      verifyCode(passwordClient, WRONG_CODE).catch(
        error => toRefusalError(error).code,
      ),
    ),
  );

  expect(errorCodes.filter(code => code === 'mfa_code_wrong')).toHaveLength(4);
  expect(errorCodes.filter(code => code === 'mfa_locked')).toHaveLength(16);
  expect(await exchange.readDocuments('signInEvents')).toHaveLength(5);
});

it('counts concurrent wrong codes on two server instances', async () => {
  const secondHost = await startSecondInstance();
  const idToken = await signInWithPassword(user.email, user.password);
  const clients = [passwordClient, createCallFunction(secondHost.url, idToken)];

  await Promise.allSettled(clients.map(call => verifyCode(call, WRONG_CODE)));
  await secondHost.stop();

  expect(await sendWrongCodes(1)).toMatchObject([
    { details: { remainingAttemptCount: 2 } },
  ]);
});

it('records a lockout for monitoring', async () => {
  await sendWrongCodes(6);

  expect(await exchange.readDocuments('mfaLockouts')).toMatchObject([
    { userId: user.userId, purpose: 'signIn' },
  ]);
});

it('records wrong and correct codes in the sign-in history', async () => {
  await sendWrongCodes(1);
  await sendCorrectCode();

  const events = await exchange.readDocuments('signInEvents');

  expect(events.map(event => event.result).sort()).toEqual([
    'signed_in',
    'wrong_code',
  ]);
});

it("mails a sign-in in the user's language", async () => {
  await exchange.setDocument('preferences', {
    id: user.userId,
    userId: user.userId,
    language: 'en',
  });

  await sendCorrectCode();

  expect(await readMailSubjects(exchange)).toEqual(['[Naru] New sign-in']);
});

it("refuses a signed-out session's token in place of the password", async () => {
  await user.call('endSession', {});

  await expect(
    verifyCode(user.call, generateNextCode(exchange, user.totpSecret)),
  ).rejects.toMatchObject({ code: 'sign_in_required' });
});
