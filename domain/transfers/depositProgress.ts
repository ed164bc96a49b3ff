import type { Transfer, TransferState } from './types';

/** What one chain event says about a transaction. */
export interface ChainObservation {
  confirmations: number;
  isDropped: boolean;
}

interface DepositProgress {
  state: Extract<TransferState, 'processing' | 'rejected' | 'completed'>;
  confirmations: number;
}

/**
 * Progress only moves along processing, rejected, completed: a dropped
 * transaction can still be mined. So any order of events ends in one state.
 */
export function advanceDepositProgress(
  {
    state,
    confirmations: storedCount = 0,
    requiredConfirmations = 0,
  }: Pick<Transfer, 'state' | 'confirmations' | 'requiredConfirmations'>,
  observation: ChainObservation,
): DepositProgress {
  const confirmations = Math.max(storedCount, observation.confirmations);
  if (confirmations >= requiredConfirmations) {
    return { state: 'completed', confirmations: requiredConfirmations };
  }
  const isDropped = state === 'rejected' || observation.isDropped;
  return { state: isDropped ? 'rejected' : 'processing', confirmations };
}
