import type {
  EnquiryCategory,
  EnquiryState,
} from '../../../domain/support/types';
import type { StatusChipProps } from '../../components/StatusChip';

export const CATEGORY_LABELS: Record<EnquiryCategory, string> = {
  account: 'Account',
  deposit: 'Deposit',
  withdrawal: 'Withdrawal',
  trading: 'Trading',
  other: 'Other',
};

export const ENQUIRY_STATE_CHIPS: Record<EnquiryState, StatusChipProps> = {
  open: { tone: 'warning', label: 'Open' },
  answered: { tone: 'success', label: 'Answered' },
  closed: { tone: 'neutral', label: 'Closed' },
};
