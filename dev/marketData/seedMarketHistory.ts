import { INITIAL_MARKETS } from '../../domain/reference/initialMarkets';
import type { ServerDependencies } from '../../functions/src/core/dependencies';
import { generateMarketHistory } from './generateMarketHistory';
import { SAMPLE_PRICES } from './samplePrices';
import { storeMarketHistory } from './storeMarketHistory';

/** Gives each market a ticker at its sample price and about 25 candle pages. */
export async function seedMarketHistory(
  dependencies: ServerDependencies,
  marketIds: readonly string[] = Object.keys(SAMPLE_PRICES),
): Promise<void> {
  const markets = INITIAL_MARKETS.filter(({ id }) => marketIds.includes(id));
  await Promise.all(
    markets.map(market => {
      const now = dependencies.clock.now();
      return storeMarketHistory(
        dependencies,
        market.id,
        generateMarketHistory(market, now),
        now,
      );
    }),
  );
}
