import { Link } from 'react-router';
import { Notice } from '../../components/Notice';
import { useStaffQuery } from '../../hooks/useStaffQuery';

export function PausedAssetNotice() {
  const { data: status } = useStaffQuery('getMonitoringStatus', {});
  if (!status?.pausedSymbols.length) {
    return null;
  }
  return (
    <Notice tone="warning">
      Withdrawals and payouts of {status.pausedSymbols.join(', ')} are paused.{' '}
      <Link to="/listings?view=assets">
        <u>Open the asset settings</u>
      </Link>
    </Notice>
  );
}
