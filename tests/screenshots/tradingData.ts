import { seedMarketHistory } from '../../dev/marketData/seedMarketHistory';
import { seedOrderBook } from '../../dev/trading/seedOrderBook';
import { seedSampleOrders } from '../../dev/trading/seedSampleOrders';
import type { TestExchange } from '../support/TestExchange';

/** Seeds every market's prices, a BTC book, and a trader who has orders. */
export async function seedActiveTrader(exchange: TestExchange) {
  await seedMarketHistory(exchange.dependencies);
  const user = await exchange.createUser({
    balances: { KRW: '6000000', BTC: '0.05', ETH: '0.1', XRP: '200' },
    averageCosts: { BTC: '90000000', ETH: '4000000', XRP: '3250' },
  });
  await seedSampleOrders(exchange.dependencies, user.userId);
  await seedOrderBook(exchange.dependencies, 'btc_krw');
  return user;
}
