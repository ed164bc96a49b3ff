import { getBalanceTotal } from '../../../../domain/ledger/accounts';
import type { Holding } from '../../../../domain/portfolio/valuation';
import { useCallFunction } from '../../../hooks/useCallFunction';
import { usePagedData } from '../../../hooks/usePagedData';
import { useReloadOnChange } from '../../../hooks/useReloadOnChange';

/** Reloads whenever the total of `holding`, the live balance, changes. */
export function useAssetHistory(symbol: string, holding: Holding | undefined) {
  const callFunction = useCallFunction();
  const history = usePagedData(
    ['assetHistory', symbol],
    async (beforeSequence: number | undefined) => {
      const { items, nextCursor } = await callFunction('listAssetHistory', {
        symbol,
        beforeSequence,
      });
      return {
        items: items.map(item => ({ ...item, id: String(item.sequence) })),
        nextCursor,
      };
    },
  );
  useReloadOnChange(history, holding && getBalanceTotal(holding));
  return history;
}
