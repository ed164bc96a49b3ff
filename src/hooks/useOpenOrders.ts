import { queryOpenOrders } from '../../domain/trading/queries';
import { useUserQuery } from './useLiveData';

/** The user's open orders in every market, newest first. */
export function useOpenOrders() {
  return useUserQuery(queryOpenOrders);
}
