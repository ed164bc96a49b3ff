import { isDeepStrictEqual } from 'node:util';
import { indexById } from '../../../domain/core/indexById';
import {
  calculateLevelChanges,
  createPriceLevel,
  selectTopLevels,
  sumLevels,
} from '../../../domain/trading/bookLevels';
import { BOOK_LEVEL_COUNT } from '../../../domain/trading/limits';
import { QUEUES_BY_SIDE } from '../../../domain/trading/matching/queues';
import type { OrderChange } from '../../../domain/trading/matching/types';
import { queryDeeperLevels } from '../../../domain/trading/queries';
import type { PriceLevel, Side } from '../../../domain/trading/types';
import { readDocuments, readQuery } from '../core/firestore';
import {
  deleteDocument,
  setDocument,
  type TransactionScope,
} from '../core/transaction';
import type { StoredMarketSnapshot } from './readMarketSnapshot';

/** Reads the unpublished levels of one side that change, or that may move up. */
async function readDeeperLevels(
  scope: TransactionScope,
  publishedLevels: PriceLevel[],
  changes: PriceLevel[],
): Promise<PriceLevel[]> {
  const lastLevel = publishedLevels[BOOK_LEVEL_COUNT - 1];
  if (!lastLevel) {
    return [];
  }
  const isDeeper = (level: PriceLevel) => level.priceKey > lastLevel.priceKey;
  const changedIds = changes.filter(isDeeper).map(level => level.id);
  const remainingLevels = selectTopLevels(
    sumLevels([...publishedLevels, ...changes]).filter(
      level => !isDeeper(level),
    ),
  );
  const missingCount = BOOK_LEVEL_COUNT - remainingLevels.length;

  const levels = await Promise.all([
    readDocuments(scope, 'priceLevels', changedIds),
    // Each changed level may have been emptied, so it may not count.
    missingCount > 0
      ? readQuery(
          scope,
          queryDeeperLevels(lastLevel, missingCount + changedIds.length),
        )
      : [],
  ]);
  const storedLevels = levels.flat().filter(level => level !== undefined);
  return [...indexById(storedLevels).values()];
}

function writeDeeperLevels(
  scope: TransactionScope,
  before: PriceLevel[],
  after: PriceLevel[],
): void {
  for (const level of before) {
    if (!after.some(({ id }) => id === level.id)) {
      deleteDocument(scope, 'priceLevels', level.id);
    }
  }
  for (const level of after) {
    if (!before.some(({ id, qty }) => id === level.id && qty === level.qty)) {
      setDocument(scope, 'priceLevels', level);
    }
  }
}

/** A level is stored once: in the published book, or else in `priceLevels`. */
async function applyLevelChanges(
  scope: TransactionScope,
  { market, book }: StoredMarketSnapshot,
  side: Side,
  levelChanges: PriceLevel[],
) {
  const changes = levelChanges.filter(level => level.side === side);
  const publishedLevels = (book?.[QUEUES_BY_SIDE[side].book] ?? []).map(level =>
    createPriceLevel({ marketId: market.id, side }, level),
  );
  const deeperBefore = await readDeeperLevels(scope, publishedLevels, changes);
  const levels = sumLevels([...publishedLevels, ...deeperBefore, ...changes]);
  const topLevels = selectTopLevels(levels);
  const deeperAfter = levels.filter(
    ({ price, qty }) =>
      qty !== '0' && !topLevels.some(top => top.price === price),
  );
  return { topLevels, deeperBefore, deeperAfter };
}

/** Reads what the new order book needs, and returns the function that writes it. */
export async function prepareBookUpdate(
  scope: TransactionScope,
  snapshot: StoredMarketSnapshot,
  orderChanges: readonly OrderChange[],
): Promise<() => void> {
  const changes = calculateLevelChanges(orderChanges);
  const [bids, asks] = await Promise.all([
    applyLevelChanges(scope, snapshot, 'buy', changes),
    applyLevelChanges(scope, snapshot, 'sell', changes),
  ]);

  return () => {
    writeDeeperLevels(scope, bids.deeperBefore, bids.deeperAfter);
    writeDeeperLevels(scope, asks.deeperBefore, asks.deeperAfter);
    const book = {
      id: snapshot.market.id,
      bids: bids.topLevels,
      asks: asks.topLevels,
      ts: scope.now,
    };
    // Every listener is billed one read for a write, visible or not.
    if (!isDeepStrictEqual(book, { ...snapshot.book, ts: scope.now })) {
      setDocument(scope, 'orderbook', book);
    }
  };
}
