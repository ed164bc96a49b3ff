import { setUpHostedExchange } from '../../support/setUpHostedExchange';
import { startHostedExchange } from '../../support/startHostedExchange';
import type { TestUser } from '../../support/TestExchange';
import { WRONG_CODE, generateNextCode, signIn } from './authFixtures';

const exchange = setUpHostedExchange(startHostedExchange);
let user: TestUser;

beforeEach(async () => {
  user = await exchange.createUser();
});

async function startReplacement() {
  const mfaCode = generateNextCode(exchange, user.totpSecret);
  return (await user.call('startMfaReplacement', { mfaCode })).secret;
}

const confirmReplacement = (secret: string, call = user.call) =>
  call('confirmMfaReplacement', {
    mfaCode: generateNextCode(exchange, secret),
  });

it('needs a code from the current secret', async () => {
  await expect(
    user.call('startMfaReplacement', { mfaCode: WRONG_CODE }),
  ).rejects.toMatchObject({ code: 'mfa_code_wrong' });
});

it('keeps the old secret until the new one is confirmed', async () => {
  await startReplacement();

  await expect(signIn(exchange, user)).resolves.toBeDefined();
});

it('lets only the session that started it confirm', async () => {
  const secret = await startReplacement();
  const otherDevice = await exchange.openSession(user);

  await expect(
    confirmReplacement(secret, otherDevice.call),
  ).rejects.toMatchObject({ code: 'mfa_replacement_not_started' });
});

describe('once confirmed', () => {
  let newSecret: string;

  beforeEach(async () => {
    await exchange.openSession(user);
    newSecret = await startReplacement();
    await confirmReplacement(newSecret);
  });

  it('accepts the new secret', async () => {
    await expect(
      signIn(exchange, { ...user, totpSecret: newSecret }),
    ).resolves.toBeDefined();
  });

  it('refuses the old secret', async () => {
    await expect(signIn(exchange, user)).rejects.toMatchObject({
      code: 'mfa_code_wrong',
    });
  });

  it('refuses the old recovery codes', async () => {
    const call = await exchange.signInWithPasswordOnly(user);
    const request = {
      recoveryCode: user.recoveryCodes[0] ?? '',
      deviceName: 'Test phone',
    };

    await expect(call('redeemRecoveryCode', request)).rejects.toMatchObject({
      code: 'recovery_code_wrong',
    });
  });

  it('leaves only the confirming session', async () => {
    expect(await exchange.readDocuments('sessions')).toMatchObject([
      { id: user.sessionId },
    ]);
  });
});
