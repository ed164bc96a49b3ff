import { Flag } from 'lucide-react';
import {
  formatKrwAmount,
  formatSignedPercent,
} from '../../../domain/format/amounts';
import { Page } from '../../components/Page';
import type { Column } from '../../components/tables/DataTable';
import { PagedTable } from '../../components/tables/PagedTable';
import { Tabs } from '../../components/Tabs';
import { CaptionedText, CustomerLink } from '../../components/TextValues';
import { formatKstDate } from '../../formatTime';
import { useStaffList, type ListItemOf } from '../../hooks/useStaffList';
import { useUrlChoice } from '../../hooks/useUrlChoice';
import { EntryDecisionButtons } from './EntryDecisionButtons';

const STATE_CHOICES = [
  { value: 'pending', label: 'Waiting' },
  { value: 'cleared', label: 'Kept' },
  { value: 'disqualified', label: 'Disqualified' },
] as const;

const COLUMNS: Column<ListItemOf<'listFlaggedLeagueEntries'>>[] = [
  {
    header: 'Alias',
    renderCell: ({ displayAlias, joinedAt }) => (
      <CaptionedText
        text={<strong>{displayAlias ?? 'Erased'}</strong>}
        caption={`Joined ${formatKstDate(joinedAt)}`}
      />
    ),
  },
  {
    header: 'Customer',
    renderCell: ({ customer }) => <CustomerLink customer={customer} />,
  },
  {
    header: 'Start value',
    align: 'right',
    renderCell: entry => formatKrwAmount(entry.startValueKrw),
  },
  {
    header: 'Net deposits',
    align: 'right',
    renderCell: entry => formatKrwAmount(entry.netDepositsKrw),
  },
  {
    header: 'Return',
    align: 'right',
    renderCell: ({ returnPct, rank }) => (
      <CaptionedText
        text={formatSignedPercent(returnPct)}
        caption={rank && `Rank ${rank}`}
      />
    ),
  },
  {
    header: 'Decision',
    align: 'right',
    renderCell: entry => <EntryDecisionButtons entry={entry} />,
  },
];

export function FlaggedEntryPage() {
  const state = useUrlChoice('state', STATE_CHOICES);
  const list = useStaffList('listFlaggedLeagueEntries', {
    reviewState: state.value,
  });

  return (
    <Page
      title="Flagged entries"
      description="League entries whose net deposits have at some time exceeded their start value, which inflates a return."
    >
      <Tabs label="Status" {...state} />
      <PagedTable
        label="Flagged entries"
        list={list}
        columns={COLUMNS}
        emptyState={{
          Icon: Flag,
          title: 'No entries here',
          message: 'The hourly refresh adds topped-up entries under Waiting.',
        }}
      />
    </Page>
  );
}
