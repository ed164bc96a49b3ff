import { describeRejection } from '../../../domain/kyc/describeRejection';
import type {
  BankAccountChange,
  KycSubmission,
} from '../../../domain/kyc/types';
import { StatusChip, type StatusChipProps } from '../../components/StatusChip';
import { CaptionedText } from '../../components/TextValues';

type ReviewedRequest = KycSubmission | BankAccountChange;

export const REVIEW_STATE_CHOICES = [
  { value: 'pending', label: 'Waiting' },
  { value: 'approved', label: 'Approved' },
  { value: 'rejected', label: 'Rejected' },
] as const;

export const REVIEW_STATE_CHIPS: Record<
  ReviewedRequest['state'],
  StatusChipProps
> = {
  pending: { tone: 'warning', label: 'Waiting' },
  approved: { tone: 'success', label: 'Approved' },
  rejected: { tone: 'error', label: 'Rejected' },
  cancelled: { tone: 'neutral', label: 'Cancelled' },
};

export function ReviewOutcome({ request }: { request: ReviewedRequest }) {
  return (
    <CaptionedText
      text={<StatusChip {...REVIEW_STATE_CHIPS[request.state]} />}
      caption={describeRejection(request)}
    />
  );
}
