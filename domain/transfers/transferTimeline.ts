import type { EpochMs } from '../time/duration';
import { PENDING_TRANSFER_STATES, isTransferPending } from './transferState';
import type { Transfer, TransferState } from './types';

export interface TimelineStep {
  state: TransferState;
  progress: 'done' | 'current' | 'upcoming';
  /** Absent for an upcoming step. */
  enteredAt?: EpochMs;
}

/** The states that a transfer has been in, then those still to come. */
export function getTransferTimeline(
  transfer: Pick<Transfer, 'state' | 'stateTimes'>,
): TimelineStep[] {
  const { state: currentState, stateTimes } = transfer;
  const createStep = (
    state: TransferState,
    progress: TimelineStep['progress'],
  ) => ({ state, progress, enteredAt: stateTimes[state] });

  const pastSteps = PENDING_TRANSFER_STATES.filter(
    state => state !== currentState && stateTimes[state] !== undefined,
  ).map(state => createStep(state, 'done'));
  if (!isTransferPending(transfer)) {
    return [...pastSteps, createStep(currentState, 'done')];
  }
  const upcomingSteps = (['processing', 'completed'] as const)
    .filter(state => state !== currentState)
    .map(state => createStep(state, 'upcoming'));
  return [...pastSteps, createStep(currentState, 'current'), ...upcomingSteps];
}
