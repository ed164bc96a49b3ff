import { signInWithPassword } from '../../../dev/accounts/identityToolkit';
import {
  readPasswordChangeTime,
  verifyPasswordToken,
} from '../../../functions/src/auth/passwordChangeTime';
import { requireDocument } from '../../../functions/src/core/firestore';
import {
  startHostedExchange,
  type HostedExchange,
} from '../../support/startHostedExchange';
import type { TestUser } from '../../support/TestExchange';
import {
  WRONG_CODE,
  createSessionClient,
  generateNextCode,
  readMailSubjects,
  resetPasswordInAuth,
  signIn,
} from './authFixtures';

let exchange: HostedExchange;
let user: TestUser;

beforeEach(async () => {
  exchange = await startHostedExchange();
  user = await exchange.createUser();
});

afterEach(() => exchange.stop());

const NEW_PASSWORD = 'another-password';

const changePassword = (
  mfaCode = generateNextCode(exchange, user.totpSecret),
) => user.call('changePassword', { newPassword: NEW_PASSWORD, mfaCode });

async function readChangeTime() {
  const { dependencies } = exchange;
  const storedUser = await requireDocument(dependencies, 'users', user.userId);
  return readPasswordChangeTime(dependencies, storedUser);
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

  it('counts as a password change', async () => {
    expect(await readChangeTime()).toBeGreaterThan(Date.now() - 60_000);
  });

  it('refuses the action code of an older session', async () => {
    const { dependencies } = exchange;
    // The emulator itself refuses the old ID token; a deployed callable does not.
    const customToken = await dependencies.auth.createCustomToken(user.userId, {
      sessionId: user.sessionId,
    });
    const call = await createSessionClient(exchange, { customToken });
    const mfaCode = generateNextCode(exchange, user.totpSecret);

    await expect(
      call('startMfaReplacement', { mfaCode }),
    ).rejects.toMatchObject({ code: 'session_required' });
  });

  it('revokes older sessions at the next sign-in', async () => {
    await signIn(exchange, user);

    expect(
      await exchange.readDocument('sessions', user.sessionId),
    ).toBeUndefined();
  });
});
