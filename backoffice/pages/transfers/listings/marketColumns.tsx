import { formatAmount } from '../../../../domain/format/amounts';
import type { Market } from '../../../../domain/reference/types';
import { DialogButton } from '../../../components/dialogs/DialogButton';
import { ReasonDialog } from '../../../components/dialogs/ReasonDialog';
import { Inline } from '../../../components/Layout';
import { StatusChip } from '../../../components/StatusChip';
import type { Column } from '../../../components/tables/DataTable';
import { useStaffAction } from '../../../hooks/useStaffAction';
import { AssetLabel } from '../AssetLabel';
import { MarketSettingsDialog } from './MarketSettingsDialog';

function MarketStatusButton({ market }: { market: Market }) {
  const action = useStaffAction('setMarketStatus', 'Market status changed');
  const isOpen = market.status === 'open';
  const verb = isOpen ? 'Halt' : 'Reopen';
  const status = isOpen ? 'halted' : 'open';
  return (
    <DialogButton
      label={verb}
      size="small"
      variant={isOpen ? 'secondary' : 'primary'}
    >
      {closeDialog => (
        <ReasonDialog
          title={`${verb} ${market.base}/${market.quote}?`}
          description={
            isOpen
              ? 'New orders are rejected. Open orders stay and can be cancelled.'
              : 'Customers can place orders again.'
          }
          submitLabel={verb}
          isDestructive={isOpen}
          onSubmit={reason =>
            action.mutateAsync({ marketId: market.id, status, reason })
          }
          onClose={closeDialog}
        />
      )}
    </DialogButton>
  );
}

export const MARKET_COLUMNS: Column<Market>[] = [
  {
    header: 'Market',
    renderCell: ({ base, quote }) => (
      <AssetLabel symbol={base} text={`${base}/${quote}`} />
    ),
  },
  {
    header: 'Trading',
    renderCell: ({ status }) =>
      status === 'open' ? (
        <StatusChip tone="success" label="Open" />
      ) : (
        <StatusChip tone="error" label="Halted" />
      ),
  },
  {
    header: 'Tick size (KRW)',
    align: 'right',
    renderCell: ({ tickSize }) => formatAmount(tickSize),
  },
  {
    header: 'Minimum order (KRW)',
    align: 'right',
    renderCell: ({ minOrderKrw }) => formatAmount(minOrderKrw),
  },
  {
    header: 'Actions',
    align: 'right',
    renderCell: market => (
      <Inline>
        <MarketStatusButton key={market.status} market={market} />
        <DialogButton label="Edit" size="small">
          {closeDialog => (
            <MarketSettingsDialog market={market} onClose={closeDialog} />
          )}
        </DialogButton>
      </Inline>
    ),
  },
];
