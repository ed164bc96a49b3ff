import {
  callableDefinitions,
  type CallFunction,
  type CallableName,
} from '../../../domain/contract';
import { setUpHostedExchange } from '../../support/setUpHostedExchange';
import { startHostedExchange } from '../../support/startHostedExchange';
import { EXPECTED_ACCESS } from './expectedAccess';

// The request is parsed after the access check, so an invalid request shows
// that a caller has passed that check, and changes nothing.
const INVALID_REQUEST = 'not an object';
const ALLOWED = 'invalid_request';

const PASSWORD_OUTCOMES = {
  visitor: 'sign_in_required',
  passwordOnly: ALLOWED,
  revokedSession: ALLOWED,
  anotherUsersSession: ALLOWED,
  frozen: ALLOWED,
  closing: ALLOWED,
  unverified: ALLOWED,
  trader: ALLOWED,
  frozenStaff: ALLOWED,
  staff: ALLOWED,
};
const SESSION_OUTCOMES = {
  ...PASSWORD_OUTCOMES,
  passwordOnly: 'session_required',
  revokedSession: 'session_required',
  anotherUsersSession: 'session_required',
};
const ACTIVE_OUTCOMES = {
  ...SESSION_OUTCOMES,
  frozen: 'account_frozen',
  frozenStaff: 'account_frozen',
  closing: 'account_closing',
};
const OUTCOMES_BY_ACCESS = {
  password: PASSWORD_OUTCOMES,
  session: SESSION_OUTCOMES,
  active: ACTIVE_OUTCOMES,
  verified: { ...ACTIVE_OUTCOMES, unverified: 'kyc_required' },
  staff: {
    ...ACTIVE_OUTCOMES,
    frozen: 'staff_role_required',
    closing: 'staff_role_required',
    unverified: 'staff_role_required',
    trader: 'staff_role_required',
  },
};

const exchange = setUpHostedExchange(startHostedExchange, { scope: 'file' });
let callers: Record<keyof typeof PASSWORD_OUTCOMES, CallFunction>;

beforeAll(async () => {
  // The three callers without a live session are staff, the highest role.
  const staff = await exchange.createUser({ role: 'staff' });
  const trader = await exchange.createUser();
  const revokedSession = await exchange.openSession(staff);
  await exchange.deleteDocument('sessions', revokedSession.sessionId);
  const reassignedSession = await exchange.openSession(staff);
  await exchange.updateDocument('sessions', reassignedSession.sessionId, {
    userId: trader.userId,
  });
  callers = {
    visitor: exchange.callAsVisitor,
    passwordOnly: await exchange.signInWithPasswordOnly(staff),
    revokedSession: revokedSession.call,
    anotherUsersSession: reassignedSession.call,
    frozen: (await exchange.createUser({ frozenAt: 1 })).call,
    closing: (await exchange.createUser({ deletionRequestedAt: 1 })).call,
    unverified: (await exchange.createUser({ kycState: 'none' })).call,
    trader: trader.call,
    frozenStaff: (await exchange.createUser({ role: 'staff', frozenAt: 1 }))
      .call,
    staff: staff.call,
  };
});

it('has an expected access level for every callable', () => {
  expect(Object.values(EXPECTED_ACCESS).flat().sort()).toEqual(
    Object.keys(callableDefinitions).sort(),
  );
});

describe.each(Object.entries(EXPECTED_ACCESS))('%s access', (access, names) => {
  it.each(names as CallableName[])('is enforced by %s', async name => {
    const outcomes = await Promise.all(
      Object.entries(callers).map(async ([caller, call]) => [
        caller,
        await call(name, INVALID_REQUEST).catch(error => error.code),
      ]),
    );

    expect(Object.fromEntries(outcomes)).toEqual(OUTCOMES_BY_ACCESS[access]);
  });
});
