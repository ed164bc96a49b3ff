import { readDocument } from '../../core/firestore';
import type { CallHandler } from '../../core/serverArea';
import { deleteDocument, runTransaction } from '../../core/transaction';
import { RefusalError } from '../../../../domain/core/RefusalError';

/** Succeeds for a missing entry, so that a retry is not an error. */
export const deleteAddressBookEntry: CallHandler<'deleteAddressBookEntry'> = (
  { entryId },
  context,
) =>
  runTransaction(context, async scope => {
    const entry = await readDocument(scope, 'addressBook', entryId);
    if (entry && entry.userId !== context.caller.userId) {
      throw new RefusalError('not_found');
    }
    deleteDocument(scope, 'addressBook', entryId);
    return {};
  });
