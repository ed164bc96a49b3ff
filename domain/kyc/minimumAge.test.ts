import { hasMinimumAge } from './minimumAge';

it('is false until the 19th birthday starts in Korea', () => {
  const now = Date.parse('2027-03-14T23:59:59+09:00');

  expect(hasMinimumAge('2008-03-15', now)).toBe(false);
});

it('is true at midnight in Korea, while the UTC date is the day before', () => {
  const now = Date.parse('2027-03-14T15:00:00Z');

  expect(hasMinimumAge('2008-03-15', now)).toBe(true);
});

it.each([
  { today: '2027-02-28', expected: false },
  { today: '2027-03-01', expected: true },
])('is $expected on $today for a 29 February birth', ({ today, expected }) => {
  const now = Date.parse(`${today}T12:00:00+09:00`);

  expect(hasMinimumAge('2008-02-29', now)).toBe(expected);
});
