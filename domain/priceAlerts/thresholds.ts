import { Decimal } from '../money/decimal';
import type { AlertCondition, PriceAlertThresholds, PriceRange } from './types';

export const MAX_ALERT_PRICE_DECIMALS = 8;

/** The smallest difference between two alert prices. */
const ALERT_PRICE_STEP = Decimal.pow(10, -MAX_ALERT_PRICE_DECIMALS);

export function isPriceReached(
  { direction, price }: AlertCondition,
  { high, low }: PriceRange,
): boolean {
  return direction === 'above'
    ? new Decimal(high).gte(price)
    : new Decimal(low).lte(price);
}

/**
 * Counts a crossing and moves each reached threshold just past `range`, so
 * that more trades in that range add no crossing while its alerts fire.
 * Returns undefined if `range` reaches neither threshold.
 */
export function crossThresholds(
  { id, above, below, crossingCount }: PriceAlertThresholds,
  { high, low }: PriceRange,
): PriceAlertThresholds | undefined {
  const isAboveReached = above !== undefined && new Decimal(high).gte(above);
  const isBelowReached = below !== undefined && new Decimal(low).lte(below);
  if (!isAboveReached && !isBelowReached) {
    return undefined;
  }
  return {
    id,
    above: isAboveReached
      ? Decimal.add(high, ALERT_PRICE_STEP).toFixed()
      : above,
    below: isBelowReached
      ? Decimal.sub(low, ALERT_PRICE_STEP).toFixed()
      : below,
    crossingCount: crossingCount + 1,
  };
}

/** Whether every trade that fires `alert` also reaches its threshold. */
export function isAlertCovered(
  thresholds: PriceAlertThresholds,
  { direction, price }: AlertCondition,
): boolean {
  const threshold = thresholds[direction];
  return (
    threshold !== undefined &&
    isPriceReached({ direction, price: threshold }, { high: price, low: price })
  );
}
