import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { StackHeader } from '../../../components/Header';
import { EmptyState } from '../../../components/EmptyState';
import { Column } from '../../../components/Layout';
import { LoadableList } from '../../../components/LoadableList';
import { Screen } from '../../../components/Screen';
import { StaleBanner } from '../../../components/StaleBanner';
import type { ScreenProps } from '../../../navigation/routes';
import { HideBalancesButton } from '../components/HideBalancesButton';
import { Section } from '../components/Section';
import { SignedInScreen } from '../components/SignedInScreen';
import { IncomingDeposits } from '../deposit/IncomingDeposits';
import { useAssetBalance } from '../hooks/useAssetBalance';
import { useAssetName } from '../hooks/useAssetName';
import { AssetHistoryRow } from './AssetHistoryRow';
import { AssetOverview } from './AssetOverview';
import { LockSection } from './LockSection';
import { useAssetHistory } from './useAssetHistory';

function AssetDetailList({ symbol }: { symbol: string }) {
  const { t } = useTranslation();
  const { data: holding, reload: reloadBalance } = useAssetBalance(symbol);
  const history = useAssetHistory(symbol, holding);
  return (
    <LoadableList
      loadable={{
        ...history,
        reload: () => Promise.all([reloadBalance(), history.reload()]),
      }}
      renderItem={({ item }) => <AssetHistoryRow symbol={symbol} item={item} />}
      ListHeaderComponent={
        holding && (
          <Column gap={24} style={styles.header}>
            <StaleBanner />
            <AssetOverview holding={holding} />
            {holding.locked !== '0' && <LockSection symbol={symbol} />}
            <IncomingDeposits symbol={symbol} />
            <Section title={t('wallet.asset.history')} />
          </Column>
        )
      }
      emptyState={
        <EmptyState
          icon="history"
          title={t('wallet.asset.emptyTitle')}
          message={t('wallet.asset.emptyMessage', { symbol })}
        />
      }
    />
  );
}

export function AssetDetailScreen({ route }: ScreenProps<'AssetDetail'>) {
  const { symbol } = route.params;
  const title = useAssetName(symbol);
  return (
    <SignedInScreen title={title}>
      {() => (
        <Screen
          header={
            <StackHeader title={title} actions={<HideBalancesButton />} />
          }
        >
          <AssetDetailList symbol={symbol} />
        </Screen>
      )}
    </SignedInScreen>
  );
}

const styles = StyleSheet.create({ header: { paddingVertical: 4 } });
