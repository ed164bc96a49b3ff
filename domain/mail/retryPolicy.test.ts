import { calculateMailRetryDelayMs } from './retryPolicy';

it('doubles the delay from one minute up to one hour', () => {
  const delayMinutes = [1, 2, 3, 6, 7, 119].map(
    attemptCount => calculateMailRetryDelayMs(attemptCount) / 60_000,
  );

  expect(delayMinutes).toEqual([1, 2, 4, 32, 60, 60]);
});
