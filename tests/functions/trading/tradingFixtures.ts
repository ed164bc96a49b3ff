import type { AccountOptions } from '../../../dev/accounts/createAccount';
import { placeUserOrders } from '../../../dev/trading/commitUserCommands';
import type { Order, OrderTerms } from '../../../domain/trading/types';
import { DEFAULT_TERMS } from '../../support/orderCommands';
import { setUpHostedExchange } from '../../support/setUpHostedExchange';
import {
  startHostedExchange,
  type HostedExchange,
} from '../../support/startHostedExchange';
import { findStoredViolations } from '../../support/trading/findViolations';
import { readStoredRecords } from '../../support/trading/tradingRecords';

/** The exchange of the running test, in a file that calls `setUpExchange`. */
export let exchange: HostedExchange;

export function setUpExchange(): void {
  exchange = setUpHostedExchange(startHostedExchange);
}

export function createTrader(options: AccountOptions = {}) {
  return exchange.createUser({
    balances: { KRW: '1000000000', BTC: '10' },
    averageCosts: { BTC: '90000000' },
    ...options,
  });
}

/** Places any number of orders for a new trader. */
export async function placeOrdersOfNewTrader(
  orders: Partial<OrderTerms>[],
): Promise<Order[]> {
  const { userId } = await createTrader();
  const terms = orders.map(order => ({ ...DEFAULT_TERMS, ...order }));
  return placeUserOrders(exchange.dependencies, userId, terms);
}

export async function expectNoViolations(): Promise<void> {
  expect(findStoredViolations(await readStoredRecords(exchange))).toEqual([]);
}
