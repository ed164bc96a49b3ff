import { queryUserBalances } from '../../domain/ledger/queries';
import { joinCandlePages } from '../../domain/marketData/candlePages';
import { queryCandlePages } from '../../domain/marketData/queries';
import type { CandleInterval } from '../../domain/marketData/types';
import type { ValuePoint } from '../../domain/portfolio/types';
import {
  getLastPrices,
  valuePortfolio,
  type Holding,
} from '../../domain/portfolio/valuation';
import {
  addValuePoint,
  createEmptyHistory,
} from '../../domain/portfolio/valueHistory';
import { getMarketId } from '../../domain/reference/marketId';
import { KRW } from '../../domain/reference/types';
import type { ServerDependencies } from '../../functions/src/core/dependencies';
import { getDocumentRef, readQuery } from '../../functions/src/core/firestore';
import { TEST_LOGINS } from '../accounts/testLogins';
import { seedFundingTransfers } from './seedFundingTransfers';

const CANDLE_PAGE_COUNT = 3;

/** Values `holdings` at the opening prices of past candles. */
async function readPastValues(
  dependencies: ServerDependencies,
  holdings: Holding[],
  interval: CandleInterval,
): Promise<ValuePoint[]> {
  const marketIds = holdings
    .filter(holding => holding.symbol !== KRW)
    .map(holding => getMarketId(holding.symbol));
  const series = await Promise.all(
    marketIds.map(async marketId => {
      const pages = await readQuery(
        dependencies,
        queryCandlePages({ marketId, interval }, CANDLE_PAGE_COUNT),
      );
      return joinCandlePages(pages, interval).map(candle => ({
        id: marketId,
        last: candle.open,
        ts: candle.openTime,
      }));
    }),
  );
  const tickers = series.flat();
  return (series[0] ?? []).flatMap(({ ts }) => {
    const { totalValueKrw, unpricedSymbols } = valuePortfolio(
      holdings,
      getLastPrices(tickers.filter(ticker => ticker.ts === ts)),
    );
    return unpricedSymbols.length === 0 ? { ts, valueKrw: totalValueKrw } : [];
  });
}

/** Gives each user the history of having always held today's balances. */
export async function seedPortfolioHistory(
  dependencies: ServerDependencies,
  userIds: string[] = [TEST_LOGINS.trader.id, TEST_LOGINS.secondTrader.id],
): Promise<void> {
  for (const userId of userIds) {
    const balances = await readQuery(dependencies, queryUserBalances(userId));
    await Promise.all(
      balances.map(balance => seedFundingTransfers(dependencies, balance)),
    );
    const points = [
      ...(await readPastValues(dependencies, balances, '1d')),
      ...(await readPastValues(dependencies, balances, '1h')),
    ].sort((a, b) => a.ts - b.ts);
    await getDocumentRef(
      dependencies.firestore,
      'portfolioHistories',
      userId,
    ).set(points.reduce(addValuePoint, createEmptyHistory(userId)));
  }
}
