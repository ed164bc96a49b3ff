import type { HostedExchange } from './startHostedExchange';
import { TestExchange } from './TestExchange';

/**
 * Starts and stops an exchange for each test, or one for the whole file. The
 * result is empty until then, so use it only inside tests and later hooks.
 */
export function setUpHostedExchange<Exchange extends HostedExchange>(
  startExchange: () => Promise<Exchange>,
  { scope }: { scope: 'test' | 'file' } = { scope: 'test' },
): Exchange {
  const exchange: Exchange = Object.create(TestExchange.prototype);
  const beforeHook = scope === 'test' ? beforeEach : beforeAll;
  const afterHook = scope === 'test' ? afterEach : afterAll;
  beforeHook(async () => Object.assign(exchange, await startExchange()));
  afterHook(() => exchange.stop());
  return exchange;
}
