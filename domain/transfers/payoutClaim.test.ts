import { canStaffRecordResult, canStaffRequeue } from './payoutClaim';

const CLAIMED_PAYOUT = {
  kind: 'withdrawal',
  state: 'claimed',
  claim: { claimant: { id: 'staff1', name: 'Staff 1' }, claimedAt: 0 },
} as const;

it('keeps the result to the claimant for the first hour', () => {
  expect(canStaffRecordResult(CLAIMED_PAYOUT, 'staff2', 3_599_999)).toBe(false);
});

it('lets other staff record the result after an hour', () => {
  expect(canStaffRecordResult(CLAIMED_PAYOUT, 'staff2', 3_600_000)).toBe(true);
});

it("never lets staff release another's claim", () => {
  expect(canStaffRequeue(CLAIMED_PAYOUT, 'staff2')).toBe(false);
});

it('never requeues a refunded withdrawal', () => {
  expect(
    canStaffRequeue({ ...CLAIMED_PAYOUT, state: 'failed' }, 'staff1'),
  ).toBe(false);
});
