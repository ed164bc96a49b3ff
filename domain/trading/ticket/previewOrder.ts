import { createEmptyBalance } from '../../ledger/accounts';
import { applyBalanceChange } from '../../ledger/applyBalanceChange';
import type { Balance } from '../../ledger/types';
import { Decimal, sumAmounts, type DecimalString } from '../../money/decimal';
import type { FeePlan } from '../../reference/types';
import type { AppliedFill } from '../order/applyFill';
import { findRejectReason } from '../order/findRejectReason';
import { getLockedSymbol } from '../order/orderAmounts';
import { createOrder } from '../order/orderLifecycle';
import { getOrderReceipt, type OrderReceipt } from '../order/orderReceipt';
import {
  calculateRealisedPnl,
  getCoinChange,
} from '../settlement/fillAccounting';
import type { Liquidity, Order, OrderTerms } from '../types';
import {
  projectFills,
  type Projection,
  type VisibleMarket,
} from './projectFills';
import { roundToTick } from './ticketPrices';

/** The ticket asks again when the expected price deviates by more. */
const PRICE_WARNING_RATE = '0.05';

const PREVIEW_USER_ID = 'preview';

export interface TicketContext extends VisibleMarket {
  feePlan: FeePlan;
  /** The user's balances; a missing one is zero. */
  balances: readonly Balance[];
  lastPrice?: DecimalString;
  /** The order being amended. */
  replacedOrder?: Order;
}

interface PriceDeviation {
  referenceType: 'lastPrice' | 'stopPrice';
  referencePrice: DecimalString;
  expectedPrice: DecimalString;
}

/** Amounts assume that a resting part fills later, as maker, at its limit. */
export interface OrderPreview
  extends
    Omit<Projection, 'fills'>,
    Pick<Order, 'liquidity' | 'avgFillPrice'>,
    OrderReceipt {
  /** Fills at once. */
  takerQty: DecimalString;
  /** Rests in the book. */
  makerQty: DecimalString;
  /** Present only if it exceeds `PRICE_WARNING_RATE`. */
  priceDeviation?: PriceDeviation;
  /** Buys only. */
  newAvgCostKrw?: DecimalString;
  /** Buys only: the lowest tick at which selling as taker loses nothing. */
  breakEvenPrice?: DecimalString;
  /** Sells of coins that have an average cost. Unrounded. */
  realisedPnlKrw?: DecimalString;
}

function getBalance({ balances }: TicketContext, symbol: string): Balance {
  return (
    balances.find(balance => balance.symbol === symbol) ??
    createEmptyBalance({ userId: PREVIEW_USER_ID, symbol })
  );
}

function sumQty(fills: AppliedFill[], liquidity: Liquidity): DecimalString {
  return sumAmounts(
    fills.filter(fill => fill.liquidity === liquidity).map(fill => fill.qty),
  );
}

function previewPurchase(fills: AppliedFill[], context: TicketContext) {
  const { market, feePlan } = context;
  const { avgCostKrw } = fills
    .map(getCoinChange)
    .reduce(applyBalanceChange, getBalance(context, market.base));
  const netSaleRate = Decimal.sub(1, feePlan.takerRate);
  return {
    newAvgCostKrw: avgCostKrw,
    breakEvenPrice:
      avgCostKrw &&
      roundToTick(Decimal.div(avgCostKrw, netSaleRate), 'up', market),
  };
}

function previewSale(fills: AppliedFill[], context: TicketContext) {
  const { avgCostKrw } = getBalance(context, context.market.base);
  return {
    realisedPnlKrw:
      avgCostKrw &&
      sumAmounts(fills.map(fill => calculateRealisedPnl(fill, avgCostKrw))),
  };
}

/** When a stop triggers, the last price is the stop price. */
function findPriceDeviation(
  order: Order,
  lastPrice?: DecimalString,
): PriceDeviation | undefined {
  const referencePrice = order.stopPrice ?? lastPrice;
  const expectedPrice = order.stopLimitPrice ?? order.avgFillPrice;
  if (referencePrice === undefined || expectedPrice === undefined) {
    return undefined;
  }
  const referenceType = order.stopPrice ? 'stopPrice' : 'lastPrice';
  const isExcessive = Decimal.sub(expectedPrice, referencePrice)
    .abs()
    .gt(Decimal.mul(referencePrice, PRICE_WARNING_RATE));
  return isExcessive
    ? { referenceType, referencePrice, expectedPrice }
    : undefined;
}

/**
 * Runs the server's validation, matching and settlement on the published book.
 * Every amount in `terms` must be a positive decimal string.
 */
export function previewOrder(
  terms: OrderTerms,
  context: TicketContext,
): OrderPreview {
  const order = createOrder(terms, context.market, {
    id: '',
    userId: PREVIEW_USER_ID,
    requestHash: '',
    sequence: 0,
    createdAt: 0,
    feePlan: context.feePlan,
  });
  const rejectReason = findRejectReason(order, {
    ...context,
    availableAmount: getBalance(context, getLockedSymbol(order)).available,
    openOrderCount: context.openOrders.length,
  });
  const { fills, ...projection } = projectFills(order, context);
  const filledOrder = fills.at(-1)?.order ?? order;
  const previewHolding = order.side === 'buy' ? previewPurchase : previewSale;

  return {
    ...projection,
    ...getOrderReceipt(filledOrder),
    ...(fills.length > 0 && previewHolding(fills, context)),
    rejectReason: rejectReason ?? projection.rejectReason,
    liquidity: filledOrder.liquidity,
    avgFillPrice: filledOrder.avgFillPrice,
    takerQty: sumQty(fills, 'taker'),
    makerQty: sumQty(fills, 'maker'),
    priceDeviation: findPriceDeviation(filledOrder, context.lastPrice),
  };
}
