import type { Balance } from '../../domain/ledger/types';
import { toAssetHistoryItem } from '../../domain/portfolio/assetHistory';
import { queryBalanceChanges } from '../../domain/portfolio/queries';
import type { ServerDependencies } from '../../functions/src/core/dependencies';
import { getDocumentRef, readQuery } from '../../functions/src/core/firestore';
import { createCompletedDeposit } from '../league/completedDeposits';

const ALL_SEQUENCES = { start: 0, end: Number.MAX_SAFE_INTEGER };
const MAX_SEEDED_ENTRY_COUNT = 100;

/** `fundAccount` posts only ledger entries, but a history row opens a transfer. */
export async function seedFundingTransfers(
  dependencies: ServerDependencies,
  balance: Balance,
): Promise<void> {
  const entries = await readQuery(
    dependencies,
    queryBalanceChanges(balance.id, ALL_SEQUENCES, MAX_SEEDED_ENTRY_COUNT),
  );
  for (const entry of entries) {
    const { event, change, createdAt } = toAssetHistoryItem(entry, balance);
    if (event.type === 'deposit') {
      const id = event.transferId;
      const deposit = createCompletedDeposit(
        { userId: balance.userId, symbol: balance.symbol, amount: change },
        createdAt,
      );
      await getDocumentRef(dependencies.firestore, 'transfers', id).create({
        ...deposit,
        id,
      });
    }
  }
}
