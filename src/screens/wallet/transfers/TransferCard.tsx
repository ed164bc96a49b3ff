import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { Transfer } from '../../../../domain/transfers/types';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { CoinIcon } from '../../../components/CoinIcon';
import { Column, Row } from '../../../components/Layout';
import { ProgressBar } from '../../../components/ProgressBar';
import { Touchable } from '../../../components/Touchable';
import { useTimeFormat } from '../../../hooks/useTimeFormat';
import { SplitRow } from '../components/SplitRow';
import { useAmountMask } from '../hooks/useAmountMask';
import { TransferStateChip } from './TransferStateChip';
import { formatTransferAmount, getConfirmationProgress } from './transferText';

export function TransferCard({ transfer }: { transfer: Transfer }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { maskAmount } = useAmountMask();
  const { formatEventTime } = useTimeFormat();
  const progress = getConfirmationProgress(transfer);
  return (
    <Touchable
      onPress={() =>
        navigation.navigate('TransferDetail', { transferId: transfer.id })
      }
    >
      <Card>
        <Row gap={12}>
          <CoinIcon symbol={transfer.symbol} />
          <Column fill gap={4}>
            <SplitRow>
              <AppText size={16} weight={600}>
                {t(`transfers.directions.${transfer.direction}`)}
              </AppText>
              <AppText
                size={16}
                weight={600}
              >{`${maskAmount(formatTransferAmount(transfer))} ${transfer.symbol}`}</AppText>
            </SplitRow>
            <SplitRow>
              <AppText size={13} color="textMuted">
                {formatEventTime(transfer.createdAt)}
              </AppText>
              <TransferStateChip transfer={transfer} />
            </SplitRow>
          </Column>
        </Row>
        {progress && (
          <ProgressBar
            label={t('transfers.confirmations', progress)}
            progress={progress.confirmed / progress.required}
          />
        )}
      </Card>
    </Touchable>
  );
}
