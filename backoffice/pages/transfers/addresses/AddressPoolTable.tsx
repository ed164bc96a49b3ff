import { QrCode } from 'lucide-react';
import { formatAmount } from '../../../../domain/format/amounts';
import { NETWORK_NAMES } from '../../../../domain/reference/networkNames';
import {
  MAX_IMPORTED_ADDRESSES,
  isAddressPoolLow,
  type AddressPoolLevel,
} from '../../../../domain/transfers/addressPool';
import { DialogButton } from '../../../components/dialogs/DialogButton';
import { ReasonDialog } from '../../../components/dialogs/ReasonDialog';
import { Inline } from '../../../components/Layout';
import { StatusChip } from '../../../components/StatusChip';
import { DataTable, type Column } from '../../../components/tables/DataTable';
import { useStaffAction } from '../../../hooks/useStaffAction';
import { AssetLabel } from '../AssetLabel';
import { AddressImportDialog } from './AddressImportDialog';

/** `id` is the symbol of one of the pool's assets, which the callables take. */
type PoolRow = AddressPoolLevel & { id: string };

function PoolLevelChip({ pool }: { pool: PoolRow }) {
  if (pool.availableCount === 0) {
    return <StatusChip tone="error" label="Empty" />;
  }
  return isAddressPoolLow(pool) ? (
    <StatusChip tone="warning" label="Low" />
  ) : (
    <StatusChip tone="success" label="Ready" />
  );
}

function PoolActions({ pool }: { pool: PoolRow }) {
  const discard = useStaffAction('discardPoolAddresses', 'Addresses discarded');
  return (
    <Inline>
      {pool.availableCount > 0 && (
        <DialogButton label="Discard" size="small" variant="plain">
          {closeDialog => (
            <ReasonDialog
              title={`Discard the available ${NETWORK_NAMES[pool.network]} addresses?`}
              description={`Use this after importing a wrong file. It removes ${Math.min(pool.availableCount, MAX_IMPORTED_ADDRESSES)} from the pool. Customers keep the addresses they already have.`}
              submitLabel="Discard"
              isDestructive
              onSubmit={reason =>
                discard.mutateAsync({ symbol: pool.id, reason })
              }
              onClose={closeDialog}
            />
          )}
        </DialogButton>
      )}
      <DialogButton label="Import" size="small">
        {closeDialog => (
          <AddressImportDialog
            symbol={pool.id}
            network={pool.network}
            onClose={closeDialog}
          />
        )}
      </DialogButton>
    </Inline>
  );
}

const COLUMNS: Column<PoolRow>[] = [
  {
    header: 'Network',
    renderCell: ({ id, network, symbols, isShared }) => (
      <AssetLabel
        symbol={id}
        text={NETWORK_NAMES[network]}
        caption={
          symbols.join(', ') + (isShared ? ' · shared, with a memo' : '')
        }
      />
    ),
  },
  {
    header: 'Available',
    align: 'right',
    renderCell: ({ availableCount }) => formatAmount(String(availableCount)),
  },
  { header: 'Status', renderCell: pool => <PoolLevelChip pool={pool} /> },
  {
    header: 'Addresses',
    align: 'right',
    renderCell: pool => <PoolActions pool={pool} />,
  },
];

export function AddressPoolTable({ pools }: { pools: AddressPoolLevel[] }) {
  return (
    <DataTable
      label="Address pools"
      items={pools.map(pool => ({ ...pool, id: pool.symbols[0] ?? '' }))}
      columns={COLUMNS}
      emptyState={{
        Icon: QrCode,
        title: 'No coins are listed',
        message: 'Install the reference data first.',
      }}
    />
  );
}
