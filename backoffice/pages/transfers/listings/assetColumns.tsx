import { formatAmount } from '../../../../domain/format/amounts';
import type { ListedAsset } from '../../../../domain/transfers/custodyTypes';
import { DialogButton } from '../../../components/dialogs/DialogButton';
import { ReasonDialog } from '../../../components/dialogs/ReasonDialog';
import { Inline } from '../../../components/Layout';
import { StatusChip } from '../../../components/StatusChip';
import type { Column } from '../../../components/tables/DataTable';
import { MutedText } from '../../../components/TextValues';
import { useStaffAction } from '../../../hooks/useStaffAction';
import { AssetLabel } from '../AssetLabel';
import { AssetSettingsDialog } from './AssetSettingsDialog';

const PAUSE_LABELS = {
  reconciliation: 'Paused by monitoring',
  staff: 'Paused by staff',
};

function WithdrawalPauseButton({
  asset: { symbol, pause },
}: {
  asset: ListedAsset;
}) {
  const action = useStaffAction(
    'setWithdrawalPause',
    'Withdrawal status changed',
  );
  const verb = pause ? 'Resume' : 'Pause';
  return (
    <DialogButton
      label={verb}
      size="small"
      variant={pause ? 'primary' : 'secondary'}
    >
      {closeDialog => (
        <ReasonDialog
          title={`${verb} ${symbol} withdrawals?`}
          description={
            pause
              ? 'If a balance still does not reconcile, monitoring pauses them again within 5 minutes.'
              : 'New requests are refused, and queued payouts cannot be claimed.'
          }
          submitLabel={verb}
          isDestructive={!pause}
          onSubmit={reason =>
            action.mutateAsync({ symbol, isPaused: !pause, reason })
          }
          onClose={closeDialog}
        />
      )}
    </DialogButton>
  );
}

export const ASSET_COLUMNS: Column<ListedAsset>[] = [
  {
    header: 'Asset',
    renderCell: ({ symbol, name }) => (
      <AssetLabel symbol={symbol} caption={name} />
    ),
  },
  {
    header: 'Withdrawals',
    renderCell: ({ pause }) =>
      pause ? (
        <StatusChip tone="error" label={PAUSE_LABELS[pause.cause]} />
      ) : (
        <StatusChip tone="success" label="Open" />
      ),
  },
  {
    header: 'Minimum',
    align: 'right',
    renderCell: ({ minWithdraw }) => formatAmount(minWithdraw),
  },
  {
    header: 'Fee',
    align: 'right',
    renderCell: ({ withdrawFee }) => formatAmount(withdrawFee),
  },
  {
    header: 'Deposit confirmations',
    align: 'right',
    renderCell: ({ requiredConfirmations }) =>
      requiredConfirmations || <MutedText>–</MutedText>,
  },
  {
    header: 'Actions',
    align: 'right',
    renderCell: asset => (
      <Inline>
        <WithdrawalPauseButton key={asset.pause?.cause} asset={asset} />
        <DialogButton label="Edit" size="small">
          {closeDialog => (
            <AssetSettingsDialog asset={asset} onClose={closeDialog} />
          )}
        </DialogButton>
      </Inline>
    ),
  },
];
