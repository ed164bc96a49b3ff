import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Order } from '../../../../domain/trading/types';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { Column } from '../../../components/Layout';
import { LoadableContent } from '../../../components/LoadableContent';
import { RequireSignIn } from '../../../components/RequireSignIn';
import { CardsSkeleton } from '../../../components/Skeleton';
import type { Loadable } from '../../../hooks/loadable';
import { openTab } from '../../../navigation/navigationRef';
import { OrderCard } from '../../orders/OrderCard';

/** This list is not virtualised; the Orders tab shows the rest. */
const MAX_SHOWN_ORDERS = 10;

interface MarketOrderListProps {
  orders: Loadable<Order[]>;
  onAmend: (order: Order) => void;
}

export function MarketOrderList({ orders, onAmend }: MarketOrderListProps) {
  const { t } = useTranslation();

  function renderOrders(openOrders: Order[]) {
    if (openOrders.length === 0) {
      return (
        <EmptyState
          icon="receipt-text-outline"
          title={t('orders.noOpenTitle')}
          message={t('orders.noOpenMessage')}
        />
      );
    }
    return (
      <>
        {openOrders.slice(0, MAX_SHOWN_ORDERS).map(order => (
          <OrderCard key={order.id} order={order} onAmend={onAmend} />
        ))}
        {openOrders.length > MAX_SHOWN_ORDERS && (
          <Button
            variant="secondary"
            label={t('markets.allOrders')}
            onPress={() => openTab('Orders')}
          />
        )}
      </>
    );
  }

  return (
    <Column style={styles.list}>
      <RequireSignIn
        icon="receipt-text-outline"
        message={t('orders.signInMessage')}
      >
        {() => (
          <LoadableContent loadable={orders} skeleton={<CardsSkeleton />}>
            {renderOrders}
          </LoadableContent>
        )}
      </RequireSignIn>
    </Column>
  );
}

const styles = StyleSheet.create({ list: { paddingTop: 16 } });
