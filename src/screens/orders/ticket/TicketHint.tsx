import { useTranslation } from 'react-i18next';
import {
  formatAssetAmount,
  formatKrwAmount,
} from '../../../../domain/format/amounts';
import { Notice } from '../../../components/Notice';
import type { OrderForm } from './useOrderForm';

/** Says when the order may do something other than rest or fill whole. */
export function TicketHint({
  form: { side, orderType, limitPrice, preview, context },
}: {
  form: OrderForm;
}) {
  const { t } = useTranslation();
  if (preview?.cancelReason === 'self_trade') {
    return <Notice message={t('ticket.hints.selfTrade')} />;
  }
  if (preview?.cancelReason === 'no_liquidity') {
    return (
      <Notice
        message={t('ticket.hints.partial', {
          qty: formatAssetAmount(preview.takerQty, context.market.base),
        })}
      />
    );
  }
  if (preview?.isBeyondVisibleBook) {
    return <Notice message={t('ticket.hints.beyondBook')} />;
  }
  if (orderType !== 'market') {
    return null;
  }
  return limitPrice ? (
    <Notice
      tone="neutral"
      icon="shield-check-outline"
      message={t(`ticket.hints.protection.${side}`, {
        price: formatKrwAmount(limitPrice),
      })}
    />
  ) : (
    <Notice message={t('ticket.hints.emptyBook')} />
  );
}
