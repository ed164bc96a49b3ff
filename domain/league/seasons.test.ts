import {
  createSeason,
  findCurrentSeason,
  getNextRefreshTime,
  getSeasonDates,
  getSeasonState,
} from './seasons';

const parseKst = (time: string) => Date.parse(`${time}+09:00`);

const JANUARY_DATES = { firstDate: '2027-01-01', lastDate: '2027-01-31' };
const JANUARY = createSeason(1, JANUARY_DATES, 0);
const MARCH = createSeason(
  2,
  { firstDate: '2027-03-01', lastDate: '2027-03-31' },
  0,
);

it.each([
  ['2026-12-31T23:59:59.999', 'upcoming'],
  ['2027-01-01T00:00:00.000', 'active'],
  ['2027-01-31T23:59:59.999', 'active'],
  ['2027-02-01T00:00:00.000', 'ended'],
])('at %s KST the January season is %s', (time, expectedState) => {
  expect(getSeasonState(JANUARY, parseKst(time))).toBe(expectedState);
});

it('returns the dates that a season was created with', () => {
  expect(getSeasonDates(JANUARY)).toEqual(JANUARY_DATES);
});

it.each([
  ['the active season', '2027-01-15T00:00', 1],
  ['the next season between two', '2027-02-15T00:00', 2],
  ['the last season when all have ended', '2027-06-15T00:00', 2],
])('treats %s as current', (_, time, expectedNumber) => {
  const season = findCurrentSeason([MARCH, JANUARY], parseKst(time));

  expect(season?.number).toBe(expectedNumber);
});

it.each(['09:00', '09:59'])('after %s the next refresh is at 10:00', time => {
  expect(getNextRefreshTime(parseKst(`2027-01-08T${time}`))).toBe(
    parseKst('2027-01-08T10:00'),
  );
});
