import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Holding } from '../../../../domain/portfolio/valuation';
import { Row } from '../../../components/Layout';
import { AssetPickerSheet } from '../components/AssetPickerSheet';
import { RoundAction } from '../components/RoundAction';

export function WalletActions({ holdings }: { holdings: readonly Holding[] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [nextScreen, setNextScreen] = useState<
    'DepositInstructions' | 'WithdrawalForm'
  >();
  return (
    <Row align="flex-start">
      <RoundAction
        icon="arrow-down"
        label={t('wallet.actions.deposit')}
        onPress={() => setNextScreen('DepositInstructions')}
      />
      <RoundAction
        icon="arrow-up"
        label={t('wallet.actions.withdraw')}
        onPress={() => setNextScreen('WithdrawalForm')}
      />
      <RoundAction
        icon="chart-donut"
        label={t('wallet.actions.profitLoss')}
        onPress={() => navigation.navigate('ProfitLoss')}
      />
      <RoundAction
        icon="history"
        label={t('wallet.actions.history')}
        onPress={() => navigation.navigate('TransferList')}
      />
      <AssetPickerSheet
        isOpen={nextScreen !== undefined}
        title={t(
          nextScreen === 'WithdrawalForm'
            ? 'wallet.chooseWithdrawalAsset'
            : 'wallet.chooseDepositAsset',
        )}
        holdings={holdings}
        onChange={symbol =>
          nextScreen && navigation.navigate(nextScreen, { symbol })
        }
        onClose={() => setNextScreen(undefined)}
      />
    </Row>
  );
}
