import { prepareMfaReset } from '../../../functions/src/auth/mfaReset';
import { requireDocument } from '../../../functions/src/core/firestore';
import { runTransaction } from '../../../functions/src/core/transaction';
import { setUpHostedExchange } from '../../support/setUpHostedExchange';
import { startHostedExchange } from '../../support/startHostedExchange';
import type { TestUser } from '../../support/TestExchange';
import { collectRefusals, signIn } from './authFixtures';

const exchange = setUpHostedExchange(startHostedExchange);
let user: TestUser;

beforeEach(async () => {
  user = await exchange.createUser();
});

async function redeemCode(recoveryCode = user.recoveryCodes[0] ?? '') {
  const call = await exchange.signInWithPasswordOnly(user);
  return call('redeemRecoveryCode', { recoveryCode, deviceName: 'Test phone' });
}

function resetAsStaff() {
  return runTransaction(exchange.dependencies, async scope => {
    const storedUser = await requireDocument(scope, 'users', user.userId);
    const resetMfa = await prepareMfaReset(scope, storedUser);
    resetMfa();
  });
}

describe.each([
  ['a recovery code', redeemCode],
  ['a reset by staff', resetAsStaff],
])('%s', (_, resetMfa) => {
  beforeEach(() => resetMfa());

  it('revokes every session', async () => {
    expect(await exchange.readDocuments('sessions')).toEqual([]);
  });

  it('records the time that blocks withdrawals', async () => {
    expect(await exchange.readDocument('users', user.userId)).toMatchObject({
      mfaResetAt: expect.any(Number),
    });
  });

  it('invalidates the old secret', async () => {
    await expect(signIn(exchange, user)).rejects.toThrow(
      /mfa_code_wrong|mfa_not_enrolled/,
    );
  });
});

it('signs in with the secret that a recovery code issued', async () => {
  const { secret } = await redeemCode();

  await signIn(exchange, { ...user, totpSecret: secret });

  expect(await exchange.readDocuments('sessions')).toHaveLength(1);
});

it('accepts a recovery code once', async () => {
  expect(await collectRefusals(2, redeemCode)).toMatchObject([
    { code: 'recovery_code_wrong' },
  ]);
});

it('accepts another recovery code after an abandoned recovery', async () => {
  await redeemCode();

  await expect(redeemCode(user.recoveryCodes[1])).resolves.toHaveProperty(
    'secret',
  );
});

it('does not let the password alone enrol during a recovery', async () => {
  await redeemCode();
  const call = await exchange.signInWithPasswordOnly(user);

  await expect(call('mfaEnroll', {})).rejects.toMatchObject({
    code: 'mfa_already_enrolled',
  });
});

it('locks sign-in after five wrong recovery codes', async () => {
  await collectRefusals(5, () => redeemCode('0000-0000-0000-0000'));

  await expect(signIn(exchange, user)).rejects.toMatchObject({
    code: 'mfa_locked',
  });
});

it('asks for enrolment after a reset by staff', async () => {
  await resetAsStaff();
  const call = await exchange.signInWithPasswordOnly(user);

  expect(await call('getSignInStep', {})).toEqual({ step: 'enrollment' });
});
