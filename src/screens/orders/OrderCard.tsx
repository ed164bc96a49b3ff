import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Decimal } from '../../../domain/money/decimal';
import type { Order } from '../../../domain/trading/types';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Column, Row } from '../../components/Layout';
import { ProgressBar } from '../../components/ProgressBar';
import { Touchable } from '../../components/Touchable';
import { OrderFigures } from './OrderFigures';
import { OrderHeading } from './OrderHeading';
import { useCancelOrders } from './useCancelOrders';

interface OrderCardProps {
  order: Order;
  onAmend: (order: Order) => void;
}

function OpenOrderActions({ order, onAmend }: OrderCardProps) {
  const { t } = useTranslation();
  const cancellation = useCancelOrders();
  const filledRatio = Decimal.div(order.filledQty, order.qty);
  return (
    <Row gap={8}>
      <Column fill>
        <ProgressBar
          progress={filledRatio.toNumber()}
          label={t('orders.filled')}
        />
      </Column>
      <AppText
        size={13}
        color="textMuted"
      >{`${filledRatio.mul(100).floor()}%`}</AppText>
      <Button
        compact
        variant="outline"
        label={t('orders.amend')}
        onPress={() => onAmend(order)}
      />
      <Button
        compact
        variant="outline"
        label={t('common.cancel')}
        isLoading={cancellation.isPending}
        onPress={() => cancellation.mutate([order])}
      />
    </Row>
  );
}

export const OrderCard = memo(function OrderCard({
  order,
  onAmend,
}: OrderCardProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Card gap={8} style={styles.card}>
      <Touchable
        accessibilityHint={t('ticket.viewReceipt')}
        onPress={() =>
          navigation.navigate('OrderReceipt', { orderId: order.id })
        }
        style={styles.summary}
      >
        <OrderHeading order={order} />
        <OrderFigures order={order} />
      </Touchable>
      {/* Keyed, because a list recycles this card for other orders. */}
      {order.isOpen && (
        <OpenOrderActions key={order.id} order={order} onAmend={onAmend} />
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { marginBottom: 12 },
  summary: { gap: 12 },
});
