import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { Order, OrderState } from '../../../../domain/trading/types';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import type { IconName } from '../../../components/Icon';
import { Row } from '../../../components/Layout';
import { SheetBody } from '../../../components/SheetPanel';
import type { Tone } from '../../../components/tones';
import { useLiveDocument } from '../../../hooks/useLiveData';
import { describeOrderOutcome } from '../describeOrderOutcome';
import { OrderFigures } from '../OrderFigures';

const STATE_ICONS: Record<OrderState, { icon: IconName; tone: Tone }> = {
  open: { icon: 'check', tone: 'success' },
  partially_filled: { icon: 'progress-check', tone: 'success' },
  filled: { icon: 'check-all', tone: 'success' },
  cancelled: { icon: 'minus-circle-outline', tone: 'warning' },
  rejected: { icon: 'close', tone: 'error' },
};

interface TicketResultProps {
  placedOrder: Order;
  onEdit: () => void;
  onClose: () => void;
}

/** The server's answer. It follows the order while the sheet stays open. */
export function TicketResult({
  placedOrder,
  onEdit,
  onClose,
}: TicketResultProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const order = useLiveDocument('orders', placedOrder.id).data ?? placedOrder;

  function openReceipt() {
    onClose();
    navigation.navigate('OrderReceipt', { orderId: order.id });
  }

  return (
    <SheetBody
      footer={
        order.state === 'rejected' ? (
          <Button label={t('ticket.editOrder')} onPress={onEdit} />
        ) : (
          <Row gap={8}>
            <Button
              fill
              variant="secondary"
              label={t('ticket.viewReceipt')}
              onPress={openReceipt}
            />
            <Button fill label={t('common.done')} onPress={onClose} />
          </Row>
        )
      }
    >
      <EmptyState
        {...STATE_ICONS[order.state]}
        title={t(`ticket.results.${order.state}`)}
        message={describeOrderOutcome(t, order)}
      />
      <OrderFigures order={order} showsSettlement />
    </SheetBody>
  );
}
