import type { DecimalString } from '../../domain/money/decimal';
import { placeOrder } from './orderCommands';
import type { TestExchange } from './TestExchange';

/** Has two new users trade 0.01 BTC at `price`. The book must be empty. */
export async function executeTrade(
  exchange: TestExchange,
  price: DecimalString,
): Promise<void> {
  const seller = await exchange.createUser({ balances: { BTC: '0.01' } });
  const buyer = await exchange.createUser({ balances: { KRW: '10000000' } });
  await placeOrder(seller, { side: 'sell', price });
  await placeOrder(buyer, { side: 'buy', price });
}
