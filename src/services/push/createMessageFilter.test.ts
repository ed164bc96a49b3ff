import { SAMPLE_EVENTS } from '../../../dev/notifications/sampleEvents';
import type { InboxNotification } from '../../../domain/notifications/types';
import { createMessageFilter } from './createMessageFilter';

function createRow(fields: Partial<InboxNotification> = {}): InboxNotification {
  return {
    id: 'row1',
    userId: 'user1',
    event: SAMPLE_EVENTS.transfer,
    isRead: false,
    occurredAt: 1,
    ...fields,
  };
}

function collectMessages(...snapshots: InboxNotification[][]) {
  const selectNewMessages = createMessageFilter();
  return snapshots.flatMap(snapshot => selectNewMessages(snapshot));
}

it('reports nothing from the first snapshot', () => {
  expect(collectMessages([createRow()])).toEqual([]);
});

it('reports a new row once', () => {
  expect(collectMessages([], [createRow()], [createRow()])).toHaveLength(1);
});

it('reports a later event of the same transfer', () => {
  const laterRow = createRow({ occurredAt: 2 });

  expect(collectMessages([createRow()], [laterRow])).toEqual([laterRow]);
});

it('does not report a row that was read on another device', () => {
  expect(collectMessages([], [createRow({ isRead: true })])).toEqual([]);
});

it('reports the first and the last of 50 fills of one order', () => {
  const snapshots = Array.from({ length: 50 }, (_, index) => [
    createRow({
      event: { ...SAMPLE_EVENTS.fill, isFullyFilled: index === 49 },
      occurredAt: index + 1,
    }),
  ]);

  const messages = collectMessages([], ...snapshots);

  expect(messages.map(message => message.occurredAt)).toEqual([1, 50]);
});
