import type { ParsedRequestOf } from '../../../domain/contract';
import { RefusalError } from '../../../domain/core/RefusalError';
import type { DecimalString } from '../../../domain/money/decimal';
import {
  MAX_ACTIVE_ALERT_COUNT,
  queryActiveAlerts,
} from '../../../domain/priceAlerts/queries';
import {
  isAlertCovered,
  isPriceReached,
} from '../../../domain/priceAlerts/thresholds';
import type { PriceAlert } from '../../../domain/priceAlerts/types';
import { readDocument, readQuery, requireDocument } from '../core/firestore';
import {
  deriveDocumentId,
  hashRequest,
  readFirstResult,
} from '../core/idempotency';
import type { CallHandler } from '../core/serverArea';
import { runTransaction, setDocument } from '../core/transaction';

function assertAlertAllowed(
  request: ParsedRequestOf<'createPriceAlert'>,
  activeAlerts: PriceAlert[],
  lastPrice: DecimalString | undefined,
): void {
  if (activeAlerts.length >= MAX_ACTIVE_ALERT_COUNT) {
    throw new RefusalError('price_alert_limit_reached', {
      limit: MAX_ACTIVE_ALERT_COUNT,
    });
  }
  const isDuplicate = activeAlerts.some(
    alert =>
      alert.marketId === request.marketId &&
      alert.direction === request.direction &&
      alert.price === request.price,
  );
  if (isDuplicate) {
    throw new RefusalError('price_alert_exists');
  }
  if (
    lastPrice &&
    isPriceReached(request, { high: lastPrice, low: lastPrice })
  ) {
    throw new RefusalError('price_alert_already_reached');
  }
}

export const createPriceAlert: CallHandler<'createPriceAlert'> = async (
  request,
  context,
) => {
  const { userId } = context.caller;
  const { marketId, direction, price } = request;
  const alertId = deriveDocumentId(userId, request.idempotencyKey);
  // Outside the transaction, which must not lock what every order writes.
  const [ticker] = await Promise.all([
    readDocument(context, 'tickers', marketId),
    requireDocument(context, 'markets', marketId),
  ]);

  return runTransaction(context, async scope => {
    if (await readFirstResult(scope, 'priceAlerts', alertId, request)) {
      return { alertId };
    }
    const activeAlerts = await readQuery(scope, queryActiveAlerts(userId));
    assertAlertAllowed(request, activeAlerts, ticker?.last);

    const thresholds = (await readDocument(
      scope,
      'priceAlertThresholds',
      marketId,
    )) ?? {
      id: marketId,
      crossingCount: 0,
    };
    if (!isAlertCovered(thresholds, request)) {
      setDocument(scope, 'priceAlertThresholds', {
        ...thresholds,
        [direction]: price,
      });
    }
    setDocument(scope, 'priceAlerts', {
      id: alertId,
      userId,
      marketId,
      direction,
      price,
      priceSortKey: Number(price),
      state: 'active',
      crossingCount: thresholds.crossingCount,
      requestHash: hashRequest(request),
      createdAt: scope.now,
    });
    return { alertId };
  });
};
