import { requireDocument } from '../../core/firestore';
import type { CallHandler } from '../../core/serverArea';
import { runTransaction, setDocument } from '../../core/transaction';
import { recordStaffAction } from '../../staff/auditLog';

/** Resting orders keep their prices: the tick applies at placement only. */
export const updateMarketSettings: CallHandler<'updateMarketSettings'> = (
  { marketId, tickSize, minOrderKrw },
  context,
) =>
  runTransaction(context, async scope => {
    const market = await requireDocument(scope, 'markets', marketId);
    setDocument(scope, 'markets', { ...market, tickSize, minOrderKrw });
    recordStaffAction(scope, context.caller, {
      category: 'markets',
      summary: `Set ${market.base}/${market.quote} to tick ${tickSize}, minimum order ${minOrderKrw}`,
      recordId: marketId,
    });
    return {};
  });

export const setMarketStatus: CallHandler<'setMarketStatus'> = (
  { marketId, status, reason },
  context,
) =>
  runTransaction(context, async scope => {
    const market = await requireDocument(scope, 'markets', marketId);
    setDocument(scope, 'markets', { ...market, status });
    recordStaffAction(scope, context.caller, {
      category: 'markets',
      summary: `${status === 'halted' ? 'Halted' : 'Reopened'} ${market.base}/${market.quote}`,
      recordId: marketId,
      reason,
    });
    return {};
  });
