import { issueMfaCode } from '../../../dev/accounts/issueMfaCode';
import { setUpHostedExchange } from '../../support/setUpHostedExchange';
import { startHostedExchange } from '../../support/startHostedExchange';
import type { TestUser } from '../../support/TestExchange';
import { WRONG_CODE } from '../auth/authFixtures';

const exchange = setUpHostedExchange(startHostedExchange);

async function callWithCode(
  user: TestUser,
  name: 'requestDeletion' | 'cancelDeletion',
) {
  const mfaCode = await issueMfaCode(exchange.dependencies, user);
  return user.call(name, { mfaCode });
}

it('lists every obstacle before it checks the code', async () => {
  const { userId, call } = await exchange.createUser({
    balances: { BTC: '0.001' },
  });
  const { firestore } = exchange.dependencies;
  await firestore
    .doc('orders/order1')
    .set({ userId, isOpen: true, createdAt: 1 });
  await firestore
    .doc('transfers/transfer1')
    .set({ userId, state: 'processing', createdAt: 1 });

  await expect(
    call('requestDeletion', { mfaCode: WRONG_CODE }),
  ).rejects.toMatchObject({
    code: 'deletion_blocked',
    details: { obstacles: ['balances', 'open_orders', 'pending_transfers'] },
  });
});

it('tells dust from balances that can be withdrawn', async () => {
  const user = await exchange.createUser({
    balances: { BTC: '0.001', KRW: '420' },
  });

  const { balances } = await user.call('getDeletionObstacles', {});

  expect(balances).toEqual([
    { symbol: 'BTC', amount: '0.001', isDust: false },
    { symbol: 'KRW', amount: '420', isDust: true },
  ]);
});

it('needs a correct code', async () => {
  const user = await exchange.createUser();

  await expect(
    user.call('requestDeletion', { mfaCode: WRONG_CODE }),
  ).rejects.toMatchObject({ code: 'mfa_code_wrong' });
});

it('flags an empty account for staff', async () => {
  const user = await exchange.createUser();

  await callWithCode(user, 'requestDeletion');

  expect(await exchange.readDocument('users', user.userId)).toMatchObject({
    deletionRequestedAt: expect.any(Number),
  });
});

it('signs every device out', async () => {
  const user = await exchange.createUser();
  await exchange.openSession(user);

  await callWithCode(user, 'requestDeletion');

  expect(await exchange.readDocuments('sessions')).toEqual([]);
});

it('lets the user cancel the request', async () => {
  const user = await exchange.createUser({ deletionRequestedAt: 1 });

  await callWithCode(user, 'cancelDeletion');

  expect(await exchange.readDocument('users', user.userId)).not.toHaveProperty(
    'deletionRequestedAt',
  );
});

it('refuses to cancel once staff have started the closure', async () => {
  const user = await exchange.createUser({
    deletionRequestedAt: 1,
    closureStartedAt: 2,
  });

  await expect(callWithCode(user, 'cancelDeletion')).rejects.toMatchObject({
    code: 'account_closing',
  });
});
