import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { KRW } from '../../../../domain/reference/types';
import { EmptyState } from '../../../components/EmptyState';

/** The next step for a user who holds nothing. */
export function FundingPrompt() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="wallet-plus-outline"
      title={t('wallet.emptyTitle')}
      message={t('wallet.emptyMessage')}
      action={{
        label: t('wallet.depositWon'),
        onPress: () =>
          navigation.navigate('DepositInstructions', { symbol: KRW }),
      }}
    />
  );
}
