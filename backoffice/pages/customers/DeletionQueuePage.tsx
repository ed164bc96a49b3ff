import { UserRoundX } from 'lucide-react';
import { RETENTION_YEARS } from '../../../domain/account/retention';
import type { DeletionObstacles } from '../../../domain/account/types';
import { formatAssetAmount } from '../../../domain/format/amounts';
import { ConfirmDialog } from '../../components/dialogs/ConfirmDialog';
import { DialogButton } from '../../components/dialogs/DialogButton';
import { Notice } from '../../components/Notice';
import { Page } from '../../components/Page';
import { StatusChip } from '../../components/StatusChip';
import type { Column } from '../../components/tables/DataTable';
import { PagedTable } from '../../components/tables/PagedTable';
import {
  CaptionedText,
  CustomerLink,
  MutedText,
  Timestamp,
} from '../../components/TextValues';
import { useIsOwnAccount } from '../../hooks/useSignedInStaff';
import { useStaffAction } from '../../hooks/useStaffAction';
import { useStaffList, type ListItemOf } from '../../hooks/useStaffList';

type DeletionRequest = ListItemOf<'listDeletionRequests'>;

/** Returns an empty string if nothing prevents the closure. */
function describeObstacles({
  balances,
  openOrderCount,
  pendingTransferCount,
}: DeletionObstacles): string {
  return [
    ...balances.map(({ amount, symbol }) => formatAssetAmount(amount, symbol)),
    ...(openOrderCount > 0 ? [`open orders: ${openOrderCount}`] : []),
    ...(pendingTransferCount > 0
      ? [`pending transfers: ${pendingTransferCount}`]
      : []),
  ].join(', ');
}

function DeletionStatus({ request }: { request: DeletionRequest }) {
  const obstacles = describeObstacles(request.obstacles);
  if (obstacles) {
    return (
      <CaptionedText
        text={<StatusChip tone="error" label="Blocked" />}
        caption={`Still has ${obstacles}`}
      />
    );
  }
  return request.closureStartedAt === undefined ? (
    <StatusChip tone="success" label="Ready to close" />
  ) : (
    <StatusChip tone="warning" label="Closure unfinished" />
  );
}

function CloseAccountButton({ request }: { request: DeletionRequest }) {
  const isOwnAccount = useIsOwnAccount(request.id);
  const closure = useStaffAction('closeCustomerAccount', 'Account closed');
  if (isOwnAccount) {
    return <MutedText>Your own account</MutedText>;
  }
  return (
    <DialogButton
      label="Close account"
      size="small"
      disabled={describeObstacles(request.obstacles) !== ''}
    >
      {closeDialog => (
        <ConfirmDialog
          title={`Close ${request.email}?`}
          description={`Erases the sign-in, settings, devices and league alias. Trade records stay in a restricted archive for ${RETENTION_YEARS.trade} years, and identity records for ${RETENTION_YEARS.identity}.`}
          submitLabel="Close account"
          isDestructive
          onSubmit={() => closure.mutateAsync({ userId: request.id })}
          onClose={closeDialog}
        >
          <Notice tone="warning">This cannot be undone.</Notice>
        </ConfirmDialog>
      )}
    </DialogButton>
  );
}

const COLUMNS: Column<DeletionRequest>[] = [
  {
    header: 'Customer',
    renderCell: request => <CustomerLink customer={request} />,
  },
  {
    header: 'Requested (KST)',
    renderCell: ({ deletionRequestedAt }) =>
      deletionRequestedAt && <Timestamp time={deletionRequestedAt} showsAge />,
  },
  {
    header: 'Status',
    renderCell: request => <DeletionStatus request={request} />,
  },
  {
    header: 'Action',
    align: 'right',
    renderCell: request => <CloseAccountButton request={request} />,
  },
];

export function DeletionQueuePage() {
  const list = useStaffList('listDeletionRequests', {});
  return (
    <Page
      title="Deletion requests"
      description="Customers who asked for their data to be deleted. A deposit that arrives after the request blocks it until the customer withdraws the funds."
    >
      <PagedTable
        label="Deletion requests"
        list={list}
        columns={COLUMNS}
        emptyState={{
          Icon: UserRoundX,
          title: 'No deletion requests',
          message: 'Requests from the app appear here, oldest first.',
        }}
      />
    </Page>
  );
}
