import { HOUR_MS, type EpochMs } from '../time/duration';
import type { Payout, PayoutClaimant } from './custodyTypes';

const EXCLUSIVE_CLAIM_MS = HOUR_MS;

type ClaimablePayout = Pick<Payout, 'kind' | 'state' | 'claim'>;

/** No user id contains a colon, so a `claimId` never equals a staff id. */
export function getCustodianClaimant(claimId: string): PayoutClaimant {
  return { id: `custodian:${claimId}`, name: 'Custodian' };
}

export function isClaimedBy(
  { state, claim }: ClaimablePayout,
  claimantId: string,
): boolean {
  return state === 'claimed' && claim?.claimant.id === claimantId;
}

/**
 * A claim never expires, because its holder may have paid. After an hour,
 * other staff may record the result that the bank or the chain shows.
 */
export function canStaffRecordResult(
  { state, claim }: ClaimablePayout,
  staffId: string,
  now: EpochMs,
): boolean {
  return (
    state === 'claimed' &&
    claim !== undefined &&
    (claim.claimant.id === staffId ||
      now >= claim.claimedAt + EXCLUSIVE_CLAIM_MS)
  );
}

/** A failed withdrawal is refunded, so only a failed return can be retried. */
export function canStaffRequeue(
  payout: ClaimablePayout,
  staffId: string,
): boolean {
  return (
    isClaimedBy(payout, staffId) ||
    (payout.kind === 'deposit_return' && payout.state === 'failed')
  );
}
