import { queryTickers } from '../../../domain/marketData/queries';
import { SECOND_MS } from '../../../domain/time/duration';
import type { ServerDependencies } from '../core/dependencies';
import { readQuery } from '../core/firestore';
import { runTransaction } from '../core/transaction';
import { readMarketData, writeMarketData } from './marketDataStore';

/**
 * A ticker updated more recently is left to the next order transaction, with
 * which this schedule would otherwise contend.
 */
const MIN_TICKER_AGE_MS = 10 * SECOND_MS;

/** Moves the 24-hour window of each market that no order is moving. */
export async function advanceQuietMarkets(
  dependencies: ServerDependencies,
): Promise<void> {
  const tickers = await readQuery(dependencies, queryTickers());
  const now = dependencies.clock.now();
  const quietTickers = tickers.filter(
    // An empty window has no trade left to expire.
    ticker => ticker.volume24h !== '0' && now - ticker.ts >= MIN_TICKER_AGE_MS,
  );
  await Promise.all(
    quietTickers.map(ticker =>
      runTransaction(dependencies, async scope =>
        writeMarketData(scope, await readMarketData(scope, ticker.id), []),
      ),
    ),
  );
}
