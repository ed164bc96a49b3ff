import DataLoader from 'dataloader';
import type {
  DocumentReference,
  DocumentSnapshot,
  Firestore,
} from 'firebase-admin/firestore';
import type { CollectionName, DocumentOf } from '../../../domain/contract';

type DocumentLoader = DataLoader<DocumentReference, DocumentSnapshot>;

const loaders = new WeakMap<Firestore, DocumentLoader>();

function getLoader(firestore: Firestore): DocumentLoader {
  const loader: DocumentLoader =
    loaders.get(firestore) ??
    new DataLoader(refs => firestore.getAll(...refs), {
      cache: false,
      batchScheduleFn: dispatch => setImmediate(dispatch),
    });
  loaders.set(firestore, loader);
  return loader;
}

/**
 * Reads outside any transaction. The reads that all calls start in one turn of
 * the event loop share a round trip; nothing is cached.
 */
export async function readCoalescedDocument<Name extends CollectionName>(
  firestore: Firestore,
  collection: Name,
  id: string,
): Promise<DocumentOf<Name> | undefined> {
  const ref = firestore.collection(collection).doc(id);
  const snapshot = await getLoader(firestore).load(ref);
  return snapshot.data() as DocumentOf<Name> | undefined;
}
