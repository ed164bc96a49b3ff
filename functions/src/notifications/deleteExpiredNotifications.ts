import { queryExpiredNotifications } from '../../../domain/notifications/queries';
import type { ServerDependencies } from '../core/dependencies';
import { getDocumentRef, readPages } from '../core/firestore';

const PAGE_SIZE = 500;

export async function deleteExpiredNotifications({
  firestore,
  clock,
}: ServerDependencies): Promise<void> {
  const query = queryExpiredNotifications(clock.now());
  for await (const page of readPages({ firestore }, query, PAGE_SIZE)) {
    const batch = firestore.batch();
    for (const { id } of page) {
      batch.delete(getDocumentRef(firestore, 'notifications', id));
    }
    await batch.commit();
  }
}
