import { ShieldCheck } from 'lucide-react';
import { formatKrwAmount } from '../../../../domain/format/amounts';
import { KRW } from '../../../../domain/reference/types';
import { Page } from '../../../components/Page';
import { StatusChip } from '../../../components/StatusChip';
import type { Column } from '../../../components/tables/DataTable';
import { PagedTable } from '../../../components/tables/PagedTable';
import { CustomerLink, Timestamp } from '../../../components/TextValues';
import { useStaffList, type ListItemOf } from '../../../hooks/useStaffList';
import { AssetAmountLabel } from '../AssetLabel';
import { DestinationText } from '../Destination';
import { REVIEW_REASON_TEXTS } from './reviewReasons';
import { WithdrawalDecisionButtons } from './WithdrawalDecisionButtons';
import styles from './WithdrawalReviewPage.module.css';

const COLUMNS: Column<ListItemOf<'listWithdrawalReviews'>>[] = [
  {
    header: 'Amount',
    renderCell: ({ symbol, amount, requestValueKrw }) => (
      <AssetAmountLabel
        symbol={symbol}
        amount={amount}
        caption={
          requestValueKrw && symbol !== KRW
            ? formatKrwAmount(requestValueKrw)
            : undefined
        }
      />
    ),
  },
  {
    header: 'Customer',
    renderCell: ({ customer }) => <CustomerLink customer={customer} />,
  },
  {
    header: 'To',
    renderCell: transfer => <DestinationText destination={transfer} />,
  },
  {
    header: 'Reasons',
    renderCell: ({ reviewReasons = [] }) => (
      <div className={styles.reasons}>
        {reviewReasons.map(reason => (
          <StatusChip
            key={reason}
            tone="warning"
            label={REVIEW_REASON_TEXTS[reason].label}
          />
        ))}
      </div>
    ),
  },
  {
    header: 'Requested (KST)',
    renderCell: ({ createdAt }) => <Timestamp time={createdAt} showsAge />,
  },
  {
    header: 'Decision',
    align: 'right',
    renderCell: transfer => <WithdrawalDecisionButtons transfer={transfer} />,
  },
];

export function WithdrawalReviewPage() {
  const list = useStaffList('listWithdrawalReviews', {});
  return (
    <Page
      title="Withdrawal reviews"
      description="Flagged withdrawals, oldest first. The funds are locked, and the customer can still cancel."
    >
      <PagedTable
        label="Withdrawal reviews"
        list={list}
        columns={COLUMNS}
        emptyState={{
          Icon: ShieldCheck,
          title: 'Nothing to review',
          message: 'Large withdrawals and those to new addresses appear here.',
        }}
      />
    </Page>
  );
}
