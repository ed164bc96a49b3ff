import type { CollectionName, DocumentOf } from '../../../domain/contract';
import type { ReadScope } from './firestore';

export type DocumentGroups<Names extends CollectionName> = {
  [Name in Names]: DocumentOf<Name>[];
};

/**
 * Reads from several collections in one round trip. A repeated id is read
 * once, and a missing document is left out.
 */
export async function readDocumentGroups<Names extends CollectionName>(
  { firestore, transaction }: ReadScope,
  idsByCollection: Record<Names, readonly string[]>,
): Promise<DocumentGroups<Names>> {
  const collections = Object.keys(idsByCollection) as Names[];
  const refs = collections.flatMap(name =>
    [...new Set(idsByCollection[name])].map(id =>
      firestore.collection(name).doc(id),
    ),
  );
  const snapshots =
    refs.length === 0 ? [] : await (transaction ?? firestore).getAll(...refs);
  return Object.fromEntries(
    collections.map(name => [
      name,
      snapshots
        .filter(({ exists, ref }) => exists && ref.path.startsWith(`${name}/`))
        .map(snapshot => snapshot.data()),
    ]),
  ) as DocumentGroups<Names>;
}
