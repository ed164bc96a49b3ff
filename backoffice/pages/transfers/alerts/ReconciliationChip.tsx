import { MINUTE_MS } from '../../../../domain/time/duration';
import { StatusChip } from '../../../components/StatusChip';
import { formatKstDateTime, formatKstTime } from '../../../formatTime';
import { useStaffQuery } from '../../../hooks/useStaffQuery';

/** Three scheduled runs. */
const MAX_RUN_AGE_MS = 15 * MINUTE_MS;

/** Shows whether the schedule runs: a stopped one raises no alert itself. */
export function ReconciliationChip() {
  const { data: status, dataUpdatedAt } = useStaffQuery(
    'getMonitoringStatus',
    {},
    { refetchInterval: MINUTE_MS },
  );
  if (!status) {
    return null;
  }
  if (!status.lastRun) {
    return <StatusChip tone="warning" label="Not reconciled yet" />;
  }
  const { startedAt } = status.lastRun;
  return dataUpdatedAt - startedAt > MAX_RUN_AGE_MS ? (
    <StatusChip
      tone="error"
      label={`No check since ${formatKstDateTime(startedAt)} KST`}
    />
  ) : (
    <StatusChip
      tone="neutral"
      label={`Reconciled at ${formatKstTime(startedAt)} KST`}
    />
  );
}
