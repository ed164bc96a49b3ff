import type { KycRejectReason, KycSubmission } from './types';

/** The wording for staff; the app has its own for customers. */
export const REJECT_REASON_LABELS: Record<KycRejectReason, string> = {
  id_unreadable: 'The ID is blurred, cropped or covered by glare',
  id_not_accepted: 'The ID has expired or is not an accepted type',
  selfie_mismatch: 'The selfie is unclear or does not match the ID',
  details_mismatch: 'The name or date of birth does not match the ID',
  bank_holder_mismatch: 'The bank account is in another name',
  bank_account_not_found: 'The bank has no such account',
  other: 'Another reason',
};

export function describeRejection({
  rejectReason,
  rejectNote,
}: Pick<KycSubmission, 'rejectReason' | 'rejectNote'>) {
  if (!rejectReason) {
    return undefined;
  }
  const label = REJECT_REASON_LABELS[rejectReason];
  return rejectNote ? `${label}: ${rejectNote}` : label;
}
