import { signInWithPassword } from '../../../dev/accounts/identityToolkit';
import { getLoopbackUrl } from '../../../dev/environment/ports';
import { getPorts } from '../../../dev/environment/processEnvironment';
import { createCallFunction } from '../../../dev/server/createCallFunction';
import { setUpHostedExchange } from '../../support/setUpHostedExchange';
import { startHostedExchange } from '../../support/startHostedExchange';
import type { TestUser } from '../../support/TestExchange';

const exchange = setUpHostedExchange(startHostedExchange);
let user: TestUser;

beforeEach(async () => {
  user = await exchange.createUser({ balances: { KRW: '1000' } });
});

/** Reads the user's won balance through the rules. Returns the HTTP status. */
async function readBalanceAsClient(idToken: string): Promise<number> {
  const origin = getLoopbackUrl(getPorts().firestore);
  const response = await fetch(
    `${origin}/v1/projects/${exchange.projectId}/databases/(default)/documents/balances/${user.userId}_KRW`,
    { headers: { authorization: `Bearer ${idToken}` } },
  );
  return response.status;
}

const getPasswordOnlyToken = () =>
  signInWithPassword(user.email, user.password);

async function getSignedOutToken() {
  await user.call('endSession', {});
  return user.idToken;
}

async function getRevokedToken() {
  const otherDevice = await exchange.openSession(user);
  await otherDevice.call('revokeSession', { sessionId: user.sessionId });
  return user.idToken;
}

async function getIdleToken() {
  // The rules use the real time, so the last activity is moved into the past.
  exchange.clock.advanceTime(-31 * 60_000);
  await user.call('extendSession', {});
  exchange.clock.advanceTime(31 * 60_000);
  return user.idToken;
}

it('lets a live session read a balance', async () => {
  expect(await readBalanceAsClient(user.idToken)).toBe(200);
});

describe.each([
  ['a password-only client', getPasswordOnlyToken],
  ['a signed-out device', getSignedOutToken],
  ['a remotely signed-out device', getRevokedToken],
  ['an idle device', getIdleToken],
])('%s', (_, getIdToken) => {
  it('cannot read a balance', async () => {
    expect(await readBalanceAsClient(await getIdToken())).toBe(403);
  });

  it('cannot call a private function', async () => {
    const call = createCallFunction(exchange.functionsUrl, await getIdToken());

    await expect(call('freezeAccount', {})).rejects.toMatchObject({
      code: 'session_required',
    });
  });
});
