import {
  collection,
  deleteDoc,
  doc,
  getDocFromServer,
  getDocsFromServer,
  query,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore';
import { collectionDefinitions } from '../../domain/contract';
import { ALL_CLIENTS, setUpRulesEnvironment } from './rulesEnvironment';

// The server can use only the collections of the contract, so a new
// collection is tested here as soon as it exists.

const { seedDocument, listAllowedClients } = setUpRulesEnvironment();

const READERS_BY_ACCESS = {
  public: ALL_CLIENTS,
  owner: ['owner'],
  ownerWritable: ['owner'],
  server: [],
};

const collections = Object.entries(collectionDefinitions).map(
  ([name, { access }]) => ({ name, access }),
);

const listCollections = (...accessLevels: string[]) =>
  collections
    .filter(({ access }) => accessLevels.includes(access))
    .map(({ name }) => name)
    .sort();

beforeAll(() =>
  Promise.all(
    collections.map(({ name }) =>
      seedDocument(`${name}/owner`, { id: 'owner', userId: 'owner' }),
    ),
  ),
);

it('declares only market data and reference data as public', () => {
  expect(listCollections('public')).toEqual([
    'assets',
    'candles',
    'feePlans',
    'heartbeat',
    'holidays',
    'leaderboards',
    'leagueSeasons',
    'markets',
    'orderbook',
    'recentTrades',
    'supportContacts',
    'tickers',
  ]);
});

it('declares only preferences and device tokens as writable', () => {
  expect(listCollections('ownerWritable')).toEqual([
    'deviceTokens',
    'preferences',
  ]);
});

it.each(collections)(
  'gives $name the readers of access "$access"',
  async ({ name, access }) => {
    const readers = await listAllowedClients(database =>
      getDocFromServer(doc(database, name, 'owner')),
    );

    expect(readers).toEqual(READERS_BY_ACCESS[access]);
  },
);

it.each(listCollections('owner', 'ownerWritable', 'server'))(
  'lets nobody list all of %s',
  async name => {
    const readers = await listAllowedClients(database =>
      getDocsFromServer(collection(database, name)),
    );

    expect(readers).toEqual([]);
  },
);

it.each(['orders', 'balances', 'transfers'])(
  'lets only the owner query their %s',
  async name => {
    const readers = await listAllowedClients(database =>
      getDocsFromServer(
        query(collection(database, name), where('userId', '==', 'owner')),
      ),
    );

    expect(readers).toEqual(['owner']);
  },
);

describe.each(listCollections('public', 'owner', 'server'))('%s', name => {
  it('lets nobody create a document', async () => {
    const writers = await listAllowedClients(database =>
      setDoc(doc(database, name, 'new'), { id: 'new', userId: 'owner' }),
    );

    expect(writers).toEqual([]);
  });

  it('lets nobody update a document', async () => {
    const writers = await listAllowedClients(database =>
      updateDoc(doc(database, name, 'owner'), { userId: 'owner' }),
    );

    expect(writers).toEqual([]);
  });

  it('lets nobody delete a document', async () => {
    const writers = await listAllowedClients(database =>
      deleteDoc(doc(database, name, 'owner')),
    );

    expect(writers).toEqual([]);
  });
});

it.each([{ role: 'staff' }, { kycState: 'approved' }, { feePlanId: 'reward' }])(
  'lets nobody set %j on a user',
  async fields => {
    const writers = await listAllowedClients(database =>
      updateDoc(doc(database, 'users/owner'), fields),
    );

    expect(writers).toEqual([]);
  },
);

it('denies a collection that has no rule', async () => {
  await seedDocument('undeclared/owner', { userId: 'owner' });

  const readers = await listAllowedClients(database =>
    getDocFromServer(doc(database, 'undeclared/owner')),
  );

  expect(readers).toEqual([]);
});
