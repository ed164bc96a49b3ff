import { getBalanceId } from '../../../domain/ledger/accounts';
import { toAssetHistoryItem } from '../../../domain/portfolio/assetHistory';
import { queryBalanceChanges } from '../../../domain/portfolio/queries';
import { readQuery } from '../core/firestore';
import type { CallHandler } from '../core/serverArea';

const PAGE_SIZE = 30;

export const listAssetHistory: CallHandler<'listAssetHistory'> = async (
  { symbol, beforeSequence = Number.MAX_SAFE_INTEGER },
  context,
) => {
  const key = { userId: context.caller.userId, symbol };
  // One extra entry shows whether another page exists.
  const entries = await readQuery(
    context,
    queryBalanceChanges(
      getBalanceId(key),
      { start: 0, end: beforeSequence },
      PAGE_SIZE + 1,
    ),
  );
  const items = entries
    .slice(0, PAGE_SIZE)
    .map(entry => toAssetHistoryItem(entry, key));
  return {
    items,
    nextCursor: entries.length > PAGE_SIZE ? items.at(-1)?.sequence : undefined,
  };
};
