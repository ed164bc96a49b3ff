import type { User } from '../../domain/auth/types';
import type { Loadable } from './loadable';
import { useLiveDocument } from './useLiveData';
import { useUserId } from './useSession';

/** Has no data for a visitor. */
export function useCurrentUser(): Loadable<User> {
  const user = useLiveDocument('users', useUserId());
  return { ...user, data: user.data ?? undefined };
}
