import { openDevSession } from '../../../dev/accounts/openDevSession';
import { deleteExpiredSessions } from '../../../functions/src/auth/deleteExpiredSessions';
import { setUpHostedExchange } from '../../support/setUpHostedExchange';
import { startHostedExchange } from '../../support/startHostedExchange';
import type { TestUser } from '../../support/TestExchange';
import { signIn } from './authFixtures';

const exchange = setUpHostedExchange(startHostedExchange);
let user: TestUser;

beforeEach(async () => {
  user = await exchange.createUser();
});

it("does not revoke another user's session", async () => {
  const otherUser = await exchange.createUser();

  await user.call('revokeSession', { sessionId: otherUser.sessionId });

  expect(
    await exchange.readDocument('sessions', otherUser.sessionId),
  ).toBeDefined();
});

it("revokes every session except the caller's", async () => {
  await exchange.openSession(user);
  await exchange.openSession(user);

  await user.call('revokeOtherSessions', {});

  expect(await exchange.readDocuments('sessions')).toMatchObject([
    { id: user.sessionId },
  ]);
});

it('keeps at most 20 sessions for a user', async () => {
  await Promise.all(
    Array.from({ length: 19 }, () =>
      openDevSession(exchange.dependencies, user.userId),
    ),
  );

  await signIn(exchange, user);

  expect(await exchange.readDocuments('sessions')).toHaveLength(20);
});

it('deletes only the expired sessions on schedule', async () => {
  await signIn(exchange, user);
  exchange.clock.advanceTime(30 * 60_000);

  await deleteExpiredSessions(exchange.dependencies);

  expect(await exchange.readDocuments('sessions')).toMatchObject([
    { id: user.sessionId },
  ]);
});

describe('endSession', () => {
  const pushToken = 'push-token-1';

  beforeEach(() =>
    exchange.setDocument('deviceTokens', {
      id: `${user.userId}_${pushToken}`,
      userId: user.userId,
      token: pushToken,
      platform: 'ios',
      prefs: { fills: true, transfers: true, league: true },
      updatedAt: 0,
    }),
  );

  it('removes the device token of a session that has already expired', async () => {
    await exchange.deleteDocument('sessions', user.sessionId);

    await user.call('endSession', { pushToken });

    expect(await exchange.readDocuments('deviceTokens')).toEqual([]);
  });

  it('removes no device token for a password-only caller', async () => {
    const call = await exchange.signInWithPasswordOnly(user);

    await call('endSession', { pushToken });

    expect(await exchange.readDocuments('deviceTokens')).toHaveLength(1);
  });
});
