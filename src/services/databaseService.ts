import type { CollectionName, DocumentOf } from '../../domain/contract';
import type { QuerySpec } from '../../domain/core/query';
import type { RefusalError } from '../../domain/core/RefusalError';

export interface Observer<Data> {
  onData(data: Data): void;
  /** The listener has ended. */
  onError(error: RefusalError): void;
}

export type Unsubscribe = () => void;

type OwnerWritableCollection = 'preferences' | 'deviceTokens';

/**
 * Reports only what the server has confirmed, never a cached result: offline,
 * the cache would present a missing list as an empty one.
 */
export interface DatabaseService {
  /** An unchanged document keeps its object identity between results. */
  watchQuery<Name extends CollectionName>(
    spec: QuerySpec<Name>,
    observer: Observer<DocumentOf<Name>[]>,
  ): Unsubscribe;
  /** Reports null for a document that does not exist. */
  watchDocument<Name extends CollectionName>(
    collection: Name,
    id: string,
    observer: Observer<DocumentOf<Name> | null>,
  ): Unsubscribe;
  readQuery<Name extends CollectionName>(
    spec: QuerySpec<Name>,
  ): Promise<DocumentOf<Name>[]>;
  readDocument<Name extends CollectionName>(
    collection: Name,
    id: string,
  ): Promise<DocumentOf<Name> | null>;
  /** Offline, a write stays pending until the connection returns. */
  mergeDocument<Name extends OwnerWritableCollection>(
    collection: Name,
    document: DocumentOf<Name>,
  ): Promise<void>;
  deleteDocument(
    collection: OwnerWritableCollection,
    id: string,
  ): Promise<void>;
  /** Replaces the connection; open listeners continue on the new one. */
  reconnect(): Promise<void>;
}
