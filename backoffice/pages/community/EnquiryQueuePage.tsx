import { MessagesSquare } from 'lucide-react';
import { useNavigate } from 'react-router';
import { Page } from '../../components/Page';
import type { Column } from '../../components/tables/DataTable';
import { PagedTable } from '../../components/tables/PagedTable';
import { Tabs } from '../../components/Tabs';
import {
  CaptionedText,
  CustomerLink,
  Timestamp,
} from '../../components/TextValues';
import { useStaffList, type ListItemOf } from '../../hooks/useStaffList';
import { useUrlChoice } from '../../hooks/useUrlChoice';
import styles from './Enquiry.module.css';
import { CATEGORY_LABELS } from './enquiryLabels';

const STATE_CHOICES = [
  { value: 'open', label: 'Open' },
  { value: 'answered', label: 'Answered' },
  { value: 'closed', label: 'Closed' },
] as const;

const COLUMNS: Column<ListItemOf<'listEnquiries'>>[] = [
  {
    header: 'Enquiry',
    renderCell: ({ subject, body }) => (
      <CaptionedText
        text={<strong className={styles.excerpt}>{subject}</strong>}
        caption={<span className={styles.excerpt}>{body}</span>}
      />
    ),
  },
  {
    header: 'Category',
    renderCell: ({ category }) => CATEGORY_LABELS[category],
  },
  {
    header: 'Customer',
    renderCell: ({ customer }) => <CustomerLink customer={customer} />,
  },
  {
    header: 'Received (KST)',
    renderCell: ({ createdAt }) => <Timestamp time={createdAt} showsAge />,
  },
];

export function EnquiryQueuePage() {
  const navigate = useNavigate();
  const state = useUrlChoice('state', STATE_CHOICES);
  const list = useStaffList('listEnquiries', { state: state.value });

  return (
    <Page
      title="Enquiries"
      description="Questions from the app. A reply reaches the customer there and by e-mail."
    >
      <Tabs label="Status" {...state} />
      <PagedTable
        label="Enquiries"
        list={list}
        columns={COLUMNS}
        onOpen={({ id }) => navigate(`/enquiries/${id}`)}
        emptyState={{
          Icon: MessagesSquare,
          title: `No ${state.value} enquiries`,
          message: 'New enquiries appear under Open, oldest first.',
        }}
      />
    </Page>
  );
}
