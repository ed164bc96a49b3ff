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
import { setDocument, type TransactionScope } from '../core/transaction';
import { recordPriceCrossing } from '../priceAlerts/recordPriceCrossing';
import { advanceTicker } from './advanceTicker';

/** What `readMarketData` hands to `writeMarketData`. */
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
 * Reads two documents in one round trip. A market's first call in each minute
 * adds one round trip for its candle pages.
 */
export async function readMarketData(
  { firestore, transaction, now }: TransactionScope,
  marketId: string,
): Promise<MarketData> {
  const [tickerSnapshot, thresholdsSnapshot] = await transaction.getAll(
    firestore.collection('tickers').doc(marketId),
    firestore.collection('priceAlertThresholds').doc(marketId),
  );
  const storedTicker = tickerSnapshot?.data() as Ticker | undefined;
  const alertThresholds = thresholdsSnapshot?.data() as
    PriceAlertThresholds | undefined;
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
