import { createMinuteCandle } from '../../../domain/marketData/candles';
import { getOpenTime } from '../../../domain/marketData/intervals';
import {
  addTradesToTicker,
  createTicker,
} from '../../../domain/marketData/ticker';
import type {
  CandlePage,
  PublicTrade,
  Ticker,
} from '../../../domain/marketData/types';
import type { PriceAlertThresholds } from '../../../domain/priceAlerts/types';
import {
  readDocumentGroups,
  type DocumentGroups,
} from '../core/readDocumentGroups';
import { setDocument, type TransactionScope } from '../core/transaction';
import { recordPriceCrossing } from '../priceAlerts/recordPriceCrossing';
import { advanceTicker } from './advanceTicker';

/** What `prepareMarketData` hands to `writeMarketData`. */
export interface MarketData {
  marketId: string;
  /** Advanced to the transaction's time; absent before the first trade. */
  ticker?: Ticker;
  /** Whether `ticker` is in a later minute than its stored document. */
  isNewMinute: boolean;
  changedPages: CandlePage[];
  alertThresholds?: PriceAlertThresholds;
}

/**
 * For a transaction that has read both collections' document of the market. A
 * market's first call in each minute reads its candle pages.
 */
export async function prepareMarketData(
  { firestore, now }: TransactionScope,
  marketId: string,
  {
    tickers: [storedTicker],
    priceAlertThresholds: [alertThresholds],
  }: DocumentGroups<'tickers' | 'priceAlertThresholds'>,
): Promise<MarketData> {
  if (!storedTicker) {
    return { marketId, alertThresholds, isNewMinute: false, changedPages: [] };
  }
  return {
    marketId,
    alertThresholds,
    isNewMinute: getOpenTime(now, '1m') > storedTicker.ts,
    ...(await advanceTicker(firestore, storedTicker, now)),
  };
}

export async function readMarketData(
  scope: TransactionScope,
  marketId: string,
): Promise<MarketData> {
  const documents = await readDocumentGroups(scope, {
    tickers: [marketId],
    priceAlertThresholds: [marketId],
  });
  return prepareMarketData(scope, marketId, documents);
}

/**
 * Records a batch's `trades`, in execution order and possibly none. Within a
 * minute, a batch writes the ticker alone, and an empty batch writes nothing.
 */
export function writeMarketData(
  scope: TransactionScope,
  { marketId, ticker, isNewMinute, changedPages, alertThresholds }: MarketData,
  trades: readonly Pick<PublicTrade, 'price' | 'qty'>[],
): void {
  for (const page of changedPages) {
    setDocument(scope, 'candles', page);
  }
  if (trades.length === 0) {
    if (ticker && isNewMinute) {
      setDocument(scope, 'tickers', ticker);
    }
    return;
  }

  const tradeCandle = createMinuteCandle(trades, ticker?.ts ?? scope.now);
  const tickerBeforeTrades =
    ticker ??
    createTicker(
      { id: marketId, last: tradeCandle.open },
      { minuteCandles: [], hourCandles: [] },
      scope.now,
    );
  setDocument(
    scope,
    'tickers',
    addTradesToTicker(tickerBeforeTrades, tradeCandle),
  );
  if (alertThresholds) {
    recordPriceCrossing(scope, alertThresholds, tradeCandle);
  }
}
