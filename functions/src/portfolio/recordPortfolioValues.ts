import { MAX_IN_FILTER_VALUES } from '../../../domain/core/query';
import { queryBalancesOfUsers } from '../../../domain/ledger/queries';
import { queryTickers } from '../../../domain/marketData/queries';
import { queryVerifiedUsers } from '../../../domain/portfolio/queries';
import {
  getLastPrices,
  valuePortfolio,
  type LastPrices,
} from '../../../domain/portfolio/valuation';
import {
  addValuePoint,
  createEmptyHistory,
} from '../../../domain/portfolio/valueHistory';
import type { ServerDependencies } from '../core/dependencies';
import { readDocuments, readPages, readQuery } from '../core/firestore';
import { runTransaction, setDocument } from '../core/transaction';

async function recordUserValues(
  dependencies: ServerDependencies,
  userIds: string[],
  lastPrices: LastPrices,
): Promise<void> {
  // One query is one snapshot, so no trade is counted on one side only. It
  // runs outside the transaction, whose locks would delay orders.
  const balances = await readQuery(dependencies, queryBalancesOfUsers(userIds));
  const holderIds = [...new Set(balances.map(balance => balance.userId))];

  await runTransaction(dependencies, async scope => {
    const histories = await readDocuments(
      scope,
      'portfolioHistories',
      holderIds,
    );
    holderIds.forEach((userId, index) => {
      const { totalValueKrw } = valuePortfolio(
        balances.filter(balance => balance.userId === userId),
        lastPrices,
      );
      const history = addValuePoint(
        histories[index] ?? createEmptyHistory(userId),
        {
          ts: scope.now,
          valueKrw: totalValueKrw,
        },
      );
      setDocument(scope, 'portfolioHistories', history);
    });
  });
}

/** Adds this hour's total value for each user who has ever held a balance. */
export async function recordPortfolioValues(
  dependencies: ServerDependencies,
): Promise<void> {
  const lastPrices = getLastPrices(
    await readQuery(dependencies, queryTickers()),
  );
  const userPages = readPages(
    dependencies,
    queryVerifiedUsers(),
    MAX_IN_FILTER_VALUES,
  );
  for await (const users of userPages) {
    await recordUserValues(
      dependencies,
      users.map(user => user.id),
      lastPrices,
    );
  }
}
