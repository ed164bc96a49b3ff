import { FilePenLine, Plus } from 'lucide-react';
import type { DepositProposal } from '../../../../domain/transfers/custodyTypes';
import { DialogButton } from '../../../components/dialogs/DialogButton';
import { Page } from '../../../components/Page';
import type { Column } from '../../../components/tables/DataTable';
import { PagedTable } from '../../../components/tables/PagedTable';
import { CaptionedText } from '../../../components/TextValues';
import { formatKstDateTime } from '../../../formatTime';
import { useStaffList } from '../../../hooks/useStaffList';
import { CoinDepositDialog } from './CoinDepositDialog';
import { DEPOSIT_COLUMNS } from './depositColumns';
import {
  ProposalDecisionButtons,
  describeResolution,
} from './ProposalDecisionButtons';
import { useCoins } from './useCoins';
import { WonDepositDialog } from './WonDepositDialog';

const COLUMNS: Column<DepositProposal>[] = [
  ...DEPOSIT_COLUMNS,
  {
    header: 'Proposal',
    renderCell: ({ resolution, note }) => (
      <CaptionedText text={describeResolution(resolution)} caption={note} />
    ),
  },
  {
    header: 'Entered (KST)',
    renderCell: ({ proposerEmail, createdAt }) => (
      <CaptionedText
        text={formatKstDateTime(createdAt)}
        caption={proposerEmail}
      />
    ),
  },
  {
    header: 'Decision',
    align: 'right',
    renderCell: proposal => <ProposalDecisionButtons proposal={proposal} />,
  },
];

export function ManualDepositPage() {
  const list = useStaffList('listDepositProposals', {});
  const coins = useCoins();
  return (
    <Page
      title="Manual deposits"
      description="One person enters a deposit or a return, and another approves it."
      actions={
        <>
          <DialogButton label="Coin deposit" Icon={Plus} disabled={!coins}>
            {closeDialog =>
              coins && <CoinDepositDialog coins={coins} onClose={closeDialog} />
            }
          </DialogButton>
          <DialogButton label="Won deposit" Icon={Plus} variant="primary">
            {closeDialog => <WonDepositDialog onClose={closeDialog} />}
          </DialogButton>
        </>
      }
    >
      <PagedTable
        label="Entries awaiting approval"
        list={list}
        columns={COLUMNS}
        emptyState={{
          Icon: FilePenLine,
          title: 'Nothing awaits approval',
          message: 'Enter a deposit here if no feed has reported it.',
        }}
      />
    </Page>
  );
}
