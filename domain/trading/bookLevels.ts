import { addAmounts, negateAmount } from '../money/decimal';
import { BOOK_LEVEL_COUNT } from './limits';
import { QUEUES_BY_SIDE, getPriceKey } from './matching/queues';
import type { OrderChange } from './matching/types';
import { getRemainingQty } from './order/orderAmounts';
import type { BookLevel, Order, PriceLevel } from './types';

type BookSide = Pick<PriceLevel, 'marketId' | 'side'>;

export function createPriceLevel(
  { marketId, side }: BookSide,
  { price, qty }: BookLevel,
): PriceLevel {
  return {
    id: `${marketId}_${side}_${price}`,
    marketId,
    side,
    price,
    priceKey: getPriceKey(QUEUES_BY_SIDE[side].book, price),
    qty,
  };
}

/** Sums the quantities of the levels that share a market, side and price. */
export function sumLevels(levels: readonly PriceLevel[]): PriceLevel[] {
  const sums = new Map<string, PriceLevel>();
  for (const level of levels) {
    const qty = addAmounts(sums.get(level.id)?.qty ?? '0', level.qty);
    sums.set(level.id, { ...level, qty });
  }
  return [...sums.values()];
}

/** One level for each order that rests in the book. */
export function listRestingLevels(orders: readonly Order[]): PriceLevel[] {
  return orders
    .filter(order => order.bookPriority !== undefined)
    .map(order =>
      createPriceLevel(order, {
        price: order.price,
        qty: getRemainingQty(order),
      }),
    );
}

/** Each returned level's `qty` is a signed, non-zero change. */
export function calculateLevelChanges(
  orderChanges: readonly OrderChange[],
): PriceLevel[] {
  const removedLevels = listRestingLevels(
    orderChanges.flatMap(change => change.before ?? []),
  ).map(level => ({ ...level, qty: negateAmount(level.qty) }));
  const addedLevels = listRestingLevels(
    orderChanges.map(change => change.after),
  );
  return sumLevels([...removedLevels, ...addedLevels]).filter(
    level => level.qty !== '0',
  );
}

/** The best non-empty levels of one side, as an order book publishes them. */
export function selectTopLevels(levels: readonly PriceLevel[]): BookLevel[] {
  return levels
    .filter(level => level.qty !== '0')
    .sort((a, b) => (a.priceKey < b.priceKey ? -1 : 1))
    .slice(0, BOOK_LEVEL_COUNT)
    .map(({ price, qty }) => ({ price, qty }));
}
