import { useTranslation } from 'react-i18next';
import { isAwaitingStop } from '../../../domain/trading/order/orderLifecycle';
import type { Order, OrderState } from '../../../domain/trading/types';
import { StatusChip } from '../../components/StatusChip';
import type { Tone } from '../../components/tones';

const STATE_TONES: Record<OrderState, Tone> = {
  open: 'neutral',
  partially_filled: 'warning',
  filled: 'success',
  cancelled: 'neutral',
  rejected: 'error',
};

export function OrderStateChip({ order }: { order: Order }) {
  const { t } = useTranslation();
  if (order.orderType === 'stop_limit' && isAwaitingStop(order)) {
    return <StatusChip label={t('orders.awaitingStop')} />;
  }
  return (
    <StatusChip
      label={t(`orders.states.${order.state}`)}
      tone={STATE_TONES[order.state]}
    />
  );
}
