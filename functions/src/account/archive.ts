import { queryExpiredArchive } from '../../../domain/account/queries';
import {
  calculateRetentionEnd,
  type RecordCategory,
} from '../../../domain/account/retention';
import type { ArchivedRecord } from '../../../domain/account/types';
import type { ServerDependencies } from '../core/dependencies';
import { readPages } from '../core/firestore';
import {
  deleteDocument,
  runTransaction,
  setDocument,
  type TransactionScope,
} from '../core/transaction';
import { deletePhoto } from '../photos/deletePhoto';

export const ARCHIVE_PAGE_SIZE = 200;

export function archiveRecord(
  scope: TransactionScope,
  category: RecordCategory,
  source: Pick<ArchivedRecord, 'userId' | 'collection' | 'record'>,
): void {
  setDocument(scope, 'archivedRecords', {
    ...source,
    id: `${source.collection}_${source.record.id}`,
    retainUntil: calculateRetentionEnd(category, scope.now),
  });
}

/** Deletes the records, and photo files, whose retention period has ended. */
export async function deleteExpiredArchive(
  dependencies: ServerDependencies,
): Promise<void> {
  const query = queryExpiredArchive(dependencies.clock.now());
  for await (const page of readPages(dependencies, query, ARCHIVE_PAGE_SIZE)) {
    await Promise.all(
      page
        .filter(({ collection }) => collection === 'photos')
        .map(({ record }) => deletePhoto(dependencies, record.id)),
    );
    await runTransaction(dependencies, scope =>
      page.forEach(({ id }) => deleteDocument(scope, 'archivedRecords', id)),
    );
  }
}
