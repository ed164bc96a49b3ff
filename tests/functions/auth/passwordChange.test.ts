import { signInWithPassword } from '../../../dev/accounts/identityToolkit';
import {
  readPasswordChangeTime,
  verifyPasswordToken,
} from '../../../functions/src/auth/passwordChangeTime';
import { revokeOutdatedSessions } from '../../../functions/src/auth/revokeOutdatedSessions';
import { requireDocument } from '../../../functions/src/core/firestore';
import { placeOrder } from '../../support/orderCommands';
import { setUpHostedExchange } from '../../support/setUpHostedExchange';
import { startHostedExchange } from '../../support/startHostedExchange';
import type { TestUser } from '../../support/TestExchange';
import {
  WRONG_CODE,
  createSessionClient,
  generateNextCode,
  readMailSubjects,
  resetPasswordInAuth,
  signIn,
} from './authFixtures';

const exchange = setUpHostedExchange(startHostedExchange);
let user: TestUser;

beforeEach(async () => {
  user = await exchange.createUser();
});

const NEW_PASSWORD = 'another-password';

const changePassword = (
  mfaCode = generateNextCode(exchange, user.totpSecret),
) => user.call('changePassword', { newPassword: NEW_PASSWORD, mfaCode });

async function readChangeTime() {
  const { dependencies } = exchange;
  const storedUser = await requireDocument(dependencies, 'users', user.userId);
  return readPasswordChangeTime(dependencies, storedUser);
}

function runScheduleAfter(delayMs: number) {
  exchange.clock.advanceTime(delayMs);
  return revokeOutdatedSessions(exchange.dependencies);
}

it('reports no password change for a new account', async () => {
  expect(await readChangeTime()).toBeUndefined();
});

it('refuses a password token that is older than a recreated Auth user', async () => {
  const { dependencies } = exchange;
  const idToken = await signInWithPassword(user.email, user.password);
  const claims = await dependencies.auth.verifyIdToken(idToken);
  const token = { ...claims, auth_time: claims.auth_time - 600 };

  await expect(
    verifyPasswordToken(dependencies, { userId: user.userId, token }),
  ).rejects.toMatchObject({ code: 'sign_in_required' });
});

describe('changePassword', () => {
  it('sets the new password', async () => {
    await changePassword();

    await expect(
      signIn(exchange, { ...user, password: NEW_PASSWORD }),
    ).resolves.toBeDefined();
  });

  it('keeps the old password after a wrong code', async () => {
    await expect(changePassword(WRONG_CODE)).rejects.toThrow('mfa_code_wrong');

    await expect(signIn(exchange, user)).resolves.toBeDefined();
  });

  it('keeps the calling device signed in', async () => {
    const call = await createSessionClient(exchange, await changePassword());

    await expect(call('extendSession', {})).resolves.toHaveProperty(
      'expiresAt',
    );
  });

  it('signs other devices out', async () => {
    await exchange.openSession(user);

    await changePassword();

    expect(await exchange.readDocuments('sessions')).toMatchObject([
      { id: user.sessionId },
    ]);
  });

  it('reports the time of the change', async () => {
    const startedAt = exchange.clock.now();

    await changePassword();

    expect(await readChangeTime()).toBeGreaterThanOrEqual(startedAt);
  });

  it('sends a security e-mail', async () => {
    await changePassword();

    expect(await readMailSubjects(exchange)).toEqual([
      '[나루] 비밀번호 변경 안내',
    ]);
  });
});

describe('a password reset that bypasses the callable', () => {
  beforeEach(async () => {
    await exchange.updateDocument('sessions', user.sessionId, {
      createdAt: Date.now() - 60_000,
    });
    await resetPasswordInAuth(exchange, user);
  });

  /** The emulator refuses the old ID token; a deployed callable does not. */
  async function createOlderSessionClient() {
    const customToken = await exchange.dependencies.auth.createCustomToken(
      user.userId,
      { sessionId: user.sessionId },
    );
    return createSessionClient(exchange, { customToken });
  }

  it('counts as a password change', async () => {
    expect(await readChangeTime()).toBeGreaterThan(Date.now() - 60_000);
  });

  it('refuses the action code of an older session', async () => {
    const call = await createOlderSessionClient();
    const mfaCode = generateNextCode(exchange, user.totpSecret);

    await expect(
      call('startMfaReplacement', { mfaCode }),
    ).rejects.toMatchObject({ code: 'session_required' });
  });

  it('refuses to extend an older session', async () => {
    const call = await createOlderSessionClient();

    await expect(call('extendSession', {})).rejects.toMatchObject({
      code: 'session_required',
    });
  });

  it('refuses the order of an older session after the schedule runs', async () => {
    const call = await createOlderSessionClient();

    await runScheduleAfter(60_000);

    await expect(placeOrder({ ...user, call })).rejects.toMatchObject({
      code: 'session_required',
    });
  });

  it('keeps a newer session on schedule', async () => {
    const { sessionId } = await exchange.openSession(user);

    await runScheduleAfter(60_000);

    expect(await exchange.readDocuments('sessions')).toMatchObject([
      { id: sessionId },
    ]);
  });

  it("keeps another user's older session on schedule", async () => {
    const { sessionId } = await exchange.createUser();
    await exchange.updateDocument('sessions', sessionId, { createdAt: 0 });

    await runScheduleAfter(60_000);

    expect(await exchange.readDocuments('sessions')).toMatchObject([
      { id: sessionId },
    ]);
  });

  it('keeps an older session on schedule during the 10 s grace period', async () => {
    exchange.clock.setTime(Number(await readChangeTime()));

    await runScheduleAfter(9000);

    expect(await exchange.readDocuments('sessions')).toHaveLength(1);
  });

  it('revokes older sessions at the next sign-in', async () => {
    await signIn(exchange, user);

    expect(
      await exchange.readDocument('sessions', user.sessionId),
    ).toBeUndefined();
  });
});
