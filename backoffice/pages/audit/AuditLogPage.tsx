import { AUDIT_CATEGORIES } from '../../../domain/staff/types';
import { Page } from '../../components/Page';
import { PagedTable } from '../../components/tables/PagedTable';
import { Tabs } from '../../components/Tabs';
import { useStaffList } from '../../hooks/useStaffList';
import { useUrlChoice } from '../../hooks/useUrlChoice';
import {
  AUDIT_CATEGORY_LABELS,
  AUDIT_COLUMNS,
  AUDIT_EMPTY_STATE,
} from './auditTable';

const CATEGORY_CHOICES = [
  { value: 'all', label: 'All' },
  ...AUDIT_CATEGORIES.map(value => ({
    value,
    label: AUDIT_CATEGORY_LABELS[value],
  })),
] as const;

export function AuditLogPage() {
  const category = useUrlChoice('area', CATEGORY_CHOICES);
  const list = useStaffList('listAuditEntries', {
    category: category.value === 'all' ? undefined : category.value,
  });
  return (
    <Page
      title="Audit log"
      description="Every staff action, newest first. Entries cannot be edited or removed."
    >
      <Tabs label="Area" {...category} />
      <PagedTable
        label="Audit log"
        list={list}
        columns={Object.values(AUDIT_COLUMNS)}
        emptyState={AUDIT_EMPTY_STATE}
      />
    </Page>
  );
}
