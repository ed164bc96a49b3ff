import { useIsFocused } from '@react-navigation/native';
import { useEffect, useSyncExternalStore } from 'react';
import type { MarketDataState } from '../stores/marketData/marketDataState';
import { useStores } from './useStores';

const subscribeToNothing = () => () => undefined;

/**
 * Reads public market data, live while the screen is focused. `selector` must
 * return a stable value: a part of the state, or a primitive.
 */
export function useMarketData<Selection>(
  selector: (state: MarketDataState) => Selection,
): Selection {
  const { marketData } = useStores();
  const isFocused = useIsFocused();
  useEffect(
    () => (isFocused ? marketData.retainFeed() : undefined),
    [isFocused, marketData],
  );
  return useSyncExternalStore(
    isFocused ? marketData.subscribe : subscribeToNothing,
    () => selector(marketData.getState()),
  );
}

/** Undefined for a market that has never traded. */
export function useTicker(marketId: string) {
  return useMarketData(state => state.tickers[marketId]);
}

/** Renders again only when the price changes, unlike `useTicker`. */
export function useLastPrice(marketId: string) {
  return useMarketData(state => state.tickers[marketId]?.last);
}

export function useMarket(marketId: string) {
  return useMarketData(state => state.markets[marketId]);
}

export function useAsset(symbol: string) {
  return useMarketData(state => state.assets[symbol]);
}
