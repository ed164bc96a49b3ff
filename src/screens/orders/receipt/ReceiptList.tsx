import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { formatRate } from '../../../../domain/format/amounts';
import { queryOrderFills } from '../../../../domain/trading/queries';
import type { Order } from '../../../../domain/trading/types';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { CopyableField } from '../../../components/CopyableField';
import { KeyValueRow } from '../../../components/KeyValueRow';
import { Column } from '../../../components/Layout';
import { LoadableList } from '../../../components/LoadableList';
import { RowsSkeleton } from '../../../components/Skeleton';
import { usePagedQuery } from '../../../hooks/usePagedData';
import { useReloadOnChange } from '../../../hooks/useReloadOnChange';
import { useTimeFormat } from '../../../hooks/useTimeFormat';
import { describeOrderOutcome } from '../describeOrderOutcome';
import { OrderFigures } from '../OrderFigures';
import { OrderHeading } from '../OrderHeading';
import { FillRow } from './FillRow';
import { SettlementCards } from './SettlementCards';

function ReceiptHeader({ order }: { order: Order }) {
  const { t } = useTranslation();
  const { formatTimestamp } = useTimeFormat();
  return (
    <Column gap={12}>
      <Card>
        <OrderHeading order={order} />
        <AppText color={order.rejectReason ? 'error' : 'textMuted'}>
          {describeOrderOutcome(t, order)}
        </AppText>
        <OrderFigures order={order} />
      </Card>
      {order.state !== 'rejected' && <SettlementCards order={order} />}
      <Card gap={8}>
        <KeyValueRow
          label={t('orders.receipt.placedAt')}
          value={formatTimestamp(order.createdAt)}
        />
        {order.triggeredAt !== undefined && (
          <KeyValueRow
            label={t('orders.receipt.triggeredAt')}
            value={formatTimestamp(order.triggeredAt)}
          />
        )}
        <KeyValueRow
          label={t('orders.receipt.rates')}
          value={`${formatRate(order.makerRate)} / ${formatRate(order.takerRate)}`}
        />
        <CopyableField
          label={t('orders.receipt.orderId')}
          value={order.id}
          displayValue={`${order.id.slice(0, 8)}…${order.id.slice(-8)}`}
        />
      </Card>
      {order.filledQty !== '0' && (
        <AppText
          role="heading"
          size={16}
          weight={600}
          style={styles.fillsHeading}
        >
          {t('orders.receipt.fills')}
        </AppText>
      )}
    </Column>
  );
}

/** The receipt, followed by the order's fills. */
export function ReceiptList({ order }: { order: Order }) {
  const fills = usePagedQuery(queryOrderFills(order.userId, order.id));
  useReloadOnChange(fills, order.filledQty);
  return (
    <LoadableList
      loadable={fills}
      renderItem={({ item }) => <FillRow fill={item} />}
      ListHeaderComponent={<ReceiptHeader order={order} />}
      skeleton={<RowsSkeleton rowCount={1} />}
      emptyState={<></>}
    />
  );
}

const styles = StyleSheet.create({ fillsHeading: { paddingTop: 8 } });
