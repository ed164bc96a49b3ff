import { Decimal } from '../../../../domain/money/decimal';
import type { OrderPreview } from '../../../../domain/trading/ticket/previewOrder';
import type { OrderTerms } from '../../../../domain/trading/types';
import type { TicketDraft } from './ticketDraft';

/** Adds the size field that the trader did not enter. It excludes the fee. */
export function getFieldTexts(
  draft: TicketDraft,
  terms: OrderTerms | undefined,
  preview: OrderPreview | undefined,
): TicketDraft['texts'] {
  if (terms?.orderType === 'market') {
    return { qty: preview?.takerQty, total: preview?.valueKrw, ...draft.texts };
  }
  const total =
    terms?.qty && Decimal.mul(terms.price, terms.qty).round().toFixed();
  return { qty: terms?.qty, total, ...draft.texts };
}
