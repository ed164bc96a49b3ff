import indexFile from '../../../firestore.indexes.json';
import { deriveIndexConfig } from './deriveIndexConfig';
import {
  QUERY_AREAS,
  loadAllQuerySamples,
  loadQuerySamples,
} from './loadQuerySamples';

// The emulator runs any query; only production refuses one without an index.

it.each(QUERY_AREAS)('has a sample of every query in domain/%s', async area => {
  const queryModule = await import(`../../../domain/${area}/queries`);
  const queryNames = Object.keys(queryModule).filter(name =>
    name.startsWith('query'),
  );

  const sampleNames = Object.keys(await loadQuerySamples(area));

  expect(sampleNames.sort()).toEqual(queryNames.sort());
});

it('has exactly the indexes that the queries need (npm run indexes:update)', async () => {
  expect(indexFile).toEqual(deriveIndexConfig(await loadAllQuerySamples()));
});

it('derives a composite index for a filter with a sort order', () => {
  const { indexes } = deriveIndexConfig([
    {
      collection: 'orders',
      filters: [
        ['userId', '==', 'user1'],
        ['createdAt', '>=', 0],
      ],
      orderBy: [['createdAt', 'desc']],
    },
  ]);

  expect(indexes.map(index => index.fields)).toEqual([
    [
      { fieldPath: 'userId', order: 'ASCENDING' },
      { fieldPath: 'createdAt', order: 'DESCENDING' },
    ],
  ]);
});

it('keeps a queried field indexed in an exempt collection', () => {
  const { fieldOverrides } = deriveIndexConfig([
    { collection: 'balances', filters: [['userId', '==', 'user1']] },
  ]);

  expect(fieldOverrides).toContainEqual({
    collectionGroup: 'balances',
    fieldPath: 'userId',
    indexes: [{ order: 'ASCENDING', queryScope: 'COLLECTION' }],
  });
});
