import { createFakeDeviceServices } from '../../../dev/fakes/createFakeDeviceServices';
import type { Observer } from '../../services/databaseService';
import type { AppServices } from '../../services/types';
import { createMarketDataStore } from './marketDataStore';

function createStoreWithListeners() {
  const observers = new Map<string, Observer<object[]>>();
  const { appState, connectivity } = createFakeDeviceServices();
  const reconnect = jest.fn();
  const store = createMarketDataStore({
    appState,
    connectivity,
    clock: Date,
    storage: { setItem: jest.fn() },
    database: {
      reconnect,
      watchQuery(
        { collection }: { collection: string },
        observer: Observer<object[]>,
      ) {
        observers.set(collection, observer);
        return () => observers.delete(collection);
      },
    },
  } as unknown as AppServices);
  return { store, observers, appState, reconnect };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

it('keeps the feed while the next screen loads', () => {
  const { store, observers } = createStoreWithListeners();
  const releaseFeed = store.retainFeed();

  releaseFeed();
  jest.advanceTimersByTime(1999);

  expect(observers.has('tickers')).toBe(true);
});

it('stops the feed 2 s after its last screen is hidden', () => {
  const { store, observers } = createStoreWithListeners();
  const releaseFeed = store.retainFeed();

  releaseFeed();
  jest.advanceTimersByTime(2000);

  expect(observers.size).toBe(0);
});

it('keeps the identity of a document that is sent again unchanged', () => {
  const { store, observers } = createStoreWithListeners();
  const ticker = { id: 'btc_krw', last: '95000000' };
  store.retainFeed();
  observers.get('tickers')?.onData([ticker]);

  observers.get('tickers')?.onData([{ ...ticker }]);

  expect(store.getState().tickers.btc_krw).toBe(ticker);
});

describe('in the background', () => {
  function startStoreInBackground() {
    const context = createStoreWithListeners();
    context.store.start();
    context.store.retainFeed();
    context.appState.setAppState('background');
    return context;
  }

  it('holds no listener', () => {
    const { observers } = startStoreInBackground();

    expect(observers.size).toBe(0);
  });

  it('resubscribes on a new connection on return to the foreground', () => {
    const { observers, appState, reconnect } = startStoreInBackground();

    appState.setAppState('active');

    expect(reconnect).toHaveBeenCalledTimes(1);
    expect(observers.has('tickers')).toBe(true);
  });
});
