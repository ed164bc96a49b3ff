import type { TFunction } from 'i18next';
import {
  formatAssetAmount,
  formatKrwAmount,
} from '../../../../domain/format/amounts';
import { translateErrorCode } from '../../../i18n/translateError';
import type { TicketProblem } from './findTicketProblem';
import type { OrderForm } from './useOrderForm';

/** A reject reason with the figure that the trader needs to correct it. */
export function describeTicketProblem(
  t: TFunction,
  { reason }: TicketProblem,
  form: OrderForm,
): string {
  const { market } = form.context;
  switch (reason) {
    case 'price_off_tick':
      return t('ticket.problems.tick', {
        tick: formatKrwAmount(market.tickSize),
      });
    case 'qty_too_precise':
      return t('ticket.problems.decimals', { decimals: market.qtyDecimals });
    case 'order_below_minimum':
      return t('ticket.problems.minimum', {
        minimum: formatKrwAmount(market.minOrderKrw),
      });
    case 'insufficient_funds':
      return t('ticket.problems.funds', {
        available: formatAssetAmount(form.availableAmount, form.fundsSymbol),
      });
    case 'stop_already_crossed':
      return t(`ticket.problems.stop.${form.side}`);
    default:
      return translateErrorCode(t, reason);
  }
}
