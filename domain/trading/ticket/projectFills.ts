import { Decimal } from '../../money/decimal';
import type { Market } from '../../reference/types';
import { BOOK_LEVEL_COUNT } from '../limits';
import { matchOrder, type RestingOrder } from '../matching/matchOrder';
import { QUEUES_BY_SIDE } from '../matching/queues';
import { applyFill, type AppliedFill } from '../order/applyFill';
import { getRemainingQty } from '../order/orderAmounts';
import type {
  BookLevel,
  CancelReason,
  Order,
  OrderBook,
  RejectReason,
} from '../types';

const COUNTERPARTY_ID = 'counterparty';

export interface VisibleMarket {
  market: Market;
  book?: Pick<OrderBook, 'bids' | 'asks'>;
  /** The user's open orders in this market. */
  openOrders: readonly Order[];
}

export interface Projection {
  /** The taker fills, then one maker fill for the part that would rest. */
  fills: AppliedFill[];
  cancelReason?: CancelReason;
  rejectReason?: RejectReason;
  isBeyondVisibleBook: boolean;
}

function toRestingOrder(level: BookLevel, userId: string): RestingOrder {
  return { ...level, userId, filledQty: '0' };
}

/** The book does not show time priority, so an own order counts as first. */
function listVisibleOrders(
  order: Order,
  { book, openOrders }: VisibleMarket,
): RestingOrder[] {
  const limit = new Decimal(order.price);
  const ownPrices = openOrders
    .filter(own => own.side !== order.side && own.bookPriority !== undefined)
    .map(own => own.price);
  return (book?.[QUEUES_BY_SIDE[order.side].oppositeBook] ?? [])
    .filter(({ price }) =>
      order.side === 'buy' ? limit.gte(price) : limit.lte(price),
    )
    .map(level =>
      toRestingOrder(
        level,
        ownPrices.includes(level.price) ? order.userId : COUNTERPARTY_ID,
      ),
    );
}

/**
 * Matches `order` against the published levels. Liquidity that cannot be seen
 * (past the last level, or at the time of a stop) is assumed at the limit
 * price, which is the worst case.
 */
export function projectFills(order: Order, visible: VisibleMarket): Projection {
  const isStopLimit = order.orderType === 'stop_limit';
  const visibleOrders = isStopLimit ? [] : listVisibleOrders(order, visible);
  const assumedOrders =
    isStopLimit || visibleOrders.length === BOOK_LEVEL_COUNT
      ? [
          toRestingOrder(
            { price: order.price, qty: order.qty },
            COUNTERPARTY_ID,
          ),
        ]
      : [];
  const plan = matchOrder(
    order,
    [...visibleOrders, ...assumedOrders],
    visible.market,
  );

  const { cancelReason, rejectReason } = plan;
  const fills = plan.matches.map(match => match.takerFill);
  const isBeyondVisibleBook = fills.length > BOOK_LEVEL_COUNT;
  if (plan.order.isOpen && !cancelReason && !rejectReason) {
    const qty = getRemainingQty(plan.order);
    const execution = { price: order.price, qty, liquidity: 'maker' } as const;
    fills.push(applyFill(plan.order, execution, visible.market));
  }
  return { fills, cancelReason, rejectReason, isBeyondVisibleBook };
}
