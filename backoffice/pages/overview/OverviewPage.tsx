import { useNavigate } from 'react-router';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Page } from '../../components/Page';
import { QueryContent } from '../../components/QueryContent';
import { DataTable } from '../../components/tables/DataTable';
import { useQueueCounts } from '../../hooks/useQueueCounts';
import { useStaffQuery } from '../../hooks/useStaffQuery';
import { AUDIT_COLUMNS, AUDIT_EMPTY_STATE } from '../audit/auditTable';
import { QueueTiles } from './QueueTiles';

const RECENT_ENTRY_COUNT = 5;

export function OverviewPage() {
  const navigate = useNavigate();
  const queueCounts = useQueueCounts();
  const auditLog = useStaffQuery('listAuditEntries', {});
  return (
    <Page
      title="Overview"
      description="What is waiting for the team. All times are Korea time."
    >
      <QueryContent query={queueCounts}>
        {counts => <QueueTiles counts={counts} />}
      </QueryContent>
      <Card
        title="Recent activity"
        actions={
          <Button size="small" onClick={() => navigate('/audit-log')}>
            View all
          </Button>
        }
      >
        <QueryContent query={auditLog}>
          {({ items }) => (
            <DataTable
              label="Recent activity"
              items={items.slice(0, RECENT_ENTRY_COUNT)}
              columns={Object.values(AUDIT_COLUMNS)}
              emptyState={AUDIT_EMPTY_STATE}
            />
          )}
        </QueryContent>
      </Card>
    </Page>
  );
}
