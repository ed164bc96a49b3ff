import type { ServerDependencies } from '../../functions/src/core/dependencies';
import {
  readDocument,
  requireDocument,
} from '../../functions/src/core/firestore';
import { MARKET_PROFILES } from '../marketData/marketProfiles';
import { SAMPLE_PRICES } from '../marketData/samplePrices';
import type { Random } from '../random/createSeededRandom';
import type { MarketModel } from './marketModel';

/** Starts at the market's last price, or at its sample price if it has none. */
export async function readMarketModel(
  dependencies: ServerDependencies,
  marketId: string,
  random: Random,
): Promise<MarketModel> {
  const market = await requireDocument(dependencies, 'markets', marketId);
  const ticker = await readDocument(dependencies, 'tickers', marketId);
  const profile = MARKET_PROFILES[marketId];
  if (!profile) {
    throw new Error(`Market has no profile: marketId=${marketId}`);
  }
  const fairPrice = Number(ticker?.last ?? SAMPLE_PRICES[marketId]);
  return {
    market,
    profile,
    random,
    fairPrice,
    updatedAt: dependencies.clock.now(),
  };
}
