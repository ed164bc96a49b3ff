import { Decimal } from '../../domain/money/decimal';
import { getBaseSymbol } from '../../domain/reference/marketId';
import type { ServerDependencies } from '../../functions/src/core/dependencies';
import { readDocument } from '../../functions/src/core/firestore';
import { createAccount } from '../accounts/createAccount';
import { SAMPLE_PRICES } from '../marketData/samplePrices';

/** Quotes both sides of every book. */
export const SIMULATED_MAKER_ID = 'simulatedMaker';

/** Trades against the books. */
export const SIMULATED_TAKER_ID = 'simulatedTaker';

export const SIMULATED_USER_IDS = [SIMULATED_MAKER_ID, SIMULATED_TAKER_ID];

/** The two trade with each other, so only fees drain them: this lasts years. */
const KRW_FUNDS = '1000000000000';
const COIN_FUNDS_VALUE_KRW = '100000000000';

export async function createMissingSimulatedAccounts(
  dependencies: ServerDependencies,
): Promise<void> {
  const coinBalances = Object.entries(SAMPLE_PRICES).map(
    ([marketId, price]) => [
      getBaseSymbol(marketId),
      Decimal.div(COIN_FUNDS_VALUE_KRW, price).round().toFixed(),
    ],
  );
  for (const id of SIMULATED_USER_IDS) {
    if (!(await readDocument(dependencies, 'users', id))) {
      // Test databases share one Auth emulator, which may hold this id already.
      await dependencies.auth.deleteUsers([id]);
      await createAccount(dependencies, {
        id,
        email: `${id.toLowerCase()}@example.com`,
        legalName: 'Simulated Trader',
        balances: { KRW: KRW_FUNDS, ...Object.fromEntries(coinBalances) },
      });
    }
  }
}
