import { IdCard } from 'lucide-react';
import { useNavigate } from 'react-router';
import type { KycSubmission } from '../../../domain/kyc/types';
import { DataTable, type Column } from '../../components/tables/DataTable';
import { Timestamp } from '../../components/TextValues';
import { ReviewOutcome } from './reviewStates';

const COLUMNS: Column<KycSubmission>[] = [
  { header: 'Legal name', renderCell: submission => submission.legalName },
  {
    header: 'Status',
    renderCell: submission => <ReviewOutcome request={submission} />,
  },
  {
    header: 'Submitted (KST)',
    renderCell: submission => <Timestamp time={submission.submittedAt} />,
  },
];

/** The submissions of one customer. */
export function SubmissionTable({
  submissions,
}: {
  submissions: KycSubmission[];
}) {
  const navigate = useNavigate();
  return (
    <DataTable
      label="Submissions"
      items={submissions}
      columns={COLUMNS}
      onOpen={submission => navigate(`/identity/${submission.id}`)}
      emptyState={{
        Icon: IdCard,
        title: 'No submissions',
        message: 'The customer has not sent an ID.',
      }}
    />
  );
}
