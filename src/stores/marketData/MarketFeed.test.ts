import { RefusalError } from '../../../domain/core/RefusalError';
import type { Observer } from '../../services/databaseService';
import type { MarketDataState } from './marketDataState';
import { MarketFeed } from './MarketFeed';

beforeEach(() => jest.useFakeTimers({ now: 0 }));
afterEach(() => jest.useRealTimers());

function startLiveFeed({ isHeartbeatAnswered = false } = {}) {
  const observers = new Set<Observer<never[]>>();
  const reconnectSeconds: number[] = [];
  const state: Partial<MarketDataState> = {};
  const database = {
    watchQuery(_: unknown, observer: Observer<never[]>) {
      observers.add(observer);
      return () => observers.delete(observer);
    },
    readDocument: () =>
      isHeartbeatAnswered
        ? Promise.resolve({})
        : Promise.reject(new RefusalError('offline')),
    reconnect: async () => reconnectSeconds.push(Date.now() / 1000),
  };
  const feed = new MarketFeed({ database, clock: Date }, update =>
    Object.assign(state, update),
  );
  const sendSnapshots = () =>
    [...observers].forEach(observer => observer.onData([]));
  feed.start();
  sendSnapshots();
  return { feed, state, observers, reconnectSeconds, sendSnapshots };
}

it.each([
  [9_999, 'live'],
  [10_000, 'stale'],
])('after %d ms without an update, is %s', async (silenceMs, expectedState) => {
  const { state } = startLiveFeed();

  await jest.advanceTimersByTimeAsync(silenceMs);

  expect(state.feedState).toBe(expectedState);
});

it('stays live on a quiet market while the heartbeat answers', async () => {
  const { reconnectSeconds } = startLiveFeed({ isHeartbeatAnswered: true });

  await jest.advanceTimersByTimeAsync(60_000);

  expect(reconnectSeconds).toEqual([]);
});

it('is stale at once after a listener error', () => {
  const { state, observers } = startLiveFeed();

  [...observers][0].onError(new RefusalError('offline'));

  expect(state.feedState).toBe('stale');
});

it('reconnects after 1, 2, 4, 8, 16, 30 and 30 seconds', async () => {
  const { reconnectSeconds } = startLiveFeed();

  await jest.advanceTimersByTimeAsync(101_000);

  expect(reconnectSeconds).toEqual([11, 13, 17, 25, 41, 71, 101]);
});

it('starts the backoff again after it has recovered', async () => {
  const { reconnectSeconds, sendSnapshots } = startLiveFeed();
  await jest.advanceTimersByTimeAsync(14_000);
  sendSnapshots();

  await jest.advanceTimersByTimeAsync(11_000);

  expect(reconnectSeconds).toEqual([11, 13, 25]);
});

it('holds no listener or timer after it stops', () => {
  const { feed, observers } = startLiveFeed();

  feed.stop();

  expect([observers.size, jest.getTimerCount()]).toEqual([0, 0]);
});
