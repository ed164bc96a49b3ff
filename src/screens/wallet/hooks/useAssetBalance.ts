import type { Holding } from '../../../../domain/portfolio/valuation';
import type { Loadable } from '../../../hooks/loadable';
import { useBalances } from '../../../hooks/useBalances';

/** An asset that the user has never held has a zero balance. */
export function useAssetBalance(symbol: string): Loadable<Holding> {
  const balances = useBalances();
  const balance = balances.data?.find(candidate => candidate.symbol === symbol);
  return {
    ...balances,
    data: balances.data && (balance ?? { symbol, available: '0', locked: '0' }),
  };
}
