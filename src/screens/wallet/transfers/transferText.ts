import type { TFunction } from 'i18next';
import { formatSignedAmount } from '../../../../domain/format/amounts';
import { negateAmount } from '../../../../domain/money/decimal';
import type {
  DestinationOwner,
  ReviewReason,
  Transfer,
} from '../../../../domain/transfers/types';
import { REVIEW_THRESHOLD_KRW } from '../../../../domain/transfers/withdrawalReview';

export function formatTransferAmount({ direction, amount }: Transfer): string {
  return formatSignedAmount(
    direction === 'deposit' ? amount : negateAmount(amount),
  );
}

/** Returns "n of m" while a coin deposit waits for confirmations. */
export function getConfirmationProgress({
  state,
  confirmations = 0,
  requiredConfirmations,
}: Transfer) {
  return state === 'processing' && requiredConfirmations
    ? { confirmed: confirmations, required: requiredConfirmations }
    : undefined;
}

export function describeReviewReasons(
  t: TFunction,
  reasons: readonly ReviewReason[],
): string {
  return reasons
    .map(reason =>
      t(`transfers.reviewReasons.${reason}`, { limit: REVIEW_THRESHOLD_KRW }),
    )
    .join(' ');
}

export function describeOwner(t: TFunction, owner: DestinationOwner): string {
  return owner.type === 'provider'
    ? `${owner.providerName} · ${owner.recipientName}`
    : t('transfers.destination.ownWallet');
}
