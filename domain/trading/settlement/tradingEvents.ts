import { getTradingFeeAccountId } from '../../ledger/accounts';
import type { BalanceChange } from '../../ledger/types';
import type { PublicTrade } from '../../marketData/types';
import { Decimal, negateAmount } from '../../money/decimal';
import { KRW } from '../../reference/types';
import type { TradingEvent } from '../matching/types';
import type { AppliedFill } from '../order/applyFill';
import { getLockedSymbol } from '../order/orderAmounts';
import type { Fill, Order, Side } from '../types';
import { getCoinChange, getKrwChange } from './fillAccounting';

/** Locks or releases the whole of the order's `lockedAmount`. */
export function createLockEvent(
  type: 'order_lock' | 'order_release',
  order: Order,
): TradingEvent {
  const locked =
    type === 'order_lock'
      ? order.lockedAmount
      : negateAmount(order.lockedAmount);
  const change = {
    userId: order.userId,
    symbol: getLockedSymbol(order),
    available: negateAmount(locked),
    locked,
  };
  return {
    type: 'lock_change',
    entry: {
      id: `${order.id}_${type}`,
      cause: { type, orderId: order.id },
      changes: [change],
    },
  };
}

/** The fee account takes the difference between the two rounded sides. */
function getFeeAccountChange(
  buy: AppliedFill,
  sell: AppliedFill,
): BalanceChange {
  return {
    userId: getTradingFeeAccountId(buy.order.marketId),
    symbol: KRW,
    available: Decimal.sub(buy.settledKrw, sell.settledKrw)
      .minus(buy.rebate)
      .minus(sell.rebate)
      .toFixed(),
  };
}

export function getFillId(tradeEntryId: string, side: Side): string {
  return `${tradeEntryId}_${side}`;
}

function createFill(
  tradeEntryId: string,
  { order, unlockedAmount, ...amounts }: AppliedFill,
  { sequence, ts }: PublicTrade,
): Fill {
  return {
    ...amounts,
    id: getFillId(tradeEntryId, order.side),
    orderId: order.id,
    userId: order.userId,
    marketId: order.marketId,
    side: order.side,
    sequence,
    ts,
  };
}

export function createTradeEvent(
  trade: PublicTrade,
  makerFill: AppliedFill,
  takerFill: AppliedFill,
): TradingEvent {
  const [buy, sell] =
    trade.takerSide === 'buy' ? [takerFill, makerFill] : [makerFill, takerFill];
  const entryId = `${takerFill.order.id}_trade_${trade.sequence}`;
  return {
    type: 'trade',
    trade,
    fills: [makerFill, takerFill].map(fill => createFill(entryId, fill, trade)),
    entry: {
      id: entryId,
      cause: {
        type: 'trade',
        marketId: buy.order.marketId,
        price: trade.price,
        qty: trade.qty,
        buyOrderId: buy.order.id,
        sellOrderId: sell.order.id,
      },
      changes: [
        getKrwChange(buy),
        getCoinChange(buy),
        getKrwChange(sell),
        getCoinChange(sell),
        getFeeAccountChange(buy, sell),
      ],
    },
  };
}
