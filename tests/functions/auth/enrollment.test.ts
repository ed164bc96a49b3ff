import { randomUUID } from 'node:crypto';
import type { CallFunction } from '../../../domain/contract';
import { setUpHostedExchange } from '../../support/setUpHostedExchange';
import { startHostedExchange } from '../../support/startHostedExchange';
import { generateNextCode, verifyCode } from './authFixtures';

const exchange = setUpHostedExchange(startHostedExchange);
let userId: string;
let call: CallFunction;

beforeEach(async () => {
  const login = {
    email: `${randomUUID()}@example.com`,
    password: randomUUID(),
  };
  userId = (await exchange.dependencies.auth.createUser(login)).uid;
  call = await exchange.signInWithPasswordOnly(login);
});

const registerUser = () =>
  call('registerUser', { hasConsented: true, language: 'en' });

async function completeEnrollment() {
  await registerUser();
  const { secret } = await call('mfaEnroll', {});
  const { recoveryCodes = [] } = await verifyCode(
    call,
    generateNextCode(exchange, secret),
  );
  return { secret, recoveryCodes };
}

it('asks a new Auth user for consent', async () => {
  expect(await call('getSignInStep', {})).toEqual({ step: 'consent' });
});

it('issues no secret before consent', async () => {
  await expect(call('mfaEnroll', {})).rejects.toMatchObject({
    code: 'consent_required',
  });
});

it('registers an unverified user on the Low fee plan', async () => {
  await registerUser();

  expect(await exchange.readDocument('users', userId)).toMatchObject({
    kycState: 'none',
    mfaEnabled: false,
    feePlanId: 'low_fee',
    consentedAt: expect.any(Number),
  });
});

it('keeps an existing user when registration is repeated', async () => {
  await registerUser();
  await exchange.updateDocument('users', userId, { frozenAt: 1 });

  await registerUser();

  expect(await exchange.readDocument('users', userId)).toMatchObject({
    frozenAt: 1,
  });
});

it('enables MFA with the first correct code', async () => {
  await completeEnrollment();

  expect(await exchange.readDocument('users', userId)).toMatchObject({
    mfaEnabled: true,
  });
});

it('gives ten distinct recovery codes', async () => {
  const { recoveryCodes } = await completeEnrollment();

  expect(new Set(recoveryCodes).size).toBe(10);
});

it('stores neither the secret nor a recovery code as plain text', async () => {
  const { secret, recoveryCodes } = await completeEnrollment();

  const storedJson = JSON.stringify(
    await exchange.readDocument('mfaCredentials', userId),
  );

  expect(
    [secret, ...recoveryCodes].filter(value => storedJson.includes(value)),
  ).toEqual([]);
});

it('discards an unconfirmed secret when another is issued', async () => {
  await registerUser();
  const { secret: firstSecret } = await call('mfaEnroll', {});

  await call('mfaEnroll', {});

  await expect(
    verifyCode(call, generateNextCode(exchange, firstSecret)),
  ).rejects.toMatchObject({ code: 'mfa_code_wrong' });
});

it('never replaces an active secret for a password-only caller', async () => {
  await completeEnrollment();

  await expect(call('mfaEnroll', {})).rejects.toMatchObject({
    code: 'mfa_already_enrolled',
  });
});
