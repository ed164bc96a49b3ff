import { useIsFocused } from '@react-navigation/native';
import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback, useEffect, useReducer, useState } from 'react';
import { CALL_TIMEOUT_MS } from '../../client/createCallFunction';
import type { CollectionName, DocumentOf } from '../../domain/contract';
import type { QuerySpec } from '../../domain/core/query';
import { RefusalError } from '../../domain/core/RefusalError';
import type { Observer, Unsubscribe } from '../services/databaseService';
import { watchWithRetry } from '../services/watchWithRetry';
import type { Loadable } from './loadable';
import { useOfflineError } from './useOfflineError';
import { useServices } from './useServices';
import { useUserId } from './useSession';

/**
 * Listens only while the screen is focused. The last result stays in the query
 * cache, so a screen that is opened again shows it at once. A listener's error
 * stays beside that result until the reopened listener reports.
 */
function useLiveData<Data>(
  key: string | undefined,
  watch: (observer: Observer<Data>) => Unsubscribe | undefined,
): Loadable<Data> {
  const queryClient = useQueryClient();
  const isFocused = useIsFocused();
  const offlineError = useOfflineError();
  const [error, setError] = useState<RefusalError>();
  const [attemptCount, reload] = useReducer((count: number) => count + 1, 0);
  const { data } = useQuery<Data>({
    queryKey: ['live', key],
    queryFn: skipToken,
    subscribed: isFocused,
  });

  useEffect(() => {
    setError(undefined);
    if (key === undefined || !isFocused) {
      return undefined;
    }
    const timer = setTimeout(
      () => setError(new RefusalError('timeout')),
      CALL_TIMEOUT_MS,
    );
    const settle = (result?: RefusalError) => {
      clearTimeout(timer);
      setError(result);
    };
    const unsubscribe = watchWithRetry(watch, {
      onData(nextData) {
        queryClient.setQueryData(['live', key], nextData);
        settle();
      },
      onError: settle,
    });
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [key, watch, isFocused, attemptCount, queryClient]);

  return { data, error: offlineError ?? error, reload };
}

/** An undefined `spec` listens to nothing. */
export function useLiveQuery<Name extends CollectionName>(
  spec: QuerySpec<Name> | undefined,
) {
  const { database } = useServices();
  // Callers build a new spec on each render; its JSON is stable.
  const specJson = spec && JSON.stringify(spec);
  const watch = useCallback(
    (observer: Observer<DocumentOf<Name>[]>) =>
      specJson
        ? database.watchQuery<Name>(JSON.parse(specJson), observer)
        : undefined,
    [database, specJson],
  );
  return useLiveData(specJson, watch);
}

/** Listens to a query of the signed-in user. Has no data for a visitor. */
export function useUserQuery<Name extends CollectionName>(
  buildSpec: (userId: string) => QuerySpec<Name>,
) {
  const userId = useUserId();
  return useLiveQuery(userId === undefined ? undefined : buildSpec(userId));
}

/** The data is null if the document does not exist. */
export function useLiveDocument<Name extends CollectionName>(
  collection: Name,
  id: string | undefined,
) {
  const { database } = useServices();
  const watch = useCallback(
    (observer: Observer<DocumentOf<Name> | null>) =>
      id ? database.watchDocument(collection, id, observer) : undefined,
    [database, collection, id],
  );
  return useLiveData(id && `${collection}/${id}`, watch);
}
