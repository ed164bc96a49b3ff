import { findCooldownEnd } from './feePlanSwitch';

it('has no cooldown for a user who never switched', () => {
  expect(findCooldownEnd({}, 0)).toBeUndefined();
});

it('is in cooldown 1 ms before 24 hours have passed', () => {
  expect(findCooldownEnd({ feePlanChangedAt: 0 }, 86_399_999)).toBe(86_400_000);
});

it('ends the cooldown at exactly 24 hours', () => {
  expect(findCooldownEnd({ feePlanChangedAt: 0 }, 86_400_000)).toBeUndefined();
});
