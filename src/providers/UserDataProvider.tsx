import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useUserId } from '../hooks/useSession';
import { useReloadOnReconnect } from './useReloadOnReconnect';

function createQueryClient() {
  // The hooks report `offline` themselves, and the user decides on retries.
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, gcTime: Infinity },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

function QueryCacheProvider({ children }: { children: ReactNode }) {
  const [queryClient] = useState(createQueryClient);
  useReloadOnReconnect(queryClient);
  return (
    <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
  );
}

/**
 * When a user's session ends, remounts its children on an empty query cache,
 * which removes every private screen, listener and result. Signing in does
 * not remount, so a visitor returns to the screen that they were on.
 */
export function UserDataProvider({ children }: { children: ReactNode }) {
  const userId = useUserId();
  const [previousUserId, setPreviousUserId] = useState(userId);
  const [signOutCount, setSignOutCount] = useState(0);
  if (userId !== previousUserId) {
    setPreviousUserId(userId);
    setSignOutCount(
      previousUserId === undefined ? signOutCount : signOutCount + 1,
    );
  }
  return <QueryCacheProvider key={signOutCount}>{children}</QueryCacheProvider>;
}
