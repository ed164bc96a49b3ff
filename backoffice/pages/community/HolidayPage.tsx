import { format, parseISO } from 'date-fns';
import { CalendarOff, Plus } from 'lucide-react';
import {
  getKstDayStart,
  toKstDate,
  type CalendarDate,
} from '../../../domain/time/kst';
import { ConfirmDialog } from '../../components/dialogs/ConfirmDialog';
import { DialogButton } from '../../components/dialogs/DialogButton';
import { Page } from '../../components/Page';
import { QueryContent } from '../../components/QueryContent';
import { DataTable, type Column } from '../../components/tables/DataTable';
import { Tabs } from '../../components/Tabs';
import { formatKstDate } from '../../formatTime';
import { useStaffAction } from '../../hooks/useStaffAction';
import { useStaffQuery } from '../../hooks/useStaffQuery';
import { useUrlChoice } from '../../hooks/useUrlChoice';
import { AddHolidayDialog } from './AddHolidayDialog';

const PERIOD_CHOICES = [
  { value: 'upcoming', label: 'Upcoming' },
  { value: 'past', label: 'Past' },
] as const;

const formatDay = (date: CalendarDate) => formatKstDate(getKstDayStart(date));

function RemoveHolidayButton({ date }: { date: CalendarDate }) {
  const removal = useStaffAction('setHoliday', 'Holiday removed');
  return (
    <DialogButton label="Remove" size="small">
      {closeDialog => (
        <ConfirmDialog
          isDestructive
          title={`Remove ${formatDay(date)}?`}
          description="If it is a weekday, the app shows support as open."
          submitLabel="Remove"
          onSubmit={() => removal.mutateAsync({ date, isHoliday: false })}
          onClose={closeDialog}
        />
      )}
    </DialogButton>
  );
}

const COLUMNS: Column<{ id: CalendarDate }>[] = [
  { header: 'Date', renderCell: ({ id }) => <strong>{formatDay(id)}</strong> },
  { header: 'Weekday', renderCell: ({ id }) => format(parseISO(id), 'EEEE') },
  {
    header: 'Action',
    align: 'right',
    renderCell: ({ id }) => <RemoveHolidayButton date={id} />,
  },
];

export function HolidayPage() {
  const period = useUrlChoice('period', PERIOD_CHOICES);
  const details = useStaffQuery('getSupportDetails', {});
  const today = toKstDate(Date.now());
  const isInPeriod = (date: CalendarDate) =>
    period.value === 'past' ? date < today : date >= today;

  return (
    <Page
      title="Holidays"
      description="Support and the offline centre are closed on these days, and on every weekend."
      actions={
        <DialogButton label="Add holiday" variant="primary" Icon={Plus}>
          {closeDialog => <AddHolidayDialog onClose={closeDialog} />}
        </DialogButton>
      }
    >
      <Tabs label="Period" {...period} />
      <QueryContent query={details}>
        {({ holidays }) => (
          <DataTable
            label="Holidays"
            items={(holidays?.dates ?? [])
              .filter(isInPeriod)
              .map(id => ({ id }))}
            columns={COLUMNS}
            emptyState={{
              Icon: CalendarOff,
              title: `No ${period.value} holidays`,
              message: 'Add each year’s public holidays and substitute days.',
            }}
          />
        )}
      </QueryContent>
    </Page>
  );
}
