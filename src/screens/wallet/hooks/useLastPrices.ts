import { useShallow } from 'zustand/react/shallow';
import {
  getLastPrices,
  type LastPrices,
} from '../../../../domain/portfolio/valuation';
import { getMarketId } from '../../../../domain/reference/marketId';
import { useMarketData } from '../../../hooks/useMarketData';

/** Renders again only when the last price of one of `holdings` changes. */
export function useLastPrices(
  holdings: readonly { symbol: string }[],
): LastPrices {
  return useMarketData(
    useShallow(state =>
      getLastPrices(
        holdings.flatMap(
          ({ symbol }) => state.tickers[getMarketId(symbol)] ?? [],
        ),
      ),
    ),
  );
}
