import { DEFAULT_FEE_PLAN_ID } from '../../../../domain/reference/initialFeePlans';
import type { TicketContext } from '../../../../domain/trading/ticket/previewOrder';
import { useBalances } from '../../../hooks/useBalances';
import { useCurrentUser } from '../../../hooks/useCurrentUser';
import { combineLoadables, type Loadable } from '../../../hooks/loadable';
import { useLiveDocument } from '../../../hooks/useLiveData';
import {
  useLastPrice,
  useMarket,
  useMarketData,
} from '../../../hooks/useMarketData';
import { useUserId } from '../../../hooks/useSession';
import { useMarketOrders } from '../useMarketOrders';
import type { TicketRequest } from './ticketRequest';

export interface LiveTicketContext extends TicketContext {
  /** The book, user, balances or orders may be out of date. */
  hasListenerError?: boolean;
}

/** The live data that an order is previewed against. A visitor has no funds. */
export function useTicketContext({
  marketId,
  replacedOrder,
}: TicketRequest): Loadable<LiveTicketContext> {
  const userId = useUserId();
  const user = useCurrentUser();
  const balances = useBalances();
  const openOrders = useMarketOrders(marketId);
  const book = useLiveDocument('orderbook', marketId);
  const market = useMarket(marketId);
  const lastPrice = useLastPrice(marketId);
  const feePlan = useMarketData(
    state => state.feePlans[user.data?.feePlanId ?? DEFAULT_FEE_PLAN_ID],
  );

  const sources =
    userId === undefined ? [book] : [book, user, balances, openOrders];
  const isLoaded =
    market && feePlan && sources.every(source => source.data !== undefined);
  return combineLoadables(
    sources,
    isLoaded
      ? {
          market,
          feePlan,
          lastPrice,
          book: book.data ?? undefined,
          balances: balances.data ?? [],
          openOrders: openOrders.data ?? [],
          replacedOrder:
            openOrders.data?.find(order => order.id === replacedOrder?.id) ??
            replacedOrder,
          hasListenerError: sources.some(source => source.error),
        }
      : undefined,
  );
}
