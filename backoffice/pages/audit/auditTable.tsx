import { ScrollText } from 'lucide-react';
import type { AuditCategory } from '../../../domain/staff/types';
import { StatusChip } from '../../components/StatusChip';
import type { Column } from '../../components/tables/DataTable';
import {
  CaptionedText,
  CustomerLink,
  MutedText,
  Timestamp,
} from '../../components/TextValues';
import type { ListItemOf } from '../../hooks/useStaffList';

export const AUDIT_CATEGORY_LABELS: Record<AuditCategory, string> = {
  identity: 'Identity',
  accounts: 'Accounts',
  transfers: 'Transfers',
  markets: 'Markets',
  monitoring: 'Monitoring',
  league: 'League',
  support: 'Support',
};

type AuditRow = ListItemOf<'listAuditEntries'>;

function AffectedCustomer({ userId, customer }: AuditRow) {
  if (!userId) {
    return <MutedText>—</MutedText>;
  }
  return customer ? (
    <CustomerLink customer={customer} />
  ) : (
    <CaptionedText text="Closed account" caption={userId} />
  );
}

export const AUDIT_COLUMNS = {
  action: {
    header: 'Action',
    renderCell: entry => (
      <CaptionedText text={entry.summary} caption={entry.reason} />
    ),
  },
  category: {
    header: 'Area',
    renderCell: entry => (
      <StatusChip
        tone="neutral"
        label={AUDIT_CATEGORY_LABELS[entry.category]}
      />
    ),
  },
  customer: {
    header: 'Customer',
    renderCell: entry => <AffectedCustomer {...entry} />,
  },
  staff: {
    header: 'By',
    renderCell: entry => entry.staffEmail ?? 'Administrator script',
  },
  time: {
    header: 'Time (KST)',
    renderCell: entry => <Timestamp time={entry.createdAt} />,
  },
} satisfies Record<string, Column<AuditRow>>;

export const AUDIT_EMPTY_STATE = {
  Icon: ScrollText,
  title: 'No staff actions yet',
  message: 'Each action appears here with who took it, when and why.',
};
