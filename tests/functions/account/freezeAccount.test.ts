import { setUpHostedExchange } from '../../support/setUpHostedExchange';
import { startHostedExchange } from '../../support/startHostedExchange';
import type { TestUser } from '../../support/TestExchange';
import { readMailSubjects, signIn } from '../auth/authFixtures';

const exchange = setUpHostedExchange(startHostedExchange);
let user: TestUser;

beforeEach(async () => {
  user = await exchange.createUser();
  await exchange.openSession(user);
  await user.call('freezeAccount', {});
});

it('blocks security changes', async () => {
  await expect(
    user.call('startMfaReplacement', { mfaCode: '123456' }),
  ).rejects.toMatchObject({ code: 'account_frozen' });
});

it('signs other devices out', async () => {
  expect(await exchange.readDocuments('sessions')).toMatchObject([
    { id: user.sessionId },
  ]);
});

it('still lets the user sign in', async () => {
  const call = await signIn(exchange, user);

  await expect(call('extendSession', {})).resolves.toHaveProperty('expiresAt');
});

it('sends one e-mail when it is repeated', async () => {
  await user.call('freezeAccount', {});

  expect(await readMailSubjects(exchange)).toEqual(['[나루] 계정 동결 안내']);
});
