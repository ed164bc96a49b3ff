import { Decimal, type DecimalString } from '../money/decimal';
import type { Market } from '../reference/types';
import { roundToTick } from '../trading/ticket/ticketPrices';
import type { PriceAlertDirection } from './types';

/** A market that has never traded has no `lastPrice`, and can only rise. */
export function getAlertDirection(
  price: DecimalString,
  lastPrice: DecimalString = '0',
): PriceAlertDirection {
  return new Decimal(price).lt(lastPrice) ? 'below' : 'above';
}

/** Rounds away from `lastPrice`, so that a coarse tick cannot undo the move. */
export function calculateOffsetPrice(
  lastPrice: DecimalString,
  offsetPct: number,
  market: Pick<Market, 'tickSize'>,
): DecimalString {
  const price = Decimal.mul(lastPrice, 100 + offsetPct).div(100);
  return roundToTick(price, offsetPct > 0 ? 'up' : 'down', market);
}
