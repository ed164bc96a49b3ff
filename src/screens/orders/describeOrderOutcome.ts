import type { TFunction } from 'i18next';
import { isAwaitingStop } from '../../../domain/trading/order/orderLifecycle';
import type { Order } from '../../../domain/trading/types';
import { translateErrorCode } from '../../i18n/translateError';

/** One or two sentences on what happened to an order, and why. */
export function describeOrderOutcome(t: TFunction, order: Order): string {
  if (order.rejectReason) {
    const consequence = t(
      order.replacesOrderId
        ? 'orders.outcomes.originalStands'
        : 'orders.outcomes.balancesUnchanged',
    );
    return `${translateErrorCode(t, order.rejectReason)} ${consequence}`;
  }
  if (order.cancelReason) {
    return t(`orders.cancelReasons.${order.cancelReason}`);
  }
  if (order.state === 'filled') {
    return t(`orders.outcomes.filled.${order.side}`);
  }
  if (isAwaitingStop(order)) {
    return t(
      order.orderType === 'oco'
        ? 'orders.outcomes.awaitingOco'
        : 'orders.outcomes.awaitingStop',
    );
  }
  return t('orders.outcomes.resting');
}
