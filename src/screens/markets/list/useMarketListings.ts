import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { RefusalError } from '../../../../domain/core/RefusalError';
import { getBalanceTotal } from '../../../../domain/ledger/accounts';
import {
  searchMarkets,
  sortMarkets,
  type MarketListing,
  type MarketSort,
} from '../../../../domain/search/marketList';
import type { Loadable } from '../../../hooks/loadable';
import { useBalances } from '../../../hooks/useBalances';
import { useLanguage } from '../../../hooks/useLanguage';
import { useMarketData } from '../../../hooks/useMarketData';
import { useStores } from '../../../hooks/useStores';
import { useFavouriteMarkets } from '../useFavouriteMarkets';

export const MARKET_FILTERS = ['all', 'favourites', 'holdings'] as const;

export type MarketFilter = (typeof MARKET_FILTERS)[number];

export function useMarketListings(
  query: string,
  filter: MarketFilter,
  sort: MarketSort,
): Loadable<MarketListing[]> {
  const { marketData } = useStores();
  const language = useLanguage();
  const assets = useMarketData(state => state.assets);
  const markets = useMarketData(state => state.markets);
  const isStale = useMarketData(state => state.feedState === 'stale');
  const hasPrices = useMarketData(state => state.lastUpdateAt !== undefined);
  const { favouriteMarketIds } = useFavouriteMarkets();
  const balances = useBalances().data;

  const filteredListings = useMemo(() => {
    const predicates: Record<
      MarketFilter,
      (listing: MarketListing) => unknown
    > = {
      all: () => true,
      favourites: ({ id }) => favouriteMarketIds.includes(id),
      holdings: ({ asset }) =>
        balances?.some(
          balance =>
            balance.symbol === asset.symbol && getBalanceTotal(balance) !== '0',
        ),
    };
    return searchMarkets(Object.values(markets), assets, query).filter(
      predicates[filter],
    );
  }, [markets, assets, query, filter, favouriteMarketIds, balances]);

  // A tick renders the list only if it changes the order.
  const sortedListings = useMarketData(
    useShallow(({ tickers }) =>
      sortMarkets(filteredListings, tickers, sort, language),
    ),
  );

  return {
    data: hasPrices ? sortedListings : undefined,
    error: isStale ? new RefusalError('offline') : undefined,
    reload: marketData.reconnect,
  };
}
