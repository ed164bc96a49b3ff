import { CUSTODY_ACCOUNT_ID } from '../../domain/ledger/accounts';
import { queryUserBalances } from '../../domain/ledger/queries';
import type { Balance } from '../../domain/ledger/types';
import {
  Decimal,
  negateAmount,
  subtractAmounts,
} from '../../domain/money/decimal';
import { KRW } from '../../domain/reference/types';
import type { TransferEventOf } from '../../domain/transfers/transferEvent';
import type { ServerDependencies } from '../../functions/src/core/dependencies';
import { readQuery } from '../../functions/src/core/firestore';

const COLD_SHARE = '0.92';
const COLD_DECIMALS = 6;

function splitCustodyBalance({ symbol, available }: Balance) {
  const total = negateAmount(available);
  const cold = Decimal.mul(total, symbol === KRW ? 0 : COLD_SHARE)
    .toDecimalPlaces(COLD_DECIMALS, Decimal.ROUND_DOWN)
    .toFixed();
  return { symbol, hot: subtractAmounts(total, cold), cold };
}

/**
 * The simulated wallets hold exactly what was deposited and not withdrawn.
 * Returns a report for each asset whose recorded holding differs.
 */
export async function createHoldingsEvents(
  dependencies: ServerDependencies,
): Promise<TransferEventOf<'holdings'>[]> {
  const [balances, holdings] = await Promise.all([
    readQuery(dependencies, queryUserBalances(CUSTODY_ACCOUNT_ID)),
    readQuery(dependencies, { collection: 'custodyHoldings' }),
  ]);
  const measuredAt = dependencies.clock.now();
  return balances.map(splitCustodyBalance).flatMap(split => {
    const recorded = holdings.find(holding => holding.id === split.symbol);
    return recorded?.hot === split.hot && recorded.cold === split.cold
      ? []
      : [{ type: 'holdings', ...split, measuredAt }];
  });
}
