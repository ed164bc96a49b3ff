import type { KycState, User } from '../../../domain/auth/types';
import { Inline } from '../../components/Layout';
import { StatusChip, type StatusChipProps } from '../../components/StatusChip';

const KYC_STATE_CHIPS: Record<KycState, StatusChipProps> = {
  none: { tone: 'neutral', label: 'Not verified' },
  pending: { tone: 'warning', label: 'Identity waiting' },
  approved: { tone: 'success', label: 'Verified' },
  rejected: { tone: 'error', label: 'Identity rejected' },
};

export function CustomerChips({ user }: { user: User }) {
  return (
    <Inline>
      <StatusChip {...KYC_STATE_CHIPS[user.kycState]} />
      {user.role === 'staff' && <StatusChip tone="info" label="Staff" />}
      {user.frozenAt && <StatusChip tone="error" label="Frozen" />}
      {user.deletionRequestedAt && (
        <StatusChip tone="warning" label="Deletion requested" />
      )}
    </Inline>
  );
}
