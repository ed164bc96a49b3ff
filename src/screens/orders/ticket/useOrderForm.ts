import { useState } from 'react';
import { addAmounts } from '../../../../domain/money/decimal';
import { getLockedSymbol } from '../../../../domain/trading/order/orderAmounts';
import {
  previewOrder,
  type TicketContext,
} from '../../../../domain/trading/ticket/previewOrder';
import { stepPrice } from '../../../../domain/trading/ticket/ticketPrices';
import {
  calculatePercentQty,
  calculatePercentTotal,
} from '../../../../domain/trading/ticket/ticketSizes';
import type { OrderType, Side } from '../../../../domain/trading/types';
import { findTicketProblem } from './findTicketProblem';
import {
  buildOrderTerms,
  createTicketDraft,
  getLimitPrice,
  listTicketFields,
  readFieldAmount,
  setFieldText,
  type TicketField,
} from './ticketDraft';
import { getFieldTexts } from './ticketFieldText';
import type { TicketRequest } from './ticketRequest';

export type OrderForm = ReturnType<typeof useOrderForm>;

/** The ticket's input, with its preview against the live book. */
export function useOrderForm(request: TicketRequest, context: TicketContext) {
  const { market, feePlan, balances, lastPrice, replacedOrder } = context;
  const [draft, setDraft] = useState(() =>
    createTicketDraft(request, lastPrice),
  );
  const { side, orderType } = draft;

  const fields = listTicketFields(orderType, replacedOrder !== undefined);
  const limitPrice = getLimitPrice(draft, context);
  const terms = buildOrderTerms(draft, context);
  // A total that buys less than the smallest unit has no quantity to preview.
  const isBelowOneUnit = terms?.qty === '0';
  const preview =
    terms && !isBelowOneUnit ? previewOrder(terms, context) : undefined;
  const rejectReason = isBelowOneUnit
    ? 'order_below_minimum'
    : preview?.rejectReason;
  const fundsSymbol = getLockedSymbol({ marketId: market.id, side });
  const availableAmount = addAmounts(
    balances.find(balance => balance.symbol === fundsSymbol)?.available ?? '0',
    replacedOrder?.lockedAmount ?? '0',
  );

  function setText(field: TicketField, text: string) {
    setDraft(current => setFieldText(current, field, text));
  }

  function selectSide(nextSide: Side) {
    // An OCO order protects coins that the user holds, so it only sells.
    const isOcoBuy = orderType === 'oco' && nextSide === 'buy';
    setDraft({
      ...draft,
      side: nextSide,
      orderType: isOcoBuy ? 'limit' : orderType,
    });
  }

  function selectOrderType(nextType: OrderType) {
    setDraft({
      ...draft,
      orderType: nextType,
      side: nextType === 'oco' ? 'sell' : side,
    });
  }

  function stepField(field: TicketField, direction: 'up' | 'down') {
    setText(
      field,
      stepPrice(
        readFieldAmount(draft, field) ?? lastPrice ?? '0',
        direction,
        market,
      ),
    );
  }

  function applyPercent(percent: number) {
    if (!limitPrice) {
      return;
    }
    const sizing = {
      market,
      feePlan,
      side,
      price: limitPrice,
      availableAmount,
    };
    if (orderType === 'market' && side === 'buy') {
      setText('total', calculatePercentTotal(percent, sizing));
    } else {
      setText('qty', calculatePercentQty(percent, sizing));
    }
  }

  return {
    context,
    side,
    orderType,
    fields,
    limitPrice,
    terms,
    preview,
    fundsSymbol,
    availableAmount,
    texts: getFieldTexts(draft, terms, preview),
    problem: findTicketProblem(draft, fields, market, rejectReason),
    setText,
    selectSide,
    selectOrderType,
    stepField,
    applyPercent,
  };
}
