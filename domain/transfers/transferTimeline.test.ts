import { getTransferTimeline } from './transferTimeline';

it('shows the steps after a review as upcoming', () => {
  const steps = getTransferTimeline({
    state: 'under_review',
    stateTimes: { requested: 1, under_review: 1 },
  });

  expect(steps).toEqual([
    { state: 'requested', progress: 'done', enteredAt: 1 },
    { state: 'under_review', progress: 'current', enteredAt: 1 },
    { state: 'processing', progress: 'upcoming' },
    { state: 'completed', progress: 'upcoming' },
  ]);
});

it('has no review step for a withdrawal that needed none', () => {
  const steps = getTransferTimeline({
    state: 'completed',
    stateTimes: { requested: 1, processing: 2, completed: 3 },
  });

  expect(steps.map(step => step.state)).toEqual([
    'requested',
    'processing',
    'completed',
  ]);
});

it('ends at a cancellation', () => {
  const steps = getTransferTimeline({
    state: 'cancelled',
    stateTimes: { requested: 1, cancelled: 2 },
  });

  expect(steps).toEqual([
    { state: 'requested', progress: 'done', enteredAt: 1 },
    { state: 'cancelled', progress: 'done', enteredAt: 2 },
  ]);
});
