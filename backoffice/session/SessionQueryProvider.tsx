import {
  MutationCache,
  QueryCache,
  QueryClient,
  QueryClientProvider,
} from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import type { AuthService } from '../../client/authService';
import { toRefusalError } from '../../domain/core/RefusalError';
import { describeError } from '../errors/describeError';
import { useServices } from '../hooks/useServices';
import { showSignOutNotice } from './signOutNotice';

function createQueryClient(auth: AuthService): QueryClient {
  function signOutIfSessionEnded(error: Error) {
    const { code } = toRefusalError(error);
    if (code === 'session_required' || code === 'sign_in_required') {
      showSignOutNotice(describeError(error));
      void auth.signOut();
    }
  }

  return new QueryClient({
    queryCache: new QueryCache({ onError: signOutIfSessionEnded }),
    mutationCache: new MutationCache({ onError: signOutIfSessionEnded }),
    // Offline, a call fails at once. By default it would wait, and a decision
    // could be sent long after staff had left the page.
    defaultOptions: {
      queries: { networkMode: 'always', retry: false },
      mutations: { networkMode: 'always' },
    },
  });
}

/** Give it the session id as `key`, so that no data outlives its session. */
export function SessionQueryProvider({ children }: { children: ReactNode }) {
  const { auth } = useServices();
  const [queryClient] = useState(() => createQueryClient(auth));
  return (
    <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
  );
}
