import type { Observer, Unsubscribe } from '../../src/services/databaseService';
import type { AppServices } from '../../src/services/types';

export type DatabaseUsage = ReturnType<typeof observeDatabase>;

/** Wraps `services.database` to count its open listeners and document reads. */
export function observeDatabase(services: Pick<AppServices, 'database'>) {
  const { database } = services;
  const listeners = new Set<{ collection: string; isPending: boolean }>();
  // A listener keeps the identity of a document that it has not read again.
  const seenDocuments = new WeakSet<object>();
  let readCount = 0;
  let pendingRequestCount = 0;

  function countReads<Data extends object | null>(data: Data): Data {
    const documents: (object | null)[] = Array.isArray(data) ? data : [data];
    for (const document of documents) {
      if (document && !seenDocuments.has(document)) {
        seenDocuments.add(document);
        readCount += 1;
      }
    }
    return data;
  }

  function trackListener<Data extends object | null>(
    collection: string,
    observer: Observer<Data>,
    watch: (observer: Observer<Data>) => Unsubscribe,
  ): Unsubscribe {
    const listener = { collection, isPending: true };
    listeners.add(listener);
    const unsubscribe = watch({
      ...observer,
      onData(data) {
        listener.isPending = false;
        observer.onData(countReads(data));
      },
    });
    return () => {
      listeners.delete(listener);
      unsubscribe();
    };
  }

  function trackRequest<Data extends object | null>(request: Promise<Data>) {
    pendingRequestCount += 1;
    return request.then(countReads).finally(() => (pendingRequestCount -= 1));
  }

  services.database = {
    ...database,
    watchQuery: (spec, observer) =>
      trackListener(spec.collection, observer, tracked =>
        database.watchQuery(spec, tracked),
      ),
    watchDocument: (name, id, observer) =>
      trackListener(name, observer, tracked =>
        database.watchDocument(name, id, tracked),
      ),
    readQuery: spec => trackRequest(database.readQuery(spec)),
    readDocument: (name, id) => trackRequest(database.readDocument(name, id)),
  };

  return {
    getReadCount: () => readCount,
    /** Counts unanswered requests, and listeners that have not reported yet. */
    getPendingReadCount: () =>
      pendingRequestCount +
      [...listeners].filter(listener => listener.isPending).length,
    listWatchedCollections: () =>
      [...new Set([...listeners].map(listener => listener.collection))].sort(),
  };
}
