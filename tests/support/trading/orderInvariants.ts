import { Decimal } from '../../../domain/money/decimal';
import { BOOK_LEVEL_COUNT } from '../../../domain/trading/limits';
import type { Order, PriceLevel, Side } from '../../../domain/trading/types';
import { compareSums, type KeyedAmount } from './compareSums';
import type { StoredRecords, TradingRecords } from './tradingRecords';

/** Decided from the order's terms, not from the priorities that matching sets. */
function listRestingOrders(orders: Order[]): Order[] {
  return orders.filter(
    order =>
      order.isOpen &&
      (order.orderType !== 'stop_limit' || order.triggeredAt !== undefined),
  );
}

function getLevelKey({
  marketId,
  side,
  price,
}: Pick<PriceLevel, 'marketId' | 'side' | 'price'>) {
  return `${marketId}.${side}.${price}`;
}

export function checkUncrossedBooks({ orders }: TradingRecords) {
  const restingOrders = listRestingOrders(orders);
  const listPrices = (marketId: string, side: Side) =>
    restingOrders
      .filter(order => order.marketId === marketId && order.side === side)
      .map(order => order.price);
  return [...new Set(restingOrders.map(order => order.marketId))]
    .filter(marketId =>
      Decimal.max(0, ...listPrices(marketId, 'buy')).gte(
        Decimal.min(Infinity, ...listPrices(marketId, 'sell')),
      ),
    )
    .map(marketId => `A book is crossed: marketId=${marketId}`);
}

export function checkOrderTotals({ orders, fills }: TradingRecords) {
  return compareSums(
    'An order differs from the sum of its fills',
    orders.flatMap(
      ({ id, filledQty, feePaid, realisedPnlKrw = 0 }): KeyedAmount[] => [
        [`${id}.qty`, filledQty],
        [`${id}.fee`, feePaid],
        [`${id}.realisedPnl`, realisedPnlKrw],
      ],
    ),
    fills.flatMap(
      ({ orderId, qty, fee, realisedPnlKrw = 0 }): KeyedAmount[] => [
        [`${orderId}.qty`, qty],
        [`${orderId}.fee`, fee],
        [`${orderId}.realisedPnl`, realisedPnlKrw],
      ],
    ),
  );
}

export function checkOpenOrderCounts({ traderStates, orders }: TradingRecords) {
  return compareSums(
    'An open-order count differs from the open orders',
    traderStates.flatMap(({ id, openOrderCounts }) =>
      Object.entries(openOrderCounts).map(([marketId, count]): KeyedAmount => [
        `${id}.${marketId}`,
        count,
      ]),
    ),
    orders
      .filter(order => order.isOpen)
      .map(({ userId, marketId }) => [`${userId}.${marketId}`, 1]),
  );
}

function listAllLevels({ orderbook, priceLevels }: StoredRecords) {
  const publishedLevels = orderbook.flatMap(({ id: marketId, bids, asks }) => [
    ...bids.map(level => ({ ...level, marketId, side: 'buy' as const })),
    ...asks.map(level => ({ ...level, marketId, side: 'sell' as const })),
  ]);
  return [...publishedLevels, ...priceLevels];
}

export function checkPriceLevels(records: StoredRecords) {
  return compareSums(
    'A price level differs from its resting orders',
    listAllLevels(records).map(level => [getLevelKey(level), level.qty]),
    listRestingOrders(records.orders).map(order => [
      getLevelKey(order),
      Decimal.sub(order.qty, order.filledQty),
    ]),
  );
}

export function checkPublishedBooks(records: StoredRecords) {
  const listBestLevels = (marketId: string, side: Side) =>
    listAllLevels(records)
      .filter(level => level.marketId === marketId && level.side === side)
      .sort(
        (a, b) =>
          new Decimal(a.price).comparedTo(b.price) * (side === 'buy' ? -1 : 1),
      )
      .slice(0, BOOK_LEVEL_COUNT)
      .map(({ price, qty }) => `${qty}@${price}`);
  return records.orderbook
    .filter(({ id, bids, asks }) => {
      const published = [...bids, ...asks].map(
        ({ price, qty }) => `${qty}@${price}`,
      );
      const expected = [
        ...listBestLevels(id, 'buy'),
        ...listBestLevels(id, 'sell'),
      ];
      return published.join() !== expected.join();
    })
    .map(
      ({ id }) =>
        `A published book differs from its best levels: marketId=${id}`,
    );
}

export function checkTradingDays({ tradingDays, fills }: StoredRecords) {
  return compareSums(
    'Daily summaries differ from their fills',
    tradingDays.flatMap((day): KeyedAmount[] => [
      [`${day.userId}.maker`, day.makerValueKrw],
      [`${day.userId}.taker`, day.takerValueKrw],
      [`${day.userId}.fee`, day.feeKrw],
      [`${day.userId}.rebate`, day.rebateKrw],
    ]),
    fills.flatMap((fill): KeyedAmount[] => [
      [`${fill.userId}.${fill.liquidity}`, Decimal.mul(fill.price, fill.qty)],
      [`${fill.userId}.fee`, fill.fee],
      [`${fill.userId}.rebate`, fill.rebate],
    ]),
  );
}
