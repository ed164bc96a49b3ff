import { useTranslation } from 'react-i18next';
import type { ReviewState } from '../../../domain/kyc/types';
import { StatusChip } from '../../components/StatusChip';
import type { Tone } from '../../components/tones';

export const REVIEW_STATE_TONES: Record<ReviewState, Tone> = {
  pending: 'warning',
  approved: 'success',
  rejected: 'error',
};

export function ReviewStateChip({ state }: { state: ReviewState }) {
  const { t } = useTranslation();
  return (
    <StatusChip
      tone={REVIEW_STATE_TONES[state]}
      label={t(`kyc.status.${state}.chip`)}
    />
  );
}
