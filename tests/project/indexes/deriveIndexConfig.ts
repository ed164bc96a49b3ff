import type { CollectionName } from '../../../domain/contract';
import type { AnyQuerySpec } from './loadQuerySamples';

/** Written often or large: only their queried fields are indexed. */
const EXEMPT_COLLECTIONS: CollectionName[] = [
  'balances',
  'candles',
  'enquiries',
  'fills',
  'leaderboards',
  'ledgerEntries',
  'mailOutbox',
  'matchingStates',
  'notifications',
  'orderbook',
  'orders',
  'portfolioHistories',
  'priceLevels',
  'recentTrades',
  'tickers',
  'traderStates',
  'tradingDays',
];

const INDEX_ORDERS = { asc: 'ASCENDING', desc: 'DESCENDING' };

/** An index with one field is a single-field index; others are composite. */
function deriveIndexes({
  collection,
  filters = [],
  orderBy = [],
}: AnyQuerySpec) {
  const matchFields = filters.flatMap(([fieldPath, operator]) => {
    if (operator === 'array-contains') {
      return [{ fieldPath, arrayConfig: 'CONTAINS' }];
    }
    if (operator === '==' || operator === 'in') {
      return [{ fieldPath, order: INDEX_ORDERS.asc }];
    }
    if (fieldPath !== orderBy[0]?.[0]) {
      throw new Error(
        `orderBy must start with the range field: collection=${collection}, field=${fieldPath}`,
      );
    }
    return [];
  });
  const sortFields = orderBy.map(([fieldPath, direction]) => ({
    fieldPath,
    order: INDEX_ORDERS[direction],
  }));
  // Without a sort order, Firestore merges single-field indexes.
  const fieldLists =
    sortFields.length === 0
      ? matchFields.map(field => [field])
      : [[...matchFields, ...sortFields]];
  return fieldLists.map(fields => ({
    collectionGroup: collection,
    queryScope: 'COLLECTION',
    fields,
  }));
}

/** Returns the content of firestore.indexes.json that serves `queries`. */
export function deriveIndexConfig(queries: AnyQuerySpec[]) {
  const indexJsons = new Set(
    queries.flatMap(deriveIndexes).map(index => JSON.stringify(index)),
  );
  const indexes: ReturnType<typeof deriveIndexes> = [...indexJsons]
    .sort()
    .map(json => JSON.parse(json));

  const fieldOverrides = EXEMPT_COLLECTIONS.flatMap(collectionGroup => {
    const singleFields = indexes
      .filter(
        index =>
          index.collectionGroup === collectionGroup &&
          index.fields.length === 1,
      )
      .flatMap(index => index.fields);
    return ['*', ...new Set(singleFields.map(field => field.fieldPath))].map(
      overriddenPath => ({
        collectionGroup,
        fieldPath: overriddenPath,
        indexes: singleFields
          .filter(field => field.fieldPath === overriddenPath)
          .map(({ fieldPath, ...mode }) => ({
            ...mode,
            queryScope: 'COLLECTION',
          })),
      }),
    );
  });

  return {
    indexes: indexes.filter(index => index.fields.length > 1),
    fieldOverrides,
  };
}
