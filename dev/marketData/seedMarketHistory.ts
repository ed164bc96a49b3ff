import type { ServerDependencies } from '../../functions/src/core/dependencies';
import { generateMarketHistory } from './generateMarketHistory';
import { requireInitialMarket } from './requireInitialMarket';
import { SAMPLE_PRICES } from './samplePrices';
import { storeMarketHistory } from './storeMarketHistory';

/** Gives each market a ticker at its sample price and 22 candle pages. */
export async function seedMarketHistory(
  dependencies: ServerDependencies,
  marketIds: readonly string[] = Object.keys(SAMPLE_PRICES),
): Promise<void> {
  await Promise.all(
    marketIds.map(marketId => {
      const now = dependencies.clock.now();
      const history = generateMarketHistory(
        requireInitialMarket(marketId),
        now,
      );
      return storeMarketHistory(dependencies, marketId, history, now);
    }),
  );
}
