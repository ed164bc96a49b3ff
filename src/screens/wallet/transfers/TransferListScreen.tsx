import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { KRW } from '../../../../domain/reference/types';
import {
  queryPendingTransfers,
  queryUserTransfers,
} from '../../../../domain/transfers/queries';
import { EmptyState } from '../../../components/EmptyState';
import { StackHeader } from '../../../components/Header';
import { IconButton } from '../../../components/IconButton';
import { LoadableList } from '../../../components/LoadableList';
import { PillSwitch } from '../../../components/PillSwitch';
import { Screen } from '../../../components/Screen';
import { useUserQuery } from '../../../hooks/useLiveData';
import { usePagedQuery } from '../../../hooks/usePagedData';
import { PAGE_MARGIN } from '../../../theme/tokens';
import { SignedInScreen } from '../components/SignedInScreen';
import { useReloadOnChange } from '../../../hooks/useReloadOnChange';
import { TransferCard } from './TransferCard';

const FILTERS = ['all', 'deposit', 'withdrawal'] as const;

function TransferList({ userId }: { userId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [filter, setFilter] = useState<(typeof FILTERS)[number]>('all');
  const transfers = usePagedQuery(
    queryUserTransfers(userId, {
      direction: filter === 'all' ? undefined : filter,
    }),
  );
  useReloadOnChange(transfers, useUserQuery(queryPendingTransfers).data);
  return (
    <>
      <View style={styles.filter}>
        <PillSwitch
          options={FILTERS.map(value => ({
            value,
            label: t(`transfers.list.filters.${value}`),
          }))}
          value={filter}
          onChange={setFilter}
        />
      </View>
      <LoadableList
        loadable={transfers}
        renderItem={({ item }) => (
          <View style={styles.item}>
            <TransferCard transfer={item} />
          </View>
        )}
        emptyState={
          <EmptyState
            icon="swap-vertical"
            title={t(`transfers.list.emptyTitles.${filter}`)}
            message={t('transfers.list.emptyMessage')}
            action={
              filter === 'withdrawal'
                ? undefined
                : {
                    label: t('wallet.depositWon'),
                    onPress: () =>
                      navigation.navigate('DepositInstructions', {
                        symbol: KRW,
                      }),
                  }
            }
          />
        }
      />
    </>
  );
}

export function TransferListScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const title = t('transfers.list.title');
  const statementsButton = (
    <IconButton
      icon="file-download-outline"
      label={t('wallet.statements.title')}
      onPress={() => navigation.navigate('Statements')}
    />
  );
  return (
    <SignedInScreen title={title}>
      {user => (
        <Screen
          header={<StackHeader title={title} actions={statementsButton} />}
        >
          <TransferList userId={user.id} />
        </Screen>
      )}
    </SignedInScreen>
  );
}

const styles = StyleSheet.create({
  filter: { paddingHorizontal: PAGE_MARGIN, paddingTop: 4, paddingBottom: 12 },
  item: { paddingBottom: 12 },
});
