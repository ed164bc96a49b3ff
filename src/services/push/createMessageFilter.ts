import type { InboxNotification } from '../../../domain/notifications/types';

const MAX_SEEN_KEY_COUNT = 1000;

/** All partial fills of an order share a key, so only the first is reported. */
function getMessageKey({ id, event, occurredAt }: InboxNotification): string {
  const isPartialFill = event.type === 'order_fill' && !event.isFullyFilled;
  return isPartialFill ? id : `${id}_${occurredAt}`;
}

/**
 * Returns a function that picks the new events out of each inbox snapshot,
 * oldest first. The first snapshot is history, and gives none.
 */
export function createMessageFilter() {
  let seenKeys: string[] | undefined;

  return function selectNewMessages(newestFirst: InboxNotification[]) {
    const previousKeys = seenKeys;
    const unseenRows = newestFirst.filter(
      row => !previousKeys?.includes(getMessageKey(row)),
    );
    seenKeys = [
      ...unseenRows.map(getMessageKey),
      ...(previousKeys ?? []),
    ].slice(0, MAX_SEEN_KEY_COUNT);
    return previousKeys ? unseenRows.filter(row => !row.isRead).reverse() : [];
  };
}
