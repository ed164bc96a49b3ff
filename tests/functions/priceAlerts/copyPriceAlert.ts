import {
  getDocumentRef,
  requireDocument,
} from '../../../functions/src/core/firestore';
import type { TestExchange } from '../../support/TestExchange';

/** Stores copies of an alert in one write batch, without a call for each. */
export async function copyPriceAlert(
  { dependencies }: TestExchange,
  alertId: string,
  copyCount: number,
): Promise<void> {
  const alert = await requireDocument(dependencies, 'priceAlerts', alertId);
  const batch = dependencies.firestore.batch();
  for (let index = 0; index < copyCount; index++) {
    const id = `${alertId}_${index}`;
    batch.set(getDocumentRef(dependencies.firestore, 'priceAlerts', id), {
      ...alert,
      id,
    });
  }
  await batch.commit();
}
