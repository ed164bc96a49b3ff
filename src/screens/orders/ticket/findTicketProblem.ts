import type { Market } from '../../../../domain/reference/types';
import { isOnTick } from '../../../../domain/trading/order/findRejectReason';
import type { RejectReason } from '../../../../domain/trading/types';
import {
  isSizeField,
  readFieldAmount,
  type TicketDraft,
  type TicketField,
} from './ticketDraft';

export interface TicketProblem {
  field: TicketField;
  reason: RejectReason;
}

const PRICE_FIELD_BY_REASON: Partial<Record<RejectReason, TicketField>> = {
  stop_already_crossed: 'stopPrice',
  oco_prices_inverted: 'price',
  post_only_would_fill: 'price',
};

/** Returns why the server would reject the draft, and the field to correct. */
export function findTicketProblem(
  draft: TicketDraft,
  fields: TicketField[],
  market: Market,
  rejectReason: RejectReason | undefined,
): TicketProblem | undefined {
  // Checked here too, so that it shows before a quantity is entered.
  const offTickField = fields.find(field => {
    const amount = readFieldAmount(draft, field);
    return !isSizeField(field) && amount && !isOnTick(amount, market);
  });
  if (offTickField) {
    return { field: offTickField, reason: 'price_off_tick' };
  }
  if (!rejectReason) {
    return undefined;
  }
  const sizeField = draft.texts.total === undefined ? 'qty' : 'total';
  const field = PRICE_FIELD_BY_REASON[rejectReason] ?? sizeField;
  return {
    field: fields.includes(field) ? field : 'qty',
    reason: rejectReason,
  };
}
