import { useTranslation } from 'react-i18next';
import {
  formatAssetAmount,
  formatKrwAmount,
  formatSignedKrw,
} from '../../../../domain/format/amounts';
import {
  negateAmount,
  type DecimalString,
} from '../../../../domain/money/decimal';
import { getOrderReceipt } from '../../../../domain/trading/order/orderReceipt';
import type { Order } from '../../../../domain/trading/types';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { KeyValueRow } from '../../../components/KeyValueRow';
import { Divider } from '../../../components/Layout';
import { getChangeColor } from '../../../theme/theme';

/** Two sums that account for every won: the settlement and the reservation. */
export function SettlementCards({ order }: { order: Order }) {
  const { t } = useTranslation();
  const receipt = getOrderReceipt(order);
  const formatReserved = (amount: DecimalString) =>
    formatAssetAmount(amount, receipt.reservedSymbol);
  return (
    <>
      {order.filledQty !== '0' && (
        <Card gap={8}>
          <AppText role="heading" size={16} weight={600}>
            {t('orders.receipt.settlement')}
          </AppText>
          <KeyValueRow
            label={t('orders.receipt.value')}
            value={formatKrwAmount(receipt.valueKrw)}
          />
          <KeyValueRow
            label={t('orders.receipt.fee')}
            value={formatSignedKrw(
              order.side === 'buy'
                ? receipt.feeKrw
                : negateAmount(receipt.feeKrw),
            )}
          />
          <Divider />
          <KeyValueRow
            emphasized
            label={t(`orders.receipt.settled.${order.side}`)}
            value={formatKrwAmount(receipt.settledKrw)}
          />
          {order.makerRebateRate !== '0' && (
            <KeyValueRow
              label={t('orders.receipt.rebate')}
              value={formatSignedKrw(receipt.rebateKrw)}
              valueColor="success"
            />
          )}
          {order.realisedPnlKrw && (
            <KeyValueRow
              label={t('orders.realisedPnl')}
              value={formatSignedKrw(order.realisedPnlKrw)}
              valueColor={getChangeColor(order.realisedPnlKrw)}
            />
          )}
        </Card>
      )}
      <Card gap={8}>
        <AppText role="heading" size={16} weight={600}>
          {t('orders.receipt.reservation')}
        </AppText>
        <KeyValueRow
          label={t(`orders.receipt.spent.${order.side}`)}
          value={formatReserved(receipt.spentAmount)}
        />
        <KeyValueRow
          label={t('orders.receipt.released')}
          value={formatReserved(receipt.releasedAmount)}
        />
        {order.isOpen && (
          <KeyValueRow
            label={t('orders.receipt.stillReserved')}
            value={formatReserved(receipt.lockedAmount)}
          />
        )}
        <Divider />
        <KeyValueRow
          emphasized
          label={t('orders.receipt.reserved')}
          value={formatReserved(receipt.reservedAmount)}
        />
      </Card>
    </>
  );
}
