import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import type { Balance } from '../../../../domain/ledger/types';
import { listHoldings } from '../../../../domain/portfolio/listHoldings';
import { Column } from '../../../components/Layout';
import { LoadableList } from '../../../components/LoadableList';
import { BlocksSkeleton, RowsSkeleton } from '../../../components/Skeleton';
import { StaleBanner } from '../../../components/StaleBanner';
import { useBalances } from '../../../hooks/useBalances';
import { BalanceCard } from './BalanceCard';
import { FundingPrompt } from './FundingPrompt';
import { HoldingRow } from './HoldingRow';
import { PendingTransfersNotice } from './PendingTransfersNotice';
import { WalletActions } from './WalletActions';

const renderHolding = ({ item }: { item: Balance }) => (
  <HoldingRow holding={item} />
);

export function HoldingList() {
  const balances = useBalances();
  const holdings = useMemo(
    () => balances.data && listHoldings(balances.data),
    [balances.data],
  );
  return (
    <LoadableList
      loadable={{ ...balances, data: holdings }}
      renderItem={renderHolding}
      ListHeaderComponent={
        holdings && (
          <Column gap={16} style={styles.header}>
            <StaleBanner />
            <BalanceCard holdings={holdings} />
            <WalletActions holdings={holdings} />
            <PendingTransfersNotice />
          </Column>
        )
      }
      emptyState={<FundingPrompt />}
      skeleton={
        <Column gap={16}>
          <BlocksSkeleton height={216} />
          <RowsSkeleton rowCount={5} />
        </Column>
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: 4, paddingBottom: 8 },
});
