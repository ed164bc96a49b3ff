import {
  queryCrossingsBefore,
  queryNearestAlert,
  queryReachedAlerts,
} from '../../../domain/priceAlerts/queries';
import { isPriceReached } from '../../../domain/priceAlerts/thresholds';
import type {
  PriceAlert,
  PriceCrossing,
} from '../../../domain/priceAlerts/types';
import { SECOND_MS } from '../../../domain/time/duration';
import type { ServerDependencies } from '../core/dependencies';
import {
  readDocument,
  readDocuments,
  readPages,
  readQuery,
  requireDocument,
} from '../core/firestore';
import {
  deleteDocument,
  runTransaction,
  setDocument,
  type TransactionScope,
} from '../core/transaction';
import { addNotification } from '../notifications/addNotification';

const ALERTS_PER_TRANSACTION = 100;

/** A crossing this old is taken to have been dropped by its trigger. */
const CROSSING_RETRY_DELAY_MS = 30 * SECOND_MS;

function isAlertDue(alert: PriceAlert, crossing: PriceCrossing): boolean {
  return (
    alert.state === 'active' &&
    alert.crossingCount < crossing.sequence &&
    isPriceReached(alert, crossing)
  );
}

/** Reads the alerts again, so that an overlapping run fires none twice. */
async function fireDueAlerts(
  scope: TransactionScope,
  alertIds: string[],
  crossing: PriceCrossing,
): Promise<void> {
  for (const alert of await readDocuments(scope, 'priceAlerts', alertIds)) {
    if (alert && isAlertDue(alert, crossing)) {
      setDocument(scope, 'priceAlerts', {
        ...alert,
        state: 'fired',
        firedAt: crossing.createdAt,
      });
      addNotification(scope, alert.userId, {
        type: 'price_alert',
        alertId: alert.id,
        marketId: alert.marketId,
        direction: alert.direction,
        targetPrice: alert.price,
      });
    }
  }
}

/** Deletes `crossing` and moves the thresholds to the nearest active alerts. */
async function finishCrossing(
  scope: TransactionScope,
  { id, marketId }: PriceCrossing,
): Promise<void> {
  const [[nearestAbove], [nearestBelow]] = await Promise.all([
    readQuery(scope, queryNearestAlert(marketId, 'above')),
    readQuery(scope, queryNearestAlert(marketId, 'below')),
  ]);
  // Read last, to shorten the lock on a document that orders also use.
  const thresholds = await requireDocument(
    scope,
    'priceAlertThresholds',
    marketId,
  );
  setDocument(scope, 'priceAlertThresholds', {
    ...thresholds,
    above: nearestAbove?.price,
    below: nearestBelow?.price,
  });
  deleteDocument(scope, 'priceCrossings', id);
}

/** Fires the alerts that a crossing reached. Safe to repeat and to overlap. */
export async function firePriceAlerts(
  crossingId: string,
  dependencies: ServerDependencies,
): Promise<void> {
  const crossing = await readDocument(
    dependencies,
    'priceCrossings',
    crossingId,
  );
  if (!crossing) {
    return;
  }
  for (const direction of ['above', 'below'] as const) {
    const query = queryReachedAlerts(crossing.marketId, direction, crossing);
    for await (const alerts of readPages(
      dependencies,
      query,
      ALERTS_PER_TRANSACTION,
    )) {
      const alertIds = alerts.map(alert => alert.id);
      await runTransaction(dependencies, scope =>
        fireDueAlerts(scope, alertIds, crossing),
      );
    }
  }
  await runTransaction(dependencies, scope => finishCrossing(scope, crossing));
}

export async function retryPriceCrossings(
  dependencies: ServerDependencies,
): Promise<void> {
  const crossings = await readQuery(
    dependencies,
    queryCrossingsBefore(dependencies.clock.now() - CROSSING_RETRY_DELAY_MS),
  );
  for (const crossing of crossings) {
    await firePriceAlerts(crossing.id, dependencies);
  }
}
