import {
  addAmounts,
  type DecimalString,
} from '../../../../domain/money/decimal';
import { getRemainingQty } from '../../../../domain/trading/order/orderAmounts';
import type { Order } from '../../../../domain/trading/types';
import type { ColorName } from '../../../theme/theme';

export const PRICE_LEVEL_KINDS = [
  'averageCost',
  'buy',
  'sell',
  'stop',
] as const;

type PriceLevelKind = (typeof PRICE_LEVEL_KINDS)[number];

export const PRICE_LEVEL_COLORS: Record<
  PriceLevelKind,
  { color: ColorName; background: ColorName }
> = {
  averageCost: { color: 'text', background: 'surface' },
  buy: { color: 'priceUp', background: 'priceUpTint' },
  sell: { color: 'priceDown', background: 'priceDownTint' },
  stop: { color: 'warning', background: 'warningTint' },
};

/** A horizontal line at one of the user's own prices. */
export interface PriceLevel {
  kind: PriceLevelKind;
  price: DecimalString;
  /** What remains of the orders at this price; absent for the average cost. */
  qty?: DecimalString;
}

type OpenOrder = Pick<
  Order,
  | 'side'
  | 'orderType'
  | 'price'
  | 'stopPrice'
  | 'triggeredAt'
  | 'qty'
  | 'filledQty'
>;

export function getPriceLevelKey({ kind, price }: PriceLevel): string {
  return `${kind}_${price}`;
}

/** A stop-limit order is not in the book until it triggers; an OCO order is. */
function getOrderLevels(order: OpenOrder): Required<PriceLevel>[] {
  const qty = getRemainingQty(order);
  const limitLevel = { kind: order.side, price: order.price, qty };
  if (order.stopPrice === undefined || order.triggeredAt !== undefined) {
    return [limitLevel];
  }
  const stopLevel = { kind: 'stop' as const, price: order.stopPrice, qty };
  return order.orderType === 'oco' ? [limitLevel, stopLevel] : [stopLevel];
}

/** Orders of one kind at one price share a level. */
export function createPriceLevels(
  orders: readonly OpenOrder[],
  averageCost: DecimalString | undefined,
): PriceLevel[] {
  const levelsByKey = new Map<string, Required<PriceLevel>>();
  for (const level of orders.flatMap(getOrderLevels)) {
    const key = getPriceLevelKey(level);
    const qty = addAmounts(levelsByKey.get(key)?.qty ?? '0', level.qty);
    levelsByKey.set(key, { ...level, qty });
  }
  const orderLevels = [...levelsByKey.values()];
  return averageCost === undefined
    ? orderLevels
    : [{ kind: 'averageCost', price: averageCost }, ...orderLevels];
}
