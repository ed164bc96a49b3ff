import { parseAmountInput } from '../../../../domain/money/amountInput';
import { Decimal, type DecimalString } from '../../../../domain/money/decimal';
import { KRW, type Market } from '../../../../domain/reference/types';
import {
  calculateQtyFromTotal,
  getRemainingQty,
} from '../../../../domain/trading/order/orderAmounts';
import { getAmendedTerms } from '../../../../domain/trading/order/orderLifecycle';
import { calculateProtectionPrice } from '../../../../domain/trading/ticket/ticketPrices';
import type { VisibleMarket } from '../../../../domain/trading/ticket/projectFills';
import type {
  OrderTerms,
  OrderType,
  Side,
} from '../../../../domain/trading/types';
import type { TicketRequest } from './ticketRequest';

export type SizeField = 'qty' | 'total';
export type TicketField = 'price' | 'stopPrice' | 'stopLimitPrice' | SizeField;

/** What the trader has entered so far. */
export interface TicketDraft {
  side: Side;
  orderType: OrderType;
  /** Keypad text. At most one size field has any: the other is derived. */
  texts: Partial<Record<TicketField, string>>;
}

type MarketView = Pick<VisibleMarket, 'market' | 'book'>;

const LIMIT_FIELDS: TicketField[] = ['price', 'qty', 'total'];

const FIELDS_BY_ORDER_TYPE: Record<OrderType, TicketField[]> = {
  limit: LIMIT_FIELDS,
  post_only: LIMIT_FIELDS,
  ioc: LIMIT_FIELDS,
  fok: LIMIT_FIELDS,
  market: ['qty', 'total'],
  stop_limit: ['stopPrice', 'price', 'qty'],
  oco: ['price', 'stopPrice', 'stopLimitPrice', 'qty'],
};

/** An amend changes only the limit price and the quantity. */
export function listTicketFields(
  orderType: OrderType,
  isAmend: boolean,
): TicketField[] {
  return isAmend ? LIMIT_FIELDS : FIELDS_BY_ORDER_TYPE[orderType];
}

export function isSizeField(field: TicketField): field is SizeField {
  return field === 'qty' || field === 'total';
}

export function getFieldSymbol(field: TicketField, market: Market): string {
  return field === 'qty' ? market.base : KRW;
}

export function getFieldDecimals(field: TicketField, market: Market): number {
  if (isSizeField(field)) {
    return field === 'qty' ? market.qtyDecimals : 0;
  }
  return new Decimal(market.tickSize).decimalPlaces();
}

export function createTicketDraft(
  { side, price, replacedOrder }: TicketRequest,
  lastPrice?: DecimalString,
): TicketDraft {
  if (!replacedOrder) {
    return { side, orderType: 'limit', texts: { price: price ?? lastPrice } };
  }
  const { orderType, stopPrice, stopLimitPrice } = getAmendedTerms(
    replacedOrder,
    replacedOrder,
  );
  return {
    side,
    orderType,
    texts: {
      price,
      stopPrice,
      stopLimitPrice,
      qty: getRemainingQty(replacedOrder),
    },
  };
}

export function setFieldText(
  draft: TicketDraft,
  field: TicketField,
  text: string,
): TicketDraft {
  const { qty, total, ...priceTexts } = draft.texts;
  const keptTexts = isSizeField(field) ? priceTexts : draft.texts;
  return { ...draft, texts: { ...keptTexts, [field]: text } };
}

/** Undefined unless the field holds an amount above zero. */
export function readFieldAmount(
  draft: TicketDraft,
  field: TicketField,
): DecimalString | undefined {
  const { amount } = parseAmountInput(draft.texts[field] ?? '', KRW);
  return amount === '0' ? undefined : amount;
}

/** A market order's limit is its protection price. */
export function getLimitPrice(
  draft: TicketDraft,
  { market, book }: MarketView,
): DecimalString | undefined {
  return draft.orderType === 'market'
    ? calculateProtectionPrice(draft.side, book, market)
    : readFieldAmount(draft, 'price');
}

/** Undefined until every field of the order type has an amount. */
export function buildOrderTerms(
  draft: TicketDraft,
  view: MarketView,
): OrderTerms | undefined {
  const { side, orderType } = draft;
  const price = getLimitPrice(draft, view);
  const qty = readFieldAmount(draft, 'qty');
  const total = readFieldAmount(draft, 'total');
  const priceEntries = FIELDS_BY_ORDER_TYPE[orderType]
    .filter(field => !isSizeField(field))
    .map(field => [field, readFieldAmount(draft, field)] as const);
  if (!price || priceEntries.some(([, amount]) => !amount)) {
    return undefined;
  }

  const terms = {
    ...Object.fromEntries(priceEntries),
    marketId: view.market.id,
    side,
    orderType,
    price,
  };
  if (!total) {
    return qty ? { ...terms, qty } : undefined;
  }
  return orderType === 'market'
    ? { ...terms, total }
    : { ...terms, qty: calculateQtyFromTotal(total, price, view.market) };
}
