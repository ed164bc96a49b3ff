import { LogIn, Wallet } from 'lucide-react';
import type { SignInEvent, SignInResult } from '../../../domain/auth/types';
import { formatAmount } from '../../../domain/format/amounts';
import type { Balance } from '../../../domain/ledger/types';
import type { CustomerProfile } from '../../../domain/staff/types';
import { Card } from '../../components/Card';
import { StatusChip, type StatusChipProps } from '../../components/StatusChip';
import { DataTable, type Column } from '../../components/tables/DataTable';
import { PagedTable } from '../../components/tables/PagedTable';
import { Timestamp } from '../../components/TextValues';
import { useStaffList } from '../../hooks/useStaffList';
import { AUDIT_COLUMNS, AUDIT_EMPTY_STATE } from '../audit/auditTable';
import { SubmissionTable } from '../identity/SubmissionTable';
import { AssetLabel } from '../transfers/AssetLabel';
import { sortWonFirst } from '../transfers/sortWonFirst';

const BALANCE_COLUMNS: Column<Balance>[] = [
  {
    header: 'Asset',
    renderCell: ({ symbol }) => <AssetLabel symbol={symbol} />,
  },
  {
    header: 'Available',
    align: 'right',
    renderCell: ({ available }) => formatAmount(available),
  },
  {
    header: 'Locked',
    align: 'right',
    renderCell: ({ locked }) => formatAmount(locked),
  },
];

const SIGN_IN_RESULT_CHIPS: Record<SignInResult, StatusChipProps> = {
  signed_in: { tone: 'success', label: 'Signed in' },
  wrong_code: { tone: 'error', label: 'Wrong code' },
  locked: { tone: 'error', label: 'Locked out' },
  recovery_code_used: { tone: 'warning', label: 'Recovery code used' },
};

const SIGN_IN_COLUMNS: Column<SignInEvent>[] = [
  { header: 'Device', renderCell: event => event.deviceName },
  {
    header: 'Result',
    renderCell: event => <StatusChip {...SIGN_IN_RESULT_CHIPS[event.result]} />,
  },
  {
    header: 'Time (KST)',
    renderCell: event => <Timestamp time={event.createdAt} />,
  },
];

export function CustomerRecords({
  user,
  balances,
  submissions,
  signInEvents,
}: CustomerProfile) {
  const auditLog = useStaffList('listAuditEntries', { userId: user.id });
  return (
    <>
      <Card title="Balances">
        <DataTable
          label="Balances"
          items={sortWonFirst(balances)}
          columns={BALANCE_COLUMNS}
          emptyState={{
            Icon: Wallet,
            title: 'No funds',
            message: 'The account holds no won and no coins.',
          }}
        />
      </Card>
      <Card title="Identity submissions">
        <SubmissionTable submissions={submissions} />
      </Card>
      <Card title="Latest sign-ins">
        <DataTable
          label="Latest sign-ins"
          items={signInEvents}
          columns={SIGN_IN_COLUMNS}
          emptyState={{
            Icon: LogIn,
            title: 'No sign-ins',
            message: 'Attempts that pass the password appear here.',
          }}
        />
      </Card>
      <Card title="Staff actions">
        <PagedTable
          label="Staff actions"
          list={auditLog}
          columns={[
            AUDIT_COLUMNS.action,
            AUDIT_COLUMNS.staff,
            AUDIT_COLUMNS.time,
          ]}
          emptyState={AUDIT_EMPTY_STATE}
        />
      </Card>
    </>
  );
}
