import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { User } from '../../../domain/auth/types';
import type { OrderHistoryFilter } from '../../../domain/trading/queries';
import { TabHeader } from '../../components/Header';
import { IconButton } from '../../components/IconButton';
import { Column } from '../../components/Layout';
import { PillSwitch } from '../../components/PillSwitch';
import { RequireSignIn } from '../../components/RequireSignIn';
import { Screen } from '../../components/Screen';
import { Sheet } from '../../components/Sheet';
import { StaleBanner } from '../../components/StaleBanner';
import { useOpenOrders } from '../../hooks/useOpenOrders';
import { useUserId } from '../../hooks/useSession';
import { PAGE_MARGIN } from '../../theme/tokens';
import { OrderFilterForm } from './list/OrderFilterForm';
import { OpenOrderList, OrderHistoryList } from './list/OrderLists';
import { useAmendTicket } from './ticket/useAmendTicket';

export function OrderListScreen() {
  const { t } = useTranslation();
  const isSignedIn = useUserId() !== undefined;
  const openOrderCount = useOpenOrders().data?.length;
  const [tab, setTab] = useState<'open' | 'history'>('open');
  const [filter, setFilter] = useState<OrderHistoryFilter>({});
  const [isFilterOpen, setIsFilterOpen] = useState(false);
  const { amendOrder, amendTicket } = useAmendTicket();

  function applyFilter(nextFilter: OrderHistoryFilter) {
    setFilter(nextFilter);
    setIsFilterOpen(false);
  }

  function renderOrders(user: User) {
    const listProps = {
      filter,
      onClearFilter: () => setFilter({}),
      onAmend: amendOrder,
    };
    return (
      <>
        <Column gap={12} style={styles.controls}>
          <StaleBanner />
          <PillSwitch
            options={[
              {
                value: 'open',
                label:
                  `${t('orders.tabs.open')} ${openOrderCount || ''}`.trim(),
              },
              { value: 'history', label: t('orders.tabs.history') },
            ]}
            value={tab}
            onChange={setTab}
          />
        </Column>
        {tab === 'open' ? (
          <OpenOrderList {...listProps} />
        ) : (
          <OrderHistoryList {...listProps} userId={user.id} />
        )}
      </>
    );
  }

  return (
    <Screen
      header={
        <TabHeader
          title={t('common.tabs.Orders')}
          actions={
            isSignedIn && (
              <IconButton
                icon="filter-variant"
                label={t('orders.filter.title')}
                onPress={() => setIsFilterOpen(true)}
              />
            )
          }
        />
      }
    >
      <RequireSignIn
        icon="receipt-text-outline"
        message={t('orders.signInMessage')}
      >
        {renderOrders}
      </RequireSignIn>
      <Sheet
        hasOwnBody
        isOpen={isFilterOpen}
        title={t('orders.filter.title')}
        onClose={() => setIsFilterOpen(false)}
      >
        <OrderFilterForm
          initialFilter={filter}
          hasDateRange={tab === 'history'}
          onApply={applyFilter}
        />
      </Sheet>
      {amendTicket}
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: PAGE_MARGIN, paddingTop: 2 },
});
