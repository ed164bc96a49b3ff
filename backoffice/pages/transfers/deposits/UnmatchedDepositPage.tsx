import { SearchX } from 'lucide-react';
import { Link } from 'react-router';
import type { UnmatchedDeposit } from '../../../../domain/transfers/custodyTypes';
import { DialogButton } from '../../../components/dialogs/DialogButton';
import { Inline } from '../../../components/Layout';
import { Page } from '../../../components/Page';
import { StatusChip } from '../../../components/StatusChip';
import type { Column } from '../../../components/tables/DataTable';
import { PagedTable } from '../../../components/tables/PagedTable';
import { Tabs } from '../../../components/Tabs';
import { Timestamp } from '../../../components/TextValues';
import { useStaffList } from '../../../hooks/useStaffList';
import { useUrlChoice } from '../../../hooks/useUrlChoice';
import { PayoutTable } from '../payouts/PayoutTable';
import { AssignDepositDialog } from './AssignDepositDialog';
import { DEPOSIT_COLUMNS } from './depositColumns';
import { ReturnDepositDialog } from './ReturnDepositDialog';

const VIEW_CHOICES = [
  { value: 'unmatched', label: 'Unmatched' },
  { value: 'returns', label: 'Returned' },
] as const;

function ResolutionButtons({ unmatched }: { unmatched: UnmatchedDeposit }) {
  const { data: proposals } = useStaffList('listDepositProposals', {});
  if (proposals?.some(proposal => proposal.depositId === unmatched.id)) {
    return (
      <Link to="/manual-deposits">
        <StatusChip tone="info" label="Awaiting approval" />
      </Link>
    );
  }
  return (
    <Inline>
      <DialogButton label="Return" size="small">
        {closeDialog => (
          <ReturnDepositDialog unmatched={unmatched} onClose={closeDialog} />
        )}
      </DialogButton>
      <DialogButton label="Assign" size="small" variant="primary">
        {closeDialog => (
          <AssignDepositDialog
            deposit={unmatched.deposit}
            onClose={closeDialog}
          />
        )}
      </DialogButton>
    </Inline>
  );
}

const COLUMNS: Column<UnmatchedDeposit>[] = [
  ...DEPOSIT_COLUMNS,
  {
    header: 'Received (KST)',
    renderCell: ({ createdAt }) => <Timestamp time={createdAt} showsAge />,
  },
  {
    header: 'Resolution',
    align: 'right',
    renderCell: unmatched => <ResolutionButtons unmatched={unmatched} />,
  },
];

function UnmatchedDepositTable() {
  const list = useStaffList('listUnmatchedDeposits', {});
  return (
    <PagedTable
      label="Unmatched deposits"
      list={list}
      columns={COLUMNS}
      emptyState={{
        Icon: SearchX,
        title: 'Every deposit is matched',
        message:
          'Won from an unknown sender, and coins without a valid memo, appear here.',
      }}
    />
  );
}

export function UnmatchedDepositPage() {
  const view = useUrlChoice('view', VIEW_CHOICES);
  return (
    <Page
      title="Unmatched deposits"
      description="Money that matches no customer. Assign or return it, and a colleague approves."
    >
      <Tabs label="Status" {...view} />
      {view.value === 'unmatched' ? (
        <UnmatchedDepositTable />
      ) : (
        <PayoutTable view="returns" />
      )}
    </Page>
  );
}
