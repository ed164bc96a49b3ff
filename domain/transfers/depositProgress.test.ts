import fc from 'fast-check';
import {
  advanceDepositProgress,
  type ChainObservation,
} from './depositProgress';
import type { Transfer } from './types';

function applyObservations(observations: ChainObservation[]) {
  return observations.reduce<Pick<Transfer, 'state' | 'confirmations'>>(
    (progress, observation) =>
      advanceDepositProgress(
        { ...progress, requiredConfirmations: 3 },
        observation,
      ),
    { state: 'processing', confirmations: 0 },
  );
}

const DROPPED = { confirmations: 0, isDropped: true };

const createObservation = (confirmations: number) => ({
  confirmations,
  isDropped: false,
});

it('stays processing one confirmation short', () => {
  expect(applyObservations([createObservation(2)])).toEqual({
    state: 'processing',
    confirmations: 2,
  });
});

it('completes at the required confirmations', () => {
  expect(applyObservations([createObservation(3)]).state).toBe('completed');
});

it('rejects a dropped transaction', () => {
  expect(applyObservations([createObservation(1), DROPPED]).state).toBe(
    'rejected',
  );
});

it('completes a dropped transaction that is mined later', () => {
  expect(applyObservations([DROPPED, createObservation(3)]).state).toBe(
    'completed',
  );
});

it('reaches one result for any order and repetition of observations', () => {
  const observationArbitrary = fc.oneof(
    fc.nat(4).map(createObservation),
    fc.constant(DROPPED),
  );
  const reorderingArbitrary = fc
    .array(observationArbitrary)
    .chain(observations => {
      const repeated = [...observations, ...observations];
      return fc.tuple(
        fc.constant(observations),
        fc.shuffledSubarray(repeated, { minLength: repeated.length }),
      );
    });

  fc.assert(
    fc.property(reorderingArbitrary, ([observations, reordered]) => {
      expect(applyObservations(reordered)).toEqual(
        applyObservations(observations),
      );
    }),
    { seed: 5 },
  );
});
