import { useTranslation } from 'react-i18next';
import { isTransferCancellable } from '../../../../domain/transfers/transferState';
import { CoinIcon } from '../../../components/CoinIcon';
import { StackHeader } from '../../../components/Header';
import { Column } from '../../../components/Layout';
import { LoadableContent } from '../../../components/LoadableContent';
import { LoadErrorNotice } from '../../../components/LoadErrorNotice';
import { ScrollScreen } from '../../../components/Screen';
import { CardsSkeleton } from '../../../components/Skeleton';
import { useLiveDocument } from '../../../hooks/useLiveData';
import type { ScreenProps } from '../../../navigation/routes';
import { HeadlineAmount } from '../components/HeadlineAmount';
import { HideBalancesButton } from '../components/HideBalancesButton';
import { SignedInScreen } from '../components/SignedInScreen';
import { CancelWithdrawalButton } from './CancelWithdrawalButton';
import { SaveAddressButton } from './SaveAddressButton';
import { TransferFacts } from './TransferFacts';
import { TransferStateChip } from './TransferStateChip';
import { formatTransferAmount } from './transferText';
import { TransferTimeline } from './TransferTimeline';

function TransferDetail({ transferId }: { transferId: string }) {
  const { t } = useTranslation();
  const liveTransfer = useLiveDocument('transfers', transferId);
  // The rules refuse a missing transfer, so null never arrives as data.
  const transfer = liveTransfer.data ?? undefined;
  const title = t(
    transfer
      ? `transfers.directions.${transfer.direction}`
      : 'transfers.detail.title',
  );
  return (
    <ScrollScreen
      gap={12}
      header={<StackHeader title={title} actions={<HideBalancesButton />} />}
      footer={
        transfer &&
        isTransferCancellable(transfer) && (
          <CancelWithdrawalButton transferId={transferId} />
        )
      }
      onRefresh={liveTransfer.reload}
    >
      <LoadableContent
        loadable={{ ...liveTransfer, data: transfer }}
        skeleton={<CardsSkeleton />}
      >
        {data => (
          <>
            <LoadErrorNotice loadables={[liveTransfer]} />
            <Column align="center" gap={8} style={{ paddingBottom: 8 }}>
              <CoinIcon symbol={data.symbol} size={48} />
              <HeadlineAmount
                amount={formatTransferAmount(data)}
                symbol={data.symbol}
              />
              <TransferStateChip transfer={data} />
            </Column>
            <TransferTimeline transfer={data} />
            <TransferFacts transfer={data} />
            {data.direction === 'withdrawal' && data.state === 'completed' && (
              <SaveAddressButton withdrawal={data} />
            )}
          </>
        )}
      </LoadableContent>
    </ScrollScreen>
  );
}

export function TransferDetailScreen({ route }: ScreenProps<'TransferDetail'>) {
  const { t } = useTranslation();
  return (
    <SignedInScreen title={t('transfers.detail.title')}>
      {() => <TransferDetail {...route.params} />}
    </SignedInScreen>
  );
}
