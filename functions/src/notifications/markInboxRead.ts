import { queryUnreadInbox } from '../../../domain/notifications/queries';
import { getDocumentRef, readPages } from '../core/firestore';
import type { CallHandler } from '../core/serverArea';

const PAGE_SIZE = 500;

export const markInboxRead: CallHandler<'markInboxRead'> = async (
  _,
  { firestore, caller },
) => {
  const query = queryUnreadInbox(caller.userId);
  let markedCount = 0;
  // A transaction would lock rows that the order transaction writes.
  for await (const page of readPages({ firestore }, query, PAGE_SIZE)) {
    const batch = firestore.batch();
    for (const { id } of page) {
      batch.update(getDocumentRef(firestore, 'notifications', id), {
        isRead: true,
      });
    }
    await batch.commit();
    markedCount += page.length;
  }
  return { markedCount };
};
