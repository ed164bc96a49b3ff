import { onSnapshot, type Firestore } from 'firebase/firestore';
import { createDatabaseService } from './createDatabaseService';

jest.mock('firebase/firestore', () => ({
  collection: jest.fn(),
  doc: jest.fn(),
  onSnapshot: jest.fn(),
  orderBy: jest.fn(),
  query: jest.fn(),
}));

const TICKER = { id: 'btc_krw', last: '95000000' };
const ADDED_TICKER = {
  type: 'added',
  newIndex: 0,
  doc: { data: () => TICKER },
};

const database = createDatabaseService({} as Firestore);
const observer = { onData: jest.fn(), onError: jest.fn() };

beforeEach(() => jest.clearAllMocks());

function sendSnapshot(snapshot: object) {
  const [, , sdkObserver] = (onSnapshot as jest.Mock).mock.lastCall;
  sdkObserver.next(snapshot);
}

describe('watchQuery', () => {
  const cachedSnapshot = {
    metadata: { fromCache: true },
    docChanges: () => [ADDED_TICKER],
  };

  it('does not report a cached snapshot', () => {
    database.watchQuery({ collection: 'tickers' }, observer);

    sendSnapshot(cachedSnapshot);

    expect(observer.onData).not.toHaveBeenCalled();
  });

  it('reports cached documents once the server confirms them', () => {
    database.watchQuery({ collection: 'tickers' }, observer);
    sendSnapshot(cachedSnapshot);

    sendSnapshot({ metadata: { fromCache: false }, docChanges: () => [] });

    expect(observer.onData).toHaveBeenCalledWith([TICKER]);
  });
});

describe('watchDocument', () => {
  it('does not report a cached snapshot', () => {
    database.watchDocument('tickers', 'btc_krw', observer);

    sendSnapshot({ metadata: { fromCache: true }, data: () => TICKER });

    expect(observer.onData).not.toHaveBeenCalled();
  });

  it('reports a snapshot from the server', () => {
    database.watchDocument('tickers', 'btc_krw', observer);

    sendSnapshot({ metadata: { fromCache: false }, data: () => TICKER });

    expect(observer.onData).toHaveBeenCalledWith(TICKER);
  });
});
