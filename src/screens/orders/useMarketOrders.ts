import { useMemo } from 'react';
import { useOpenOrders } from '../../hooks/useOpenOrders';

/** The user's open orders in one market, or in all without a `marketId`. */
export function useMarketOrders(marketId: string | undefined) {
  const openOrders = useOpenOrders();
  const data = useMemo(
    () =>
      openOrders.data?.filter(
        order => marketId === undefined || order.marketId === marketId,
      ),
    [openOrders.data, marketId],
  );
  return { ...openOrders, data };
}
