import { BellRing } from 'lucide-react';
import { describeAlert } from '../../../../domain/monitoring/describeAlert';
import type { Alert } from '../../../../domain/monitoring/types';
import { DialogButton } from '../../../components/dialogs/DialogButton';
import { ReasonDialog } from '../../../components/dialogs/ReasonDialog';
import { Page } from '../../../components/Page';
import type { Column } from '../../../components/tables/DataTable';
import { PagedTable } from '../../../components/tables/PagedTable';
import { Tabs } from '../../../components/Tabs';
import {
  CaptionedText,
  MutedText,
  Timestamp,
} from '../../../components/TextValues';
import { useStaffAction } from '../../../hooks/useStaffAction';
import { useStaffList } from '../../../hooks/useStaffList';
import { useUrlChoice } from '../../../hooks/useUrlChoice';
import { PausedAssetNotice } from '../PausedAssetNotice';
import { AlertSummary } from './AlertSummary';
import { ReconciliationChip } from './ReconciliationChip';

const STATE_CHOICES = [
  { value: 'open', label: 'Open' },
  { value: 'resolved', label: 'Resolved' },
] as const;

function ResolveAlertButton({ alert }: { alert: Alert }) {
  const action = useStaffAction('resolveAlert', 'Alert resolved');
  return (
    <DialogButton label="Resolve" size="small">
      {closeDialog => (
        <ReasonDialog
          title="Resolve this alert?"
          description={`${describeAlert(alert.condition).title}. It opens again if the cause remains.`}
          reasonHint="What you found and what you did. Kept in the audit log."
          submitLabel="Resolve"
          onSubmit={reason => action.mutateAsync({ alertId: alert.id, reason })}
          onClose={closeDialog}
        />
      )}
    </DialogButton>
  );
}

const ALERT_COLUMNS: Column<Alert>[] = [
  { header: 'Alert', renderCell: alert => <AlertSummary alert={alert} /> },
  {
    header: 'Raised (KST)',
    renderCell: ({ raisedAt }) => <Timestamp time={raisedAt} showsAge />,
  },
];

const LAST_COLUMN_BY_STATE: Record<Alert['state'], Column<Alert>> = {
  open: {
    header: 'Action',
    align: 'right',
    renderCell: alert => <ResolveAlertButton alert={alert} />,
  },
  resolved: {
    header: 'Resolution',
    renderCell: ({ resolution }) =>
      resolution ? (
        <CaptionedText
          text={resolution.reason}
          caption={resolution.staffEmail}
        />
      ) : (
        <MutedText>The level recovered</MutedText>
      ),
  },
};

export function AlertListPage() {
  const state = useUrlChoice('state', STATE_CHOICES);
  const list = useStaffList('listAlerts', { state: state.value });
  return (
    <Page
      title="Alerts"
      status={<ReconciliationChip />}
      description="Monitoring checks balances, cold storage, address pools and MFA lockouts every 5 minutes."
    >
      <PausedAssetNotice />
      <Tabs label="Status" {...state} />
      <PagedTable
        label="Alerts"
        list={list}
        columns={[...ALERT_COLUMNS, LAST_COLUMN_BY_STATE[state.value]]}
        emptyState={{
          Icon: BellRing,
          title: `No ${state.value} alerts`,
          message: 'Each new alert is also sent by e-mail.',
        }}
      />
    </Page>
  );
}
