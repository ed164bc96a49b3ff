import type { Firestore } from 'firebase-admin/firestore';
import { buildQuery } from '../../functions/src/core/firestore';
import { SIMULATED_USER_IDS } from './simulatedAccounts';

/**
 * The emulator scans a whole collection for each query, so the simulated
 * traders' history would slow every order. Their ledger entries stay.
 */
export async function deleteSimulatedHistory(
  firestore: Firestore,
): Promise<void> {
  const batch = firestore.batch();
  for (const collection of ['orders', 'fills', 'notifications'] as const) {
    const snapshot = await buildQuery(firestore, {
      collection,
      filters: [['userId', 'in', SIMULATED_USER_IDS]],
    })
      .select('isOpen')
      .get();
    for (const document of snapshot.docs.filter(doc => !doc.get('isOpen'))) {
      batch.delete(document.ref);
    }
  }
  await batch.commit();
}
