import type { DecimalString } from '../money/decimal';
import { calculateValueKrw } from '../portfolio/valuation';
import type { EpochMs } from '../time/duration';
import type { Transfer, TransferState } from './types';

export const PENDING_TRANSFER_STATES: readonly TransferState[] = [
  'requested',
  'under_review',
  'processing',
];

export function isTransferPending({ state }: Pick<Transfer, 'state'>): boolean {
  return PENDING_TRANSFER_STATES.includes(state);
}

/** Deposits never enter these two states. */
export function isTransferCancellable({
  state,
}: Pick<Transfer, 'state'>): boolean {
  return state === 'requested' || state === 'under_review';
}

export function enterTransferState(
  transfer: Transfer,
  state: TransferState,
  now: EpochMs,
): Transfer {
  return {
    ...transfer,
    state,
    stateTimes: { ...transfer.stateTimes, [state]: now },
  };
}

export function completeTransfer(
  transfer: Transfer,
  lastPrice: DecimalString | undefined,
  now: EpochMs,
): Transfer {
  return {
    ...enterTransferState(transfer, 'completed', now),
    completedAt: now,
    valueKrw: lastPrice && calculateValueKrw(transfer.amount, lastPrice),
    rejectReason: undefined,
  };
}
