import { queryUserRecords } from '../../../domain/account/queries';
import { RefusalError } from '../../../domain/core/RefusalError';
import { splitIntoChunks } from '../../../domain/core/splitIntoChunks';
import { prepareSecurityMail } from '../auth/securityMail';
import { prepareSessionRevocation } from '../auth/sessionRevocation';
import type { ServerDependencies } from '../core/dependencies';
import { readPages, requireDocument } from '../core/firestore';
import {
  deleteDocument,
  runTransaction,
  setDocument,
  type TransactionScope,
} from '../core/transaction';
import { eraseLeagueAliases } from '../league/eraseLeagueAliases';
import { ARCHIVE_PAGE_SIZE, archiveRecord } from './archive';
import { CLOSURE_POLICY, type ClosureRule } from './closurePolicy';
import { assertNoDeletionObstacle } from './deletionObstacles';

/** One query feeds ten concurrent transactions. */
const QUERY_PAGE_SIZE = 10 * ARCHIVE_PAGE_SIZE;

/** After this commits, the user can no longer cancel the request. */
async function startClosure(scope: TransactionScope, userId: string) {
  const user = await requireDocument(scope, 'users', userId);
  if (user.deletionRequestedAt === undefined) {
    throw new RefusalError('deletion_not_requested');
  }
  await assertNoDeletionObstacle(scope, userId);
  const revokeSessions = await prepareSessionRevocation(scope, userId);
  setDocument(scope, 'users', { ...user, closureStartedAt: scope.now });
  revokeSessions();
}

async function applyClosureRule(
  dependencies: ServerDependencies,
  userId: string,
  { collection, archiveAs, isExempt }: ClosureRule,
) {
  const removeRecords = (records: { id: string }[]) =>
    runTransaction(dependencies, scope => {
      for (const record of records) {
        if (archiveAs) {
          archiveRecord(scope, archiveAs, { userId, collection, record });
        }
        deleteDocument(scope, collection, record.id);
      }
    });
  const query = queryUserRecords(collection, userId);
  for await (const page of readPages(dependencies, query, QUERY_PAGE_SIZE)) {
    const records = page.filter(record => !isExempt?.(record));
    await Promise.all(
      splitIntoChunks(records, ARCHIVE_PAGE_SIZE).map(removeRecords),
    );
  }
}

async function finishClosure(scope: TransactionScope, userId: string) {
  const user = await requireDocument(scope, 'users', userId);
  // A deposit can arrive until the user document is gone.
  await assertNoDeletionObstacle(scope, userId);
  const sendSecurityMail = await prepareSecurityMail(scope, user);

  archiveRecord(scope, 'identity', {
    userId,
    collection: 'users',
    record: user,
  });
  deleteDocument(scope, 'users', userId);
  deleteDocument(scope, 'preferences', userId);
  deleteDocument(scope, 'mfaCredentials', userId);
  deleteDocument(scope, 'traderStates', userId);
  sendSecurityMail({ type: 'account_closed' });
}

/**
 * Closes an account whose user asked for deletion. The user document goes
 * last, so an interrupted closure stays in the staff queue and a repeat
 * resumes it. `recordClosure` adds its writes to that last transaction.
 */
export async function closeAccount(
  dependencies: ServerDependencies,
  userId: string,
  recordClosure: (scope: TransactionScope) => void,
): Promise<void> {
  await runTransaction(dependencies, scope => startClosure(scope, userId));
  const { users: authUsers } = await dependencies.auth.getUsers([
    { uid: userId },
  ]);
  if (authUsers.length > 0) {
    await dependencies.auth.deleteUser(userId);
  }
  await eraseLeagueAliases(dependencies, userId);
  await Promise.all(
    CLOSURE_POLICY.map(rule => applyClosureRule(dependencies, userId, rule)),
  );
  await runTransaction(dependencies, async scope => {
    await finishClosure(scope, userId);
    recordClosure(scope);
  });
}
