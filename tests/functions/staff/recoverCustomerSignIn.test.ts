import { issueMfaCode } from '../../../dev/accounts/issueMfaCode';
import { setUpHostedExchange } from '../../support/setUpHostedExchange';
import { startHostedExchange } from '../../support/startHostedExchange';
import type { TestUser } from '../../support/TestExchange';

const exchange = setUpHostedExchange(startHostedExchange);
let staff: TestUser;
let user: TestUser;

beforeEach(async () => {
  staff = await exchange.createUser({ role: 'staff' });
  user = await exchange.createUser();
});

function recoverSignIn() {
  return staff.call('recoverCustomerSignIn', {
    userId: user.userId,
    reason: 'ID checked in person',
  });
}

async function readSignInState() {
  const { signIn } = await staff.call('getCustomer', { userId: user.userId });
  return signIn.state;
}

const updateAuthUser = (fields: object) =>
  exchange.dependencies.auth.updateUser(user.userId, fields);
const deleteAuthUser = () => exchange.dependencies.auth.deleteUser(user.userId);

describe.each([
  { state: 'deleted', changeAuthUser: deleteAuthUser },
  {
    state: 'disabled',
    changeAuthUser: () => updateAuthUser({ disabled: true }),
  },
  {
    state: 'email_changed',
    changeAuthUser: () => updateAuthUser({ email: `changed-${user.email}` }),
  },
])('an Auth user in the state $state', ({ state, changeAuthUser }) => {
  it('is reported to staff', async () => {
    await changeAuthUser();

    expect(await readSignInState()).toBe(state);
  });

  it('is intact after recovery', async () => {
    await changeAuthUser();

    await recoverSignIn();

    expect(await readSignInState()).toBe('intact');
  });
});

it('invalidates the old password', async () => {
  await recoverSignIn();

  await expect(exchange.signInWithPasswordOnly(user)).rejects.toThrow(
    'INVALID_PASSWORD',
  );
});

it('lets the owner sign in with a new password and the old authenticator', async () => {
  await deleteAuthUser();
  await recoverSignIn();
  await updateAuthUser({ password: 'a-new-password' });

  const call = await exchange.signInWithPasswordOnly({
    email: user.email,
    password: 'a-new-password',
  });
  const code = await issueMfaCode(exchange.dependencies, user);

  expect(await call('mfaVerify', { code, deviceName: 'Phone' })).toHaveProperty(
    'customToken',
  );
});

it('puts withdrawals on hold, although the Auth user is new', async () => {
  await deleteAuthUser();
  await recoverSignIn();
  const session = await exchange.openSession(user);

  expect(
    await session.call('getWithdrawalStatus', { symbol: 'KRW' }),
  ).toMatchObject({ hold: { reason: 'password_changed' } });
});

it('takes the e-mail address back from an unverified duplicate', async () => {
  await deleteAuthUser();
  await exchange.createUser({ email: user.email, kycState: 'none' });

  await recoverSignIn();

  const authUser = await exchange.dependencies.auth.getUserByEmail(user.email);
  expect(authUser.uid).toBe(user.userId);
});

it('refuses to take the e-mail address from a verified account', async () => {
  await deleteAuthUser();
  await exchange.createUser({ email: user.email });

  await expect(recoverSignIn()).rejects.toMatchObject({
    code: 'recovery_email_in_use',
  });
});
