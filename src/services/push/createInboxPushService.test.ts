import { RefusalError } from '../../../domain/core/RefusalError';
import type { Observer } from '../databaseService';
import type { AppServices } from '../types';
import { createInboxPushService } from './createInboxPushService';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function createSignedInService() {
  const observers: Observer<object[]>[] = [];
  const push = createInboxPushService({
    auth: {
      watchIdentity: (onChange: (identity: object) => void) =>
        onChange({ userId: 'user1', sessionId: 'session1' }),
    },
    database: {
      watchQuery(_: unknown, observer: Observer<object[]>) {
        observers.push(observer);
        return jest.fn();
      },
    },
  } as unknown as AppServices);
  return { push, observers };
}

it('delivers a message that arrived while its listener had failed', () => {
  const { push, observers } = createSignedInService();
  const message = { id: 'row1', event: { type: 'order_fill' } };
  const listener = jest.fn();
  push.onMessage(listener);
  observers[0].onData([]);
  observers[0].onError(new RefusalError('offline'));

  jest.advanceTimersByTime(1000);
  observers[1].onData([message]);

  expect(listener.mock.calls).toEqual([[message]]);
});
