import { crossThresholds } from '../../../domain/priceAlerts/thresholds';
import type {
  PriceAlertThresholds,
  PriceRange,
} from '../../../domain/priceAlerts/types';
import { setDocument, type TransactionScope } from '../core/transaction';

/**
 * Writes two documents if the traded range reaches a threshold, however many
 * alerts that fires: `firePriceAlerts` handles them after the commit.
 */
export function recordPriceCrossing(
  scope: TransactionScope,
  thresholds: PriceAlertThresholds,
  { high, low }: PriceRange,
): void {
  const crossedThresholds = crossThresholds(thresholds, { high, low });
  if (!crossedThresholds) {
    return;
  }
  const { id: marketId, crossingCount: sequence } = crossedThresholds;
  setDocument(scope, 'priceAlertThresholds', crossedThresholds);
  setDocument(scope, 'priceCrossings', {
    id: `${marketId}_${sequence}`,
    marketId,
    sequence,
    high,
    low,
    createdAt: scope.now,
  });
}
