import { Send, Undo2 } from 'lucide-react';
import type { PayoutState } from '../../../../domain/transfers/custodyTypes';
import {
  StatusChip,
  type StatusChipProps,
} from '../../../components/StatusChip';
import type { Column } from '../../../components/tables/DataTable';
import { PagedTable } from '../../../components/tables/PagedTable';
import {
  CustomerLink,
  MutedText,
  Timestamp,
} from '../../../components/TextValues';
import { useStaffList, type ListItemOf } from '../../../hooks/useStaffList';
import { AssetAmountLabel } from '../AssetLabel';
import { DestinationText } from '../Destination';
import { PayoutActions } from './PayoutActions';

const STATE_CHIPS: Record<PayoutState, StatusChipProps> = {
  queued: { tone: 'neutral', label: 'Queued' },
  claimed: { tone: 'info', label: 'Claimed' },
  sent: { tone: 'success', label: 'Sent' },
  failed: { tone: 'error', label: 'Failed' },
};

const EMPTY_STATES = {
  open: {
    Icon: Send,
    title: 'Nothing to send',
    message: 'Withdrawals and deposit returns wait here, oldest first.',
  },
  finished: {
    Icon: Send,
    title: 'No finished payouts',
    message: 'Sent and failed payouts appear here.',
  },
  returns: {
    Icon: Undo2,
    title: 'No returned deposits',
    message:
      'Won from an unverified account, and each deposit that staff return, appears here.',
  },
};

const COLUMNS: Column<ListItemOf<'listPayouts'>>[] = [
  {
    header: 'Amount',
    renderCell: ({ symbol, amount, kind }) => (
      <AssetAmountLabel
        symbol={symbol}
        amount={amount}
        caption={kind === 'withdrawal' ? 'Withdrawal' : 'Deposit return'}
      />
    ),
  },
  {
    header: 'Customer',
    renderCell: ({ userId, customer }) =>
      userId ? (
        <CustomerLink customer={customer} />
      ) : (
        <MutedText>Unknown sender</MutedText>
      ),
  },
  {
    header: 'To',
    renderCell: payout => <DestinationText destination={payout} />,
  },
  {
    header: 'Queued (KST)',
    renderCell: ({ createdAt }) => <Timestamp time={createdAt} showsAge />,
  },
  {
    header: 'Status',
    renderCell: ({ state }) => <StatusChip {...STATE_CHIPS[state]} />,
  },
  {
    header: 'Payment',
    align: 'right',
    renderCell: payout => <PayoutActions payout={payout} />,
  },
];

export function PayoutTable({ view }: { view: keyof typeof EMPTY_STATES }) {
  const list = useStaffList('listPayouts', { view });
  return (
    <PagedTable
      label="Payouts"
      list={list}
      columns={COLUMNS}
      emptyState={EMPTY_STATES[view]}
    />
  );
}
