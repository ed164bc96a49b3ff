import { Landmark } from 'lucide-react';
import { Page } from '../../components/Page';
import type { Column } from '../../components/tables/DataTable';
import { PagedTable } from '../../components/tables/PagedTable';
import { Tabs } from '../../components/Tabs';
import {
  BankAccountText,
  CustomerLink,
  Timestamp,
} from '../../components/TextValues';
import { useStaffList, type ListItemOf } from '../../hooks/useStaffList';
import { useUrlChoice } from '../../hooks/useUrlChoice';
import { BankAccountDecisionButtons } from './BankAccountDecisionButtons';
import { REVIEW_STATE_CHOICES, ReviewOutcome } from './reviewStates';

type ChangeColumn = Column<ListItemOf<'listBankAccountChanges'>>;

const REQUEST_COLUMNS: ChangeColumn[] = [
  {
    header: 'Customer',
    renderCell: ({ customer }) => <CustomerLink customer={customer} />,
  },
  {
    header: 'From',
    renderCell: ({ previousAccount }) =>
      previousAccount && <BankAccountText account={previousAccount} />,
  },
  {
    header: 'To',
    renderCell: ({ newAccount }) => <BankAccountText account={newAccount} />,
  },
  {
    header: 'Requested (KST)',
    renderCell: ({ submittedAt }) => <Timestamp time={submittedAt} showsAge />,
  },
];

const DECISION_COLUMN: ChangeColumn = {
  header: 'Decision',
  align: 'right',
  renderCell: change => <BankAccountDecisionButtons change={change} />,
};

const OUTCOME_COLUMN: ChangeColumn = {
  header: 'Status',
  renderCell: change => <ReviewOutcome request={change} />,
};

export function BankAccountQueuePage() {
  const state = useUrlChoice('state', REVIEW_STATE_CHOICES);
  const list = useStaffList('listBankAccountChanges', { state: state.value });
  const isPending = state.value === 'pending';
  return (
    <Page
      title="Bank changes"
      description="Requests to replace a verified bank account. Each was confirmed with a 2-step code."
    >
      <Tabs label="Status" {...state} />
      <PagedTable
        label="Bank changes"
        list={list}
        columns={[
          ...REQUEST_COLUMNS,
          isPending ? DECISION_COLUMN : OUTCOME_COLUMN,
        ]}
        emptyState={{
          Icon: Landmark,
          title: isPending ? 'Nobody is waiting' : `No ${state.value} changes`,
          message: 'Requests from the app appear under Waiting, oldest first.',
        }}
      />
    </Page>
  );
}
