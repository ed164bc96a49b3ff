import { queryUserBalances } from '../../domain/ledger/queries';
import { useUserQuery } from './useLiveData';

/** An asset that the user has never held has no balance document. */
export function useBalances() {
  return useUserQuery(queryUserBalances);
}
