import { useTranslation } from 'react-i18next';
import type {
  Transfer,
  TransferState,
} from '../../../../domain/transfers/types';
import { StatusChip } from '../../../components/StatusChip';
import type { Tone } from '../../../components/tones';
import { getConfirmationProgress } from './transferText';

const STATE_TONES: Record<TransferState, Tone> = {
  requested: 'warning',
  under_review: 'warning',
  processing: 'warning',
  completed: 'success',
  rejected: 'error',
  cancelled: 'neutral',
};

export function TransferStateChip({ transfer }: { transfer: Transfer }) {
  const { t } = useTranslation();
  const progress = getConfirmationProgress(transfer);
  return (
    <StatusChip
      tone={STATE_TONES[transfer.state]}
      label={
        progress
          ? t('transfers.confirmations', progress)
          : t(`transfers.states.${transfer.state}`)
      }
    />
  );
}
