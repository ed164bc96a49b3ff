import type {
  DocumentReference,
  Firestore,
  Query,
  Transaction,
} from 'firebase-admin/firestore';
import type { CollectionName, DocumentOf } from '../../../domain/contract';
import {
  getCursorValues,
  getSortOrder,
  type QuerySpec,
} from '../../../domain/core/query';
import { RefusalError } from '../../../domain/core/RefusalError';

/** Makes an `undefined` field absent from the stored document. */
export function configureFirestore(firestore: Firestore): Firestore {
  firestore.settings({ ignoreUndefinedProperties: true });
  return firestore;
}

export function getDocumentRef<Name extends CollectionName>(
  firestore: Firestore,
  collection: Name,
  id: string,
) {
  return firestore.collection(collection).doc(id) as DocumentReference<
    DocumentOf<Name>,
    DocumentOf<Name>
  >;
}

export function buildQuery<Name extends CollectionName>(
  firestore: Firestore,
  spec: QuerySpec<Name>,
) {
  let query: Query = firestore.collection(spec.collection);
  for (const [field, operator, value] of spec.filters ?? []) {
    query = query.where(field, operator, value);
  }
  for (const [field, direction] of getSortOrder(spec)) {
    query = query.orderBy(field, direction);
  }
  const cursorValues = getCursorValues(spec);
  if (cursorValues) {
    query = query.startAfter(...cursorValues);
  }
  if (spec.limit !== undefined) {
    query = query.limit(spec.limit);
  }
  return query as Query<DocumentOf<Name>>;
}

/** Where a read runs: inside `transaction` if there is one. */
export interface ReadScope {
  firestore: Firestore;
  transaction?: Transaction;
}

/** Returns the documents in the order of `ids`; a missing one is undefined. */
export async function readDocuments<Name extends CollectionName>(
  { firestore, transaction }: ReadScope,
  collection: Name,
  ids: readonly string[],
): Promise<(DocumentOf<Name> | undefined)[]> {
  if (ids.length === 0) {
    return [];
  }
  const refs = ids.map(id => firestore.collection(collection).doc(id));
  const snapshots = await (transaction ?? firestore).getAll(...refs);
  return snapshots.map(
    snapshot => snapshot.data() as DocumentOf<Name> | undefined,
  );
}

export async function readDocument<Name extends CollectionName>(
  scope: ReadScope,
  collection: Name,
  id: string,
): Promise<DocumentOf<Name> | undefined> {
  const [document] = await readDocuments(scope, collection, [id]);
  return document;
}

/** Refuses with `not_found` if the document does not exist. */
export async function requireDocument<Name extends CollectionName>(
  scope: ReadScope,
  collection: Name,
  id: string,
): Promise<DocumentOf<Name>> {
  const document = await readDocument(scope, collection, id);
  if (!document) {
    throw new RefusalError('not_found');
  }
  return document;
}

export async function readQuery<Name extends CollectionName>(
  { firestore, transaction }: ReadScope,
  spec: QuerySpec<Name>,
): Promise<DocumentOf<Name>[]> {
  const query = buildQuery(firestore, spec);
  const snapshot = await (transaction ? transaction.get(query) : query.get());
  return snapshot.docs.map(document => document.data());
}

/** Yields every match of `spec`, at most `pageSize` documents at a time. */
export async function* readPages<Name extends CollectionName>(
  scope: ReadScope,
  spec: QuerySpec<Name>,
  pageSize: number,
): AsyncGenerator<DocumentOf<Name>[]> {
  let startAfter = spec.startAfter;
  do {
    const page = await readQuery(scope, {
      ...spec,
      limit: pageSize,
      startAfter,
    });
    if (page.length > 0) {
      yield page;
    }
    startAfter = page.length === pageSize ? page.at(-1) : undefined;
  } while (startAfter);
}

export async function countQuery<Name extends CollectionName>(
  { firestore, transaction }: ReadScope,
  spec: QuerySpec<Name>,
): Promise<number> {
  const query = buildQuery(firestore, spec).count();
  const snapshot = await (transaction ? transaction.get(query) : query.get());
  return snapshot.data().count;
}
