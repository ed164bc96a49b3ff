import { useTranslation } from 'react-i18next';
import {
  formatAmount,
  formatAssetAmount,
  formatKrwAmount,
} from '../../../domain/format/amounts';
import { getBaseSymbol } from '../../../domain/reference/marketId';
import { getOrderReceipt } from '../../../domain/trading/order/orderReceipt';
import type { Order } from '../../../domain/trading/types';
import { InsetPanel } from '../../components/Card';
import { KeyValueRow } from '../../components/KeyValueRow';
import { formatAverageKrwPrice, useKrwPriceFormat } from './orderFormat';

interface OrderFiguresProps {
  order: Order;
  /** Adds what has been paid or received, and what is still reserved. */
  showsSettlement?: boolean;
}

/** An order's prices and how much of it has filled. */
export function OrderFigures({ order, showsSettlement }: OrderFiguresProps) {
  const { t } = useTranslation();
  const formatKrwPrice = useKrwPriceFormat(order.marketId);
  const receipt = showsSettlement ? getOrderReceipt(order) : undefined;
  return (
    <InsetPanel gap={4}>
      {order.takeProfitPrice ? (
        <KeyValueRow
          label={t('orders.takeProfitPrice')}
          value={formatKrwPrice(order.takeProfitPrice)}
        />
      ) : (
        <KeyValueRow
          label={t(
            order.orderType === 'market'
              ? 'orders.protectionPrice'
              : 'orders.limitPrice',
          )}
          value={formatKrwPrice(order.price)}
        />
      )}
      {order.stopPrice && (
        <KeyValueRow
          label={t('orders.stopPrice')}
          value={formatKrwPrice(order.stopPrice)}
        />
      )}
      {order.stopLimitPrice && (
        <KeyValueRow
          label={t('orders.stopLimitPrice')}
          value={formatKrwPrice(order.stopLimitPrice)}
        />
      )}
      <KeyValueRow
        label={t('orders.filled')}
        value={t('orders.filledOfTotal', {
          filled: formatAmount(order.filledQty),
          total: formatAssetAmount(order.qty, getBaseSymbol(order.marketId)),
        })}
      />
      {order.avgFillPrice &&
        order.avgFillPrice !== (order.takeProfitPrice ?? order.price) && (
          <KeyValueRow
            label={t('orders.averagePrice')}
            value={formatAverageKrwPrice(order.avgFillPrice)}
          />
        )}
      {receipt && order.filledQty !== '0' && (
        <KeyValueRow
          emphasized
          label={t(`orders.receipt.settled.${order.side}`)}
          value={formatKrwAmount(receipt.settledKrw)}
        />
      )}
      {receipt && order.isOpen && (
        <KeyValueRow
          label={t('orders.receipt.stillReserved')}
          value={formatAssetAmount(
            receipt.lockedAmount,
            receipt.reservedSymbol,
          )}
        />
      )}
    </InsetPanel>
  );
}
