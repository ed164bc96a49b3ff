import { IdCard } from 'lucide-react';
import { useNavigate } from 'react-router';
import { getSubmittedBankAccount } from '../../../domain/kyc/submittedBankAccount';
import { Page } from '../../components/Page';
import type { Column } from '../../components/tables/DataTable';
import { PagedTable } from '../../components/tables/PagedTable';
import { Tabs } from '../../components/Tabs';
import {
  BankAccountText,
  CaptionedText,
  Timestamp,
} from '../../components/TextValues';
import { useStaffList, type ListItemOf } from '../../hooks/useStaffList';
import { useUrlChoice } from '../../hooks/useUrlChoice';
import { REVIEW_STATE_CHOICES, ReviewOutcome } from './reviewStates';

const COLUMNS: Column<ListItemOf<'listKycSubmissions'>>[] = [
  {
    header: 'Applicant',
    renderCell: ({ legalName, customer }) => (
      <CaptionedText
        text={<strong>{legalName}</strong>}
        caption={customer?.email}
      />
    ),
  },
  {
    header: 'Bank account',
    renderCell: submission => (
      <BankAccountText account={getSubmittedBankAccount(submission)} />
    ),
  },
  {
    header: 'Submitted (KST)',
    renderCell: ({ submittedAt }) => <Timestamp time={submittedAt} showsAge />,
  },
  {
    header: 'Status',
    renderCell: submission => <ReviewOutcome request={submission} />,
  },
];

export function IdentityQueuePage() {
  const navigate = useNavigate();
  const state = useUrlChoice('state', REVIEW_STATE_CHOICES);
  const list = useStaffList('listKycSubmissions', { state: state.value });
  return (
    <Page
      title="Identity checks"
      description="A customer can deposit, trade and withdraw once you approve their identity."
    >
      <Tabs label="Status" {...state} />
      <PagedTable
        label="Identity checks"
        list={list}
        columns={COLUMNS}
        onOpen={submission => navigate(submission.id)}
        emptyState={{
          Icon: IdCard,
          title:
            state.value === 'pending'
              ? 'Nobody is waiting'
              : `No ${state.value} submissions`,
          message:
            'Submissions from the app appear under Waiting, oldest first.',
        }}
      />
    </Page>
  );
}
