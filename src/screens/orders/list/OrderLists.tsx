import { useTranslation } from 'react-i18next';
import {
  queryOrderHistory,
  type OrderHistoryFilter,
} from '../../../../domain/trading/queries';
import type { Order } from '../../../../domain/trading/types';
import { EmptyState } from '../../../components/EmptyState';
import { LoadableList } from '../../../components/LoadableList';
import { CardsSkeleton } from '../../../components/Skeleton';
import type { Loadable } from '../../../hooks/loadable';
import { useOpenOrders } from '../../../hooks/useOpenOrders';
import { usePagedQuery } from '../../../hooks/usePagedData';
import { useReloadOnChange } from '../../../hooks/useReloadOnChange';
import { openTab } from '../../../navigation/navigationRef';
import { OrderCard } from '../OrderCard';
import { useMarketOrders } from '../useMarketOrders';
import { CancelAllButton } from './CancelAllButton';
import { FilterSummary } from './FilterSummary';

interface FilteredListProps {
  filter: OrderHistoryFilter;
  onClearFilter: () => void;
  onAmend: (order: Order) => void;
}

interface OrderListProps extends FilteredListProps {
  orders: Loadable<Order[]>;
  emptyTitle: string;
  emptyMessage: string;
}

function OrderList({
  orders,
  filter,
  emptyTitle,
  emptyMessage,
  onClearFilter,
  onAmend,
}: OrderListProps) {
  const { t } = useTranslation();
  const emptyState = Object.values(filter).some(Boolean) ? (
    <EmptyState
      icon="filter-variant"
      title={t('orders.filter.emptyTitle')}
      message={t('orders.filter.emptyMessage')}
      action={{ label: t('orders.filter.clear'), onPress: onClearFilter }}
    />
  ) : (
    <EmptyState
      icon="receipt-text-outline"
      title={emptyTitle}
      message={emptyMessage}
      action={{
        label: t('orders.browseMarkets'),
        onPress: () => openTab('Markets'),
      }}
    />
  );
  return (
    <LoadableList
      loadable={orders}
      renderItem={({ item }) => <OrderCard order={item} onAmend={onAmend} />}
      ListHeaderComponent={
        <FilterSummary filter={filter}>
          {orders.data?.some(order => order.isOpen) && (
            <CancelAllButton orders={orders.data} />
          )}
        </FilterSummary>
      }
      skeleton={<CardsSkeleton />}
      emptyState={emptyState}
    />
  );
}

export function OpenOrderList({
  filter: { marketId },
  ...listProps
}: FilteredListProps) {
  const { t } = useTranslation();
  return (
    <OrderList
      {...listProps}
      orders={useMarketOrders(marketId)}
      filter={{ marketId }}
      emptyTitle={t('orders.noOpenTitle')}
      emptyMessage={t('orders.noOpenMessage')}
    />
  );
}

export function OrderHistoryList({
  userId,
  ...listProps
}: FilteredListProps & { userId: string }) {
  const { t } = useTranslation();
  const orders = usePagedQuery(queryOrderHistory(userId, listProps.filter));
  // An order that leaves the open list has entered the history.
  useReloadOnChange(orders, useOpenOrders().data?.length);
  return (
    <OrderList
      {...listProps}
      orders={orders}
      emptyTitle={t('orders.noHistoryTitle')}
      emptyMessage={t('orders.noHistoryMessage')}
    />
  );
}
