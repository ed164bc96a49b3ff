import { useMemo } from 'react';
import type { Market } from '../../../../domain/reference/types';
import { useBalances } from '../../../hooks/useBalances';
import { useMarketOrders } from '../../orders/useMarketOrders';
import { createPriceLevels, type PriceLevel } from './priceLevels';

/** The user's open orders and average cost in `market`; none for a visitor. */
export function usePriceLevels(market: Market): PriceLevel[] {
  const orders = useMarketOrders(market.id).data;
  const averageCost = useBalances().data?.find(
    balance => balance.symbol === market.base,
  )?.avgCostKrw;
  return useMemo(
    () => createPriceLevels(orders ?? [], averageCost),
    [orders, averageCost],
  );
}
