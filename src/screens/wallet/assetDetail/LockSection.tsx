import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { formatAssetAmount } from '../../../../domain/format/amounts';
import {
  listOrderLocks,
  type OrderLock,
} from '../../../../domain/portfolio/orderLocks';
import { getBaseSymbol } from '../../../../domain/reference/marketId';
import { queryPendingTransfers } from '../../../../domain/transfers/queries';
import { calculateWithdrawalTotal } from '../../../../domain/transfers/withdrawalAmount';
import { LoadErrorNotice } from '../../../components/LoadErrorNotice';
import { MenuGroup, MenuRow } from '../../../components/Menu';
import { useUserQuery } from '../../../hooks/useLiveData';
import { useOpenOrders } from '../../../hooks/useOpenOrders';
import { openTab } from '../../../navigation/navigationRef';
import { Section } from '../components/Section';
import { useAmountMask } from '../hooks/useAmountMask';

/** The open orders and pending withdrawals that lock an asset. */
export function LockSection({ symbol }: { symbol: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { maskAmount } = useAmountMask();
  const orders = useOpenOrders();
  const transfers = useUserQuery(queryPendingTransfers);
  const orderLocks = listOrderLocks(symbol, orders.data ?? []);
  const withdrawals = (transfers.data ?? []).filter(
    transfer =>
      transfer.symbol === symbol && transfer.direction === 'withdrawal',
  );

  function openOrders({ orderIds: [orderId, ...otherOrderIds] }: OrderLock) {
    if (orderId && otherOrderIds.length === 0) {
      navigation.navigate('OrderReceipt', { orderId });
    } else {
      openTab('Orders');
    }
  }

  if (orderLocks.length + withdrawals.length === 0) {
    return <LoadErrorNotice loadables={[orders, transfers]} />;
  }
  return (
    <Section title={t('wallet.asset.lockedBy')}>
      <MenuGroup>
        {orderLocks.map(lock => (
          <MenuRow
            key={lock.marketId}
            icon="receipt-text-outline"
            title={t(`wallet.asset.orderLock.${lock.side}`, {
              count: lock.orderIds.length,
              symbol: getBaseSymbol(lock.marketId),
            })}
            subtitle={maskAmount(formatAssetAmount(lock.amount, symbol))}
            onPress={() => openOrders(lock)}
          />
        ))}
        {withdrawals.map(withdrawal => (
          <MenuRow
            key={withdrawal.id}
            icon="arrow-up"
            title={t('wallet.asset.withdrawalLock')}
            subtitle={maskAmount(
              formatAssetAmount(calculateWithdrawalTotal(withdrawal), symbol),
            )}
            onPress={() =>
              navigation.navigate('TransferDetail', {
                transferId: withdrawal.id,
              })
            }
          />
        ))}
      </MenuGroup>
    </Section>
  );
}
