import { SearchX, UsersRound, X } from 'lucide-react';
import { useNavigate, useSearchParams } from 'react-router';
import type { User } from '../../../domain/auth/types';
import { Button } from '../../components/Button';
import { Page } from '../../components/Page';
import type { Column } from '../../components/tables/DataTable';
import { PagedTable } from '../../components/tables/PagedTable';
import { Tabs } from '../../components/Tabs';
import { CustomerLink, Timestamp } from '../../components/TextValues';
import { useStaffList } from '../../hooks/useStaffList';
import { useUrlChoice } from '../../hooks/useUrlChoice';
import { CustomerChips } from './CustomerChips';

const GROUP_CHOICES = [
  { value: 'all', label: 'All' },
  { value: 'frozen', label: 'Frozen' },
  { value: 'staff', label: 'Staff' },
] as const;

const COLUMNS: Column<User>[] = [
  { header: 'Customer', renderCell: user => <CustomerLink customer={user} /> },
  { header: 'Status', renderCell: user => <CustomerChips user={user} /> },
  {
    header: '2-step',
    renderCell: user => (user.mfaEnabled ? 'On' : 'Not set up'),
  },
  {
    header: 'Signed up (KST)',
    renderCell: user => <Timestamp time={user.createdAt} />,
  },
];

const NO_MATCH_STATE = {
  Icon: SearchX,
  title: 'No customer matches',
  message:
    'Search by the start of the sign-up e-mail address, the start of the verified name with its capitals, or the whole user ID.',
};

const EMPTY_GROUP_STATE = {
  Icon: UsersRound,
  title: 'No accounts in this group',
  message: 'Choose All, or use the search box to find one customer.',
};

export function CustomerListPage() {
  const navigate = useNavigate();
  const [searchParams] = useSearchParams();
  const search = searchParams.get('search')?.trim();
  const group = useUrlChoice('group', GROUP_CHOICES);
  const list = useStaffList('listCustomers', { group: group.value, search });

  return (
    <Page
      title="Customers"
      description={
        search
          ? `Matches for “${search}”`
          : 'Open an account to unfreeze it, reset its 2-step verification or recover its sign-in.'
      }
      actions={
        search && (
          <Button Icon={X} onClick={() => navigate('/customers')}>
            Clear search
          </Button>
        )
      }
    >
      {!search && <Tabs label="Group" {...group} />}
      <PagedTable
        label="Customers"
        list={list}
        columns={COLUMNS}
        onOpen={user => navigate(user.id)}
        emptyState={search ? NO_MATCH_STATE : EMPTY_GROUP_STATE}
      />
    </Page>
  );
}
