import { RefusalError } from '../../../domain/core/RefusalError';
import { getDocumentRef, readDocument } from '../core/firestore';
import type { CallHandler } from '../core/serverArea';

/** Leaves the market's thresholds as they are: the next crossing resets them. */
export const deletePriceAlert: CallHandler<'deletePriceAlert'> = async (
  { alertId },
  context,
) => {
  const alert = await readDocument(context, 'priceAlerts', alertId);
  if (alert?.userId !== context.caller.userId) {
    throw new RefusalError('not_found');
  }
  await getDocumentRef(context.firestore, 'priceAlerts', alertId).delete();
  return { alertId };
};
