import { RefusalError } from '../../../../domain/core/RefusalError';
import { getDestinationKey } from '../../../../domain/transfers/destination';
import { queryAddressBook } from '../../../../domain/transfers/queries';
import { MAX_ADDRESS_BOOK_ENTRIES } from '../../../../domain/transfers/schemas';
import { readQuery, requireDocument } from '../../core/firestore';
import {
  assertSameRequest,
  deriveDocumentId,
  hashRequest,
} from '../../core/idempotency';
import type { CallHandler } from '../../core/serverArea';
import { runTransaction, setDocument } from '../../core/transaction';
import { requireDestination } from '../addressValidation';

export const addAddressBookEntry: CallHandler<'addAddressBookEntry'> = async (
  request,
  context,
) => {
  const { userId } = context.caller;
  const { symbol, label, destinationOwner, idempotencyKey } = request;
  const id = deriveDocumentId('addressBook', userId, idempotencyKey);
  const asset = await requireDocument(context, 'assets', symbol);
  const destination = requireDestination(asset, request);

  return runTransaction(context, async scope => {
    const entries = await readQuery(scope, queryAddressBook(userId));
    const repeatedEntry = entries.find(entry => entry.id === id);
    if (repeatedEntry) {
      assertSameRequest(repeatedEntry, request);
      return repeatedEntry;
    }
    const savedKeys = entries.map(entry =>
      getDestinationKey(entry.symbol, entry),
    );
    if (savedKeys.includes(getDestinationKey(symbol, destination))) {
      throw new RefusalError('address_already_saved');
    }
    if (entries.length >= MAX_ADDRESS_BOOK_ENTRIES) {
      throw new RefusalError('address_book_full', {
        limit: MAX_ADDRESS_BOOK_ENTRIES,
      });
    }

    const entry = {
      id,
      userId,
      symbol,
      label,
      ...destination,
      destinationOwner,
      createdAt: scope.now,
      requestHash: hashRequest(request),
    };
    setDocument(scope, 'addressBook', entry);
    return entry;
  });
};
