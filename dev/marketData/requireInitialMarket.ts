import { INITIAL_MARKETS } from '../../domain/reference/initialMarkets';
import type { Market } from '../../domain/reference/types';

export function requireInitialMarket(marketId: string): Market {
  const market = INITIAL_MARKETS.find(({ id }) => id === marketId);
  if (!market) {
    throw new Error(`INITIAL_MARKETS has no entry: marketId=${marketId}`);
  }
  return market;
}
