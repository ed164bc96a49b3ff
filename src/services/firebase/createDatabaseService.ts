import {
  collection,
  deleteDoc,
  disableNetwork,
  doc,
  enableNetwork,
  getDocFromServer,
  getDocsFromServer,
  limit,
  onSnapshot,
  orderBy,
  query,
  setDoc,
  startAfter,
  where,
  type DocumentReference,
  type Firestore,
  type FirestoreError,
  type Query,
} from 'firebase/firestore';
import type {
  CollectionName,
  DocumentOf,
  ErrorCode,
} from '../../../domain/contract';
import {
  getCursorValues,
  getSortOrder,
  type QuerySpec,
} from '../../../domain/core/query';
import {
  RefusalError,
  toRefusalError,
} from '../../../domain/core/RefusalError';
import type { DatabaseService, Observer } from '../databaseService';

const ERROR_CODE_BY_STATUS: Record<string, ErrorCode> = {
  unavailable: 'no_response',
  'deadline-exceeded': 'timeout',
  'permission-denied': 'session_required',
};

/** Without this, no event marks the change from cached to confirmed. */
const LISTEN_OPTIONS = { includeMetadataChanges: true };

function convertError(error: FirestoreError): RefusalError {
  const code = ERROR_CODE_BY_STATUS[error.code];
  return code ? new RefusalError(code) : toRefusalError(error);
}

function throwConvertedError(error: FirestoreError): never {
  throw convertError(error);
}

export function createDatabaseService(firestore: Firestore): DatabaseService {
  function getDocumentRef<Name extends CollectionName>(name: Name, id: string) {
    return doc(firestore, name, id) as DocumentReference<DocumentOf<Name>>;
  }

  function buildQuery<Name extends CollectionName>(spec: QuerySpec<Name>) {
    const cursorValues = getCursorValues(spec);
    return query(
      collection(firestore, spec.collection),
      ...(spec.filters ?? []).map(([field, operator, value]) =>
        where(field, operator, value),
      ),
      ...getSortOrder(spec).map(([field, direction]) =>
        orderBy(field, direction),
      ),
      ...(cursorValues ? [startAfter(...cursorValues)] : []),
      ...(spec.limit === undefined ? [] : [limit(spec.limit)]),
    ) as Query<DocumentOf<Name>>;
  }

  function watchQuery<Name extends CollectionName>(
    spec: QuerySpec<Name>,
    observer: Observer<DocumentOf<Name>[]>,
  ) {
    const documents: DocumentOf<Name>[] = [];
    return onSnapshot(buildQuery(spec), LISTEN_OPTIONS, {
      next(snapshot) {
        for (const change of snapshot.docChanges()) {
          if (change.type !== 'added') {
            documents.splice(change.oldIndex, 1);
          }
          if (change.type !== 'removed') {
            documents.splice(change.newIndex, 0, change.doc.data());
          }
        }
        if (!snapshot.metadata.fromCache) {
          observer.onData([...documents]);
        }
      },
      error: error => observer.onError(convertError(error)),
    });
  }

  return {
    watchQuery,
    watchDocument: (name, id, observer) =>
      onSnapshot(getDocumentRef(name, id), LISTEN_OPTIONS, {
        next(snapshot) {
          if (!snapshot.metadata.fromCache) {
            observer.onData(snapshot.data() ?? null);
          }
        },
        error: error => observer.onError(convertError(error)),
      }),
    readQuery: spec =>
      getDocsFromServer(buildQuery(spec)).then(
        snapshot => snapshot.docs.map(document => document.data()),
        throwConvertedError,
      ),
    readDocument: (name, id) =>
      getDocFromServer(getDocumentRef(name, id)).then(
        snapshot => snapshot.data() ?? null,
        throwConvertedError,
      ),
    mergeDocument: (name, document) =>
      setDoc(doc(firestore, name, document.id), document, {
        merge: true,
      }).catch(throwConvertedError),
    deleteDocument: (name, id) =>
      deleteDoc(doc(firestore, name, id)).catch(throwConvertedError),
    async reconnect() {
      // The SDK queues both calls, so nothing runs between them.
      await Promise.all([disableNetwork(firestore), enableNetwork(firestore)]);
    },
  };
}
