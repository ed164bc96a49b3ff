import {
  queryExpiredSessions,
  queryMfaLockoutsSince,
  querySignInEvents,
  queryUserSessions,
} from '../../../domain/auth/queries';

export default {
  queryExpiredSessions: [queryExpiredSessions(0)],
  queryMfaLockoutsSince: [queryMfaLockoutsSince(0)],
  querySignInEvents: [querySignInEvents('user1')],
  queryUserSessions: [queryUserSessions('user1')],
};
