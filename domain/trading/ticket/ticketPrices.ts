import {
  Decimal,
  type DecimalString,
  type DecimalValue,
} from '../../money/decimal';
import type { Market } from '../../reference/types';
import { QUEUES_BY_SIDE } from '../matching/queues';
import type { OrderBook, Side } from '../types';

/** A market order fills at most this far from the best opposite price. */
const MARKET_PROTECTION_RATE = '0.05';

type TickRule = Pick<Market, 'tickSize'>;

export function roundToTick(
  price: DecimalValue,
  direction: 'up' | 'down',
  { tickSize }: TickRule,
): DecimalString {
  const rounding =
    direction === 'up' ? Decimal.ROUND_CEIL : Decimal.ROUND_FLOOR;
  return new Decimal(price).toNearest(tickSize, rounding).toFixed();
}

/** The next valid price above or below `price`; at least one tick. */
export function stepPrice(
  price: DecimalString,
  direction: 'up' | 'down',
  market: TickRule,
): DecimalString {
  const { tickSize } = market;
  const nextPrice =
    direction === 'up'
      ? Decimal.add(roundToTick(price, 'down', market), tickSize)
      : Decimal.sub(roundToTick(price, 'up', market), tickSize);
  return Decimal.max(nextPrice, tickSize).toFixed();
}

/** A market order's `price`. Undefined if the opposite side is empty. */
export function calculateProtectionPrice(
  side: Side,
  book: Pick<OrderBook, 'bids' | 'asks'> | undefined,
  market: TickRule,
): DecimalString | undefined {
  const bestPrice = book?.[QUEUES_BY_SIDE[side].oppositeBook][0]?.price;
  if (bestPrice === undefined) {
    return undefined;
  }
  const margin = Decimal.mul(bestPrice, MARKET_PROTECTION_RATE);
  return side === 'buy'
    ? roundToTick(Decimal.add(bestPrice, margin), 'down', market)
    : roundToTick(Decimal.sub(bestPrice, margin), 'up', market);
}
