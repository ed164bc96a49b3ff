import type { CollectionName, DocumentOf } from '../../../domain/contract';
import { HEARTBEAT_DOCUMENT_ID } from '../../../domain/core/contract';
import { INITIAL_ASSETS } from '../../../domain/reference/initialAssets';
import { INITIAL_FEE_PLANS } from '../../../domain/reference/initialFeePlans';
import { INITIAL_MARKETS } from '../../../domain/reference/initialMarkets';
import { INITIAL_HOLIDAYS } from '../../../domain/support/initialHolidays';
import { SUPPORT_DOCUMENT_ID } from '../../../domain/support/types';
import type { Firestore } from 'firebase-admin/firestore';
import { readDocuments } from '../core/firestore';

async function createMissingDocuments<Name extends CollectionName>(
  firestore: Firestore,
  collection: Name,
  documents: DocumentOf<Name>[],
): Promise<void> {
  const ids = documents.map(document => document.id);
  const storedDocuments = await readDocuments({ firestore }, collection, ids);
  const batch = firestore.batch();
  for (const document of documents.filter(
    (_, index) => !storedDocuments[index],
  )) {
    batch.create(firestore.collection(collection).doc(document.id), document);
  }
  await batch.commit();
}

/** Adds what a new exchange needs, and keeps every value that staff changed. */
export async function installReferenceData(
  firestore: Firestore,
): Promise<void> {
  await Promise.all([
    createMissingDocuments(firestore, 'assets', INITIAL_ASSETS),
    createMissingDocuments(firestore, 'markets', INITIAL_MARKETS),
    createMissingDocuments(firestore, 'feePlans', INITIAL_FEE_PLANS),
    createMissingDocuments(firestore, 'holidays', [INITIAL_HOLIDAYS]),
    createMissingDocuments(firestore, 'heartbeat', [
      { id: HEARTBEAT_DOCUMENT_ID },
    ]),
  ]);
}

/** Publishes the support address, unless staff have set contact details. */
export function installSupportContacts(
  firestore: Firestore,
  email: string,
): Promise<void> {
  return createMissingDocuments(firestore, 'supportContacts', [
    { id: SUPPORT_DOCUMENT_ID, email },
  ]);
}
