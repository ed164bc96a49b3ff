import { isDustBalance } from '../../../domain/account/deletionObstacles';
import type { RemainingBalance } from '../../../domain/account/types';
import { getBalanceTotal } from '../../../domain/ledger/accounts';
import { queryBalancesOfUsers } from '../../../domain/ledger/queries';
import { getMarketId } from '../../../domain/reference/marketId';
import { readQuery, type ReadScope } from '../core/firestore';
import { readDocumentGroups } from '../core/readDocumentGroups';

/** The non-zero balances of 1 to `MAX_IN_FILTER_VALUES` users. */
export async function readRemainingBalances(
  scope: ReadScope,
  userIds: string[],
): Promise<(RemainingBalance & { userId: string })[]> {
  const allBalances = await readQuery(scope, queryBalancesOfUsers(userIds));
  const balances = allBalances.filter(
    balance => getBalanceTotal(balance) !== '0',
  );
  const symbols = balances.map(balance => balance.symbol);
  const marketIds = symbols.map(getMarketId);
  // Read outside any transaction: a lock on a ticker would delay trading.
  const { assets, markets, tickers } = await readDocumentGroups(
    { firestore: scope.firestore },
    { assets: symbols, markets: marketIds, tickers: marketIds },
  );

  return balances.map(balance => {
    const { userId, symbol } = balance;
    const asset = assets.find(({ id }) => id === symbol);
    if (!asset) {
      throw new Error(`A balance must have an asset: balanceId=${balance.id}`);
    }
    const market = markets.find(({ id }) => id === getMarketId(symbol));
    const lastPrice = tickers.find(
      ({ id }) => id === getMarketId(symbol),
    )?.last;
    return {
      userId,
      symbol,
      amount: getBalanceTotal(balance),
      isDust: isDustBalance(balance, { asset, market, lastPrice }),
    };
  });
}
