import { useTranslation } from 'react-i18next';
import { getBaseSymbol } from '../../../domain/reference/marketId';
import type { Order } from '../../../domain/trading/types';
import { AppText } from '../../components/AppText';
import { CoinIcon } from '../../components/CoinIcon';
import { Column, Row } from '../../components/Layout';
import { useTimeFormat } from '../../hooks/useTimeFormat';
import { getSideColor } from '../../theme/theme';
import { OrderStateChip } from './OrderStateChip';

export function OrderHeading({ order }: { order: Order }) {
  const { t } = useTranslation();
  const { formatEventTime } = useTimeFormat();
  const symbol = getBaseSymbol(order.marketId);
  const time = formatEventTime(order.createdAt);
  return (
    <Row gap={12}>
      <CoinIcon symbol={symbol} />
      <Column fill>
        <Row gap={8} justify="space-between">
          <AppText size={16} weight={600}>
            <AppText size={16} weight={600} color={getSideColor(order.side)}>
              {t(`orders.sides.${order.side}`)}
            </AppText>
            {` ${symbol}`}
          </AppText>
          <OrderStateChip order={order} />
        </Row>
        <AppText size={13} color="textMuted">
          {order.orderType === 'limit'
            ? time
            : `${t(`orders.types.${order.orderType}`)} · ${time}`}
        </AppText>
      </Column>
    </Row>
  );
}
