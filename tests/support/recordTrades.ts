import type { DecimalString } from '../../domain/money/decimal';
import { runTransaction } from '../../functions/src/core/transaction';
import {
  readMarketData,
  writeMarketData,
} from '../../functions/src/marketData/marketDataStore';
import type { TestExchange } from './TestExchange';

export type TradeTuple = [price: DecimalString, qty: DecimalString];

/** Records one batch of trades as the order transaction does, without orders. */
export function recordTrades(
  { dependencies }: TestExchange,
  trades: TradeTuple[],
  marketId = 'btc_krw',
): Promise<void> {
  return runTransaction(dependencies, async scope =>
    writeMarketData(
      scope,
      await readMarketData(scope, marketId),
      trades.map(([price, qty]) => ({ price, qty })),
    ),
  );
}
