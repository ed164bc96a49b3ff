import { querySignInEvents } from '../../../domain/auth/queries';
import { queryLatestKycSubmissions } from '../../../domain/kyc/queries';
import { getBalanceTotal } from '../../../domain/ledger/accounts';
import { queryUserBalances } from '../../../domain/ledger/queries';
import { readQuery, requireDocument } from '../core/firestore';
import type { CallHandler } from '../core/serverArea';
import { readSignInStatus } from './signInStatus';

const SIGN_IN_EVENT_COUNT = 5;

export const getCustomer: CallHandler<'getCustomer'> = async (
  { userId },
  context,
) => {
  const user = await requireDocument(context, 'users', userId);
  const [signIn, balances, submissions, signInEvents] = await Promise.all([
    readSignInStatus(context.auth, user),
    readQuery(context, queryUserBalances(userId)),
    readQuery(context, queryLatestKycSubmissions(userId)),
    readQuery(context, {
      ...querySignInEvents(userId),
      limit: SIGN_IN_EVENT_COUNT,
    }),
  ]);
  return {
    user,
    signIn,
    balances: balances.filter(balance => getBalanceTotal(balance) !== '0'),
    submissions,
    signInEvents,
  };
};
