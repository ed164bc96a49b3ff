import type { CollectionName } from '../../domain/contract';
import { RefusalError } from '../../domain/core/RefusalError';
import type { Observer, Unsubscribe } from '../../src/services/databaseService';
import type { AppServices } from '../../src/services/types';

export type ListenerFaults = ReturnType<typeof injectListenerFaults>;

/** Wraps `services.database`, so that a test can fail one collection's listeners. */
export function injectListenerFaults(
  services: Pick<AppServices, 'database'>,
  targetCollection: CollectionName,
) {
  const { database } = services;
  const failureCallbacks = new Set<() => void>();
  let isFailing = false;

  function trackListener(
    collection: CollectionName,
    observer: Pick<Observer<unknown>, 'onError'>,
    unsubscribe: Unsubscribe,
  ): Unsubscribe {
    function closeListener() {
      failureCallbacks.delete(failListener);
      unsubscribe();
    }

    function failListener() {
      closeListener();
      observer.onError(new RefusalError('no_response'));
    }

    if (collection === targetCollection) {
      failureCallbacks.add(failListener);
      if (isFailing) {
        failListener();
      }
    }
    return closeListener;
  }

  services.database = {
    ...database,
    watchQuery: (spec, observer) =>
      trackListener(
        spec.collection,
        observer,
        database.watchQuery(spec, observer),
      ),
    watchDocument: (name, id, observer) =>
      trackListener(name, observer, database.watchDocument(name, id, observer)),
  };

  return {
    /** Ends the open listeners with an error, and each new one too. */
    startFailures() {
      isFailing = true;
      failureCallbacks.forEach(failListener => failListener());
    },
    stopFailures() {
      isFailing = false;
    },
  };
}
