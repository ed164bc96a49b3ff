import type { QueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useIsOffline } from '../hooks/useIsOffline';
import { useStores } from '../hooks/useStores';

/** Listeners resume by themselves after an outage; one-off reads do not. */
export function useReloadOnReconnect(queryClient: QueryClient): void {
  const { marketData } = useStores();
  const isOffline = useIsOffline();
  const isStale = useStore(marketData, state => state.feedState === 'stale');
  const isConnected = !isOffline && !isStale;

  useEffect(() => {
    if (isConnected) {
      void queryClient.refetchQueries(
        { type: 'active' },
        { cancelRefetch: false },
      );
    }
  }, [isConnected, queryClient]);
}
