import type { CollectionName, DocumentOf } from '../../../domain/contract';
import type { TestExchange } from '../TestExchange';

type Records<Names extends CollectionName> = {
  [Name in Names]: DocumentOf<Name>[];
};

export type TradingRecords = Records<
  | 'orders'
  | 'fills'
  | 'balances'
  | 'ledgerEntries'
  | 'traderStates'
  | 'transfers'
>;

/** Adds the documents that only the server derives. */
export type StoredRecords = TradingRecords &
  Records<'orderbook' | 'priceLevels' | 'tradingDays'>;

export async function readStoredRecords(
  exchange: TestExchange,
): Promise<StoredRecords> {
  return {
    orders: await exchange.readDocuments('orders'),
    fills: await exchange.readDocuments('fills'),
    balances: await exchange.readDocuments('balances'),
    ledgerEntries: await exchange.readDocuments('ledgerEntries'),
    traderStates: await exchange.readDocuments('traderStates'),
    transfers: await exchange.readDocuments('transfers'),
    orderbook: await exchange.readDocuments('orderbook'),
    priceLevels: await exchange.readDocuments('priceLevels'),
    tradingDays: await exchange.readDocuments('tradingDays'),
  };
}
