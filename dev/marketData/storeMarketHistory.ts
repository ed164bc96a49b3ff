import { splitIntoChunks } from '../../domain/core/splitIntoChunks';
import {
  CANDLES_PER_PAGE,
  createCandlePage,
} from '../../domain/marketData/candlePages';
import { CANDLE_INTERVALS } from '../../domain/marketData/intervals';
import { createTicker } from '../../domain/marketData/ticker';
import type { Candle, CandleInterval } from '../../domain/marketData/types';
import type { EpochMs } from '../../domain/time/duration';
import type { ServerDependencies } from '../../functions/src/core/dependencies';
import { getDocumentRef } from '../../functions/src/core/firestore';

/** Writes the candle pages and ticker of a `history` that ends before `now`. */
export async function storeMarketHistory(
  { firestore }: ServerDependencies,
  marketId: string,
  history: Record<CandleInterval, Candle[]>,
  now: EpochMs,
): Promise<void> {
  const lastMinute = history['1m'].at(-1);
  if (!lastMinute) {
    throw new Error(`history must have a minute candle: marketId=${marketId}`);
  }
  const batch = firestore.batch();
  for (const interval of CANDLE_INTERVALS) {
    for (const candles of splitIntoChunks(
      history[interval],
      CANDLES_PER_PAGE,
    )) {
      const page = createCandlePage(
        { marketId, interval },
        candles,
        lastMinute.openTime,
      );
      batch.set(getDocumentRef(firestore, 'candles', page.id), page);
    }
  }
  const ticker = createTicker(
    { id: marketId, last: lastMinute.close },
    { minuteCandles: history['1m'], hourCandles: history['1h'] },
    now,
  );
  batch.set(getDocumentRef(firestore, 'tickers', marketId), ticker);
  await batch.commit();
}
