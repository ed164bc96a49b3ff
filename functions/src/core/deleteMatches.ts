import type { CollectionName } from '../../../domain/contract';
import type { QuerySpec } from '../../../domain/core/query';
import type { ServerDependencies } from './dependencies';
import { readPages } from './firestore';

const PAGE_SIZE = 500;

/** Deletes every match of `spec`, outside any transaction. */
export async function deleteMatches<Name extends CollectionName>(
  { firestore }: ServerDependencies,
  spec: QuerySpec<Name>,
): Promise<void> {
  for await (const page of readPages({ firestore }, spec, PAGE_SIZE)) {
    const batch = firestore.batch();
    for (const { id } of page) {
      batch.delete(firestore.collection(spec.collection).doc(id));
    }
    await batch.commit();
  }
}
