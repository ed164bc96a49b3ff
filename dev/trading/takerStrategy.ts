import { DAY_MS, SECOND_MS } from '../../domain/time/duration';
import { Decimal, type DecimalString } from '../../domain/money/decimal';
import { getRemainingQty } from '../../domain/trading/order/orderAmounts';
import { calculateMinQty } from '../../domain/trading/ticket/ticketSizes';
import type { Order, OrderTerms } from '../../domain/trading/types';
import { drawQty, type MarketModel } from './marketModel';

const MAX_ORDERS_TAKEN_PER_STEP = 12;
const MIN_MEDIAN_TRADE_VALUE_KRW = 40_000;

export function isCrossingFairPrice(
  order: Order,
  { fairPrice }: MarketModel,
): boolean {
  const price = Number(order.price);
  return order.side === 'buy' ? price >= fairPrice : price <= fairPrice;
}

/** About half a second of the market's sample turnover. */
export function drawTradeQty(
  model: MarketModel,
  price: DecimalString,
): DecimalString {
  const turnoverPerSecond =
    (model.profile.dailyTurnoverKrw * SECOND_MS) / DAY_MS;
  return drawQty(
    model,
    price,
    Math.max(turnoverPerSecond / 2, MIN_MEDIAN_TRADE_VALUE_KRW),
  );
}

/** The order that takes `qty` from a resting order. */
export function getCounterTerms(
  { marketId, side, price }: OrderTerms,
  qty: DecimalString,
): OrderTerms {
  return {
    marketId,
    side: side === 'buy' ? 'sell' : 'buy',
    orderType: 'ioc',
    price,
    qty,
  };
}

/**
 * Takes the orders that cross the fair price, or else part of a best level.
 * `restingOrders` must be in priority order.
 */
export function planTakerOrders(
  model: MarketModel,
  restingOrders: readonly Order[],
): OrderTerms[] {
  const crossingOrders = restingOrders.filter(order =>
    isCrossingFairPrice(order, model),
  );
  if (crossingOrders.length > 0) {
    return crossingOrders.slice(0, MAX_ORDERS_TAKEN_PER_STEP).map(order => {
      const minQty = calculateMinQty(order.price, model.market);
      return getCounterTerms(
        order,
        Decimal.max(getRemainingQty(order), minQty).toFixed(),
      );
    });
  }
  const side = model.random() < 0.5 ? 'buy' : 'sell';
  const best = restingOrders.find(order => order.side === side);
  return best ? [getCounterTerms(best, drawTradeQty(model, best.price))] : [];
}
