import { Plus, Trophy } from 'lucide-react';
import { formatAmount } from '../../../domain/format/amounts';
import {
  getSeasonState,
  type SeasonDates,
} from '../../../domain/league/seasons';
import type { LeagueSeason, SeasonState } from '../../../domain/league/types';
import { addCalendarDays, toKstDate } from '../../../domain/time/kst';
import { DialogButton } from '../../components/dialogs/DialogButton';
import { Page } from '../../components/Page';
import { StatusChip, type StatusChipProps } from '../../components/StatusChip';
import type { Column } from '../../components/tables/DataTable';
import { PagedTable } from '../../components/tables/PagedTable';
import { formatKstDate } from '../../formatTime';
import { useStaffList, type ListItemOf } from '../../hooks/useStaffList';
import { SeasonActions } from './SeasonActions';
import { SeasonDialog } from './SeasonDialog';

const SUGGESTED_DAY_COUNT = 90;

const STATE_CHIPS: Record<SeasonState, StatusChipProps> = {
  upcoming: { tone: 'info', label: 'Upcoming' },
  active: { tone: 'success', label: 'Active' },
  ended: { tone: 'neutral', label: 'Ended' },
};

const COLUMNS: Column<ListItemOf<'listLeagueSeasons'>>[] = [
  {
    header: 'Season',
    renderCell: ({ number }) => <strong>Season {number}</strong>,
  },
  {
    header: 'Status',
    renderCell: season => (
      <StatusChip {...STATE_CHIPS[getSeasonState(season, Date.now())]} />
    ),
  },
  {
    header: 'First day',
    renderCell: ({ startsAt }) => formatKstDate(startsAt),
  },
  { header: 'Last day', renderCell: ({ endsAt }) => formatKstDate(endsAt - 1) },
  {
    header: 'Ranked entries',
    align: 'right',
    renderCell: ({ rankedCount = 0 }) => formatAmount(String(rankedCount)),
  },
  {
    header: 'Actions',
    align: 'right',
    renderCell: season => <SeasonActions season={season} />,
  },
];

function suggestDates(lastSeason: LeagueSeason | undefined): SeasonDates {
  const firstDate = toKstDate(Math.max(lastSeason?.endsAt ?? 0, Date.now()));
  return {
    firstDate,
    lastDate: addCalendarDays(firstDate, SUGGESTED_DAY_COUNT - 1),
  };
}

export function SeasonListPage() {
  const list = useStaffList('listLeagueSeasons', {});
  const lastSeason = list.data?.[0];
  const addButton = (
    <DialogButton
      label="Add season"
      variant="primary"
      Icon={Plus}
      disabled={!list.data}
    >
      {closeDialog => (
        <SeasonDialog
          number={(lastSeason?.number ?? 0) + 1}
          dates={suggestDates(lastSeason)}
          onClose={closeDialog}
        />
      )}
    </DialogButton>
  );

  return (
    <Page
      title="Seasons"
      description="Each season starts, is ranked every hour and ends by itself."
      actions={addButton}
    >
      <PagedTable
        label="Seasons"
        list={list}
        columns={COLUMNS}
        emptyState={{
          Icon: Trophy,
          title: 'No seasons',
          message: 'Add the first season to open the league.',
        }}
      />
    </Page>
  );
}
