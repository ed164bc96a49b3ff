import { addCalendarDays, getKstDayStart, toKstDate } from './kst';

it.each([
  ['2027-01-08T14:59:59Z', '2027-01-08'],
  ['2027-01-08T15:00:00Z', '2027-01-09'],
])('maps %s to the KST date %s', (time, expectedDate) => {
  expect(toKstDate(Date.parse(time))).toBe(expectedDate);
});

it('starts a KST day at 15:00 UTC of the previous day', () => {
  expect(getKstDayStart('2027-01-09')).toBe(Date.parse('2027-01-08T15:00:00Z'));
});

it('adds days across a leap day', () => {
  expect(addCalendarDays('2028-02-28', 2)).toBe('2028-03-01');
});
