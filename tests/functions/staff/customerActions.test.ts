import { setUpHostedExchange } from '../../support/setUpHostedExchange';
import { startHostedExchange } from '../../support/startHostedExchange';
import type { TestUser } from '../../support/TestExchange';

const ACTION_NAMES = [
  'freezeCustomer',
  'unfreezeCustomer',
  'resetCustomerMfa',
  'recoverCustomerSignIn',
] as const;

const exchange = setUpHostedExchange(startHostedExchange);
let staff: TestUser;
let user: TestUser;

beforeEach(async () => {
  staff = await exchange.createUser({ role: 'staff' });
  user = await exchange.createUser();
});

function runAction(
  name: (typeof ACTION_NAMES)[number],
  { userId = user.userId, reason = 'ID checked in person' } = {},
) {
  return staff.call(name, { userId, reason });
}

describe.each(ACTION_NAMES)('%s', name => {
  it('is refused on the account of the caller', async () => {
    await expect(
      runAction(name, { userId: staff.userId }),
    ).rejects.toMatchObject({ code: 'own_account' });
  });

  it('needs a reason', async () => {
    await expect(runAction(name, { reason: ' ' })).rejects.toMatchObject({
      code: 'reason_required',
    });
  });
});

it('logs each action with its author, customer and reason', async () => {
  for (const name of ACTION_NAMES) {
    await runAction(name);
  }

  const { items } = await staff.call('listAuditEntries', {});

  const common = {
    staffEmail: staff.email,
    userId: user.userId,
    reason: 'ID checked in person',
  };
  expect(items).toMatchObject([
    { ...common, summary: 'Recovered a sign-in' },
    { ...common, summary: 'Reset 2-step verification' },
    { ...common, summary: 'Unfroze an account' },
    { ...common, summary: 'Froze an account' },
  ]);
});

it.each([
  'freezeCustomer',
  'resetCustomerMfa',
  'recoverCustomerSignIn',
] as const)('%s ends the sessions of the customer', async name => {
  await runAction(name);

  expect(
    await exchange.readDocument('sessions', user.sessionId),
  ).toBeUndefined();
});

it('freezeCustomer also blocks a later session', async () => {
  await runAction('freezeCustomer');
  const session = await exchange.openSession(user);

  await expect(session.call('getDeletionObstacles', {})).rejects.toMatchObject({
    code: 'account_frozen',
  });
});

it('unfreezeCustomer lifts a freeze by the customer', async () => {
  await user.call('freezeAccount', {});

  await runAction('unfreezeCustomer');

  expect(await exchange.readDocument('users', user.userId)).not.toHaveProperty(
    'frozenAt',
  );
});

it('unfreezeCustomer logs nothing for an account that is not frozen', async () => {
  await expect(runAction('unfreezeCustomer')).rejects.toMatchObject({
    code: 'already_decided',
  });
  expect(await exchange.readDocuments('auditLog')).toEqual([]);
});

it('resetCustomerMfa makes the next sign-in enrol again', async () => {
  await runAction('resetCustomerMfa');

  const call = await exchange.signInWithPasswordOnly(user);

  expect(await call('getSignInStep', {})).toEqual({ step: 'enrollment' });
});

it('resetCustomerMfa is refused while the Auth user has another e-mail', async () => {
  await exchange.dependencies.auth.updateUser(user.userId, {
    email: `changed-${user.email}`,
  });

  await expect(runAction('resetCustomerMfa')).rejects.toMatchObject({
    code: 'sign_in_recovery_required',
  });
});
