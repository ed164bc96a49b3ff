import { formatKrwAmount } from '../../../../domain/format/amounts';
import type { ReviewReason } from '../../../../domain/transfers/types';
import { REVIEW_THRESHOLD_KRW } from '../../../../domain/transfers/withdrawalReview';

const THRESHOLD_TEXT = formatKrwAmount(REVIEW_THRESHOLD_KRW);

export const REVIEW_REASON_TEXTS: Record<
  ReviewReason,
  { label: string; explanation: string }
> = {
  large_amount: {
    label: 'Large amount',
    explanation: `It is worth more than ${THRESHOLD_TEXT}.`,
  },
  daily_total: {
    label: '24-hour total',
    explanation: `With it, more than ${THRESHOLD_TEXT} leaves in 24 hours.`,
  },
  new_address: {
    label: 'New address',
    explanation: 'No withdrawal of theirs to this address has completed.',
  },
  recent_first_deposit: {
    label: 'Recent first deposit',
    explanation:
      'Their first won arrived under 72 hours earlier, a common pattern in voice phishing.',
  },
  no_price: {
    label: 'No price',
    explanation: 'The market has never traded, so the value is unknown.',
  },
};
