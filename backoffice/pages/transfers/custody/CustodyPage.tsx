import { Vault } from 'lucide-react';
import {
  formatAmount,
  formatSignedAmount,
} from '../../../../domain/format/amounts';
import { KRW } from '../../../../domain/reference/types';
import type { AssetCustody } from '../../../../domain/transfers/custodyReport';
import { DialogButton } from '../../../components/dialogs/DialogButton';
import { Page } from '../../../components/Page';
import { QueryContent } from '../../../components/QueryContent';
import { StatusChip } from '../../../components/StatusChip';
import { DataTable, type Column } from '../../../components/tables/DataTable';
import { MutedText } from '../../../components/TextValues';
import { formatKstDateTime } from '../../../formatTime';
import { useStaffQuery } from '../../../hooks/useStaffQuery';
import { AssetLabel } from '../AssetLabel';
import { sortWonFirst } from '../sortWonFirst';
import { CustodySummary } from './CustodySummary';
import { HoldingDialog } from './HoldingDialog';

const COLUMNS: Column<AssetCustody & { id: string }>[] = [
  {
    header: 'Asset, as of (KST)',
    renderCell: ({ symbol, measuredAt }) => (
      <AssetLabel
        symbol={symbol}
        caption={measuredAt ? formatKstDateTime(measuredAt) : 'Not recorded'}
      />
    ),
  },
  {
    header: 'Hot wallet or bank',
    align: 'right',
    renderCell: ({ hot }) => formatAmount(hot),
  },
  {
    header: 'Cold wallet',
    align: 'right',
    renderCell: ({ symbol, cold }) =>
      symbol === KRW ? <MutedText>–</MutedText> : formatAmount(cold),
  },
  {
    header: 'Owed to customers',
    align: 'right',
    renderCell: ({ liabilities }) => formatAmount(liabilities),
  },
  {
    header: 'Surplus',
    align: 'right',
    renderCell: ({ surplus }) =>
      surplus.startsWith('-') ? (
        <StatusChip tone="error" label={formatSignedAmount(surplus)} />
      ) : (
        formatSignedAmount(surplus)
      ),
  },
  {
    header: 'Holdings',
    align: 'right',
    renderCell: asset => (
      <DialogButton label="Record" size="small">
        {closeDialog => <HoldingDialog asset={asset} onClose={closeDialog} />}
      </DialogButton>
    ),
  },
];

export function CustodyPage() {
  const query = useStaffQuery('getCustodyReport', {});
  return (
    <Page
      title="Custody"
      description="What the wallets last reported, beside what the ledger owes customers now."
    >
      <QueryContent query={query}>
        {report => (
          <>
            <CustodySummary report={report} />
            <DataTable
              label="Holdings"
              items={sortWonFirst(report.assets).map(asset => ({
                ...asset,
                id: asset.symbol,
              }))}
              columns={COLUMNS}
              emptyState={{
                Icon: Vault,
                title: 'No assets',
                message: 'Install the reference data first.',
              }}
            />
          </>
        )}
      </QueryContent>
    </Page>
  );
}
