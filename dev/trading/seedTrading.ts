import { INITIAL_MARKETS } from '../../domain/reference/initialMarkets';
import type { ServerDependencies } from '../../functions/src/core/dependencies';
import { TEST_LOGINS } from '../accounts/testLogins';
import { seedOrderBook } from './seedOrderBook';
import { seedSampleOrders } from './seedSampleOrders';

export async function seedTrading(
  dependencies: ServerDependencies,
): Promise<void> {
  await seedSampleOrders(dependencies, TEST_LOGINS.trader.id);
  for (const market of INITIAL_MARKETS) {
    await seedOrderBook(dependencies, market.id);
  }
}
