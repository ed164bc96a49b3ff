import {
  queryExpiredSessions,
  queryMfaLockoutsSince,
  querySessions,
  querySignInEvents,
  queryUserSessions,
} from '../../../domain/auth/queries';

export default {
  queryExpiredSessions: [queryExpiredSessions(0)],
  queryMfaLockoutsSince: [queryMfaLockoutsSince(0)],
  querySessions: [querySessions()],
  querySignInEvents: [querySignInEvents('user1')],
  queryUserSessions: [queryUserSessions('user1')],
};
