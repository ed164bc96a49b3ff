import { issueMfaCode } from '../../../dev/accounts/issueMfaCode';
import { setUpHostedExchange } from '../../support/setUpHostedExchange';
import { startHostedExchange } from '../../support/startHostedExchange';
import type { TestUser } from '../../support/TestExchange';
import {
  WRONG_CODE,
  collectRefusals,
  generateNextCode,
  signIn,
  verifyCode,
} from './authFixtures';

const exchange = setUpHostedExchange(startHostedExchange);
let user: TestUser;

beforeEach(async () => {
  user = await exchange.createUser();
});

const sendActionCode = (mfaCode: string, call = user.call) =>
  call('authorizeBiometricChange', { isEnabled: true, mfaCode });

describe('after five wrong action codes', () => {
  beforeEach(() => collectRefusals(5, () => sendActionCode(WRONG_CODE)));

  it('locks actions on every device', async () => {
    const otherDevice = await exchange.openSession(user);
    const code = generateNextCode(exchange, user.totpSecret);

    await expect(sendActionCode(code, otherDevice.call)).rejects.toMatchObject({
      code: 'mfa_locked',
    });
  });

  it('shows the end of the lockout on the user document', async () => {
    const storedUser = await exchange.readDocument('users', user.userId);

    const remainingMs =
      Number(storedUser?.actionMfaLockedUntil) - exchange.clock.now();
    expect(Math.round(remainingMs / 60_000)).toBe(15);
  });

  it('still signs in', async () => {
    await signIn(exchange, user);

    expect(await exchange.readDocuments('sessions')).toHaveLength(2);
  });

  it('still freezes the account', async () => {
    await expect(user.call('freezeAccount', {})).resolves.toEqual({});
  });

  it('still revokes sessions', async () => {
    await expect(user.call('revokeOtherSessions', {})).resolves.toEqual({});
  });
});

it('accepts an action code while sign-in is locked', async () => {
  const passwordClient = await exchange.signInWithPasswordOnly(user);
  await collectRefusals(5, () => verifyCode(passwordClient, WRONG_CODE));

  const code = await issueMfaCode(exchange.dependencies, user);

  await expect(sendActionCode(code)).resolves.toEqual({});
});

it('refuses for an action the code that signed in', async () => {
  const code = generateNextCode(exchange, user.totpSecret);
  await verifyCode(await exchange.signInWithPasswordOnly(user), code);

  await expect(sendActionCode(code)).rejects.toMatchObject({
    code: 'mfa_code_used',
  });
});

it('accepts one of two concurrent uses of a code', async () => {
  const code = generateNextCode(exchange, user.totpSecret);

  const results = await Promise.allSettled([
    sendActionCode(code),
    sendActionCode(code),
  ]);

  expect(results.map(result => result.status).sort()).toEqual([
    'fulfilled',
    'rejected',
  ]);
});
