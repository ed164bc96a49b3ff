import { findSeasonRefusal } from './findSeasonRefusal';
import { createSeason } from './seasons';

const NOW = Date.parse('2027-02-10T12:00:00+09:00');

function createSeasonIn2027(number: number, firstDay: string, lastDay: string) {
  const dates = { firstDate: `2027-${firstDay}`, lastDate: `2027-${lastDay}` };
  return createSeason(number, dates, NOW);
}

const ENDED = createSeasonIn2027(1, '01-01', '01-31');
const ACTIVE = createSeasonIn2027(2, '02-01', '02-28');
const UPCOMING = createSeasonIn2027(3, '04-01', '04-30');

function findRefusal(number: number, firstDay: string, lastDay: string) {
  const seasons = [ENDED, ACTIVE, UPCOMING];
  const storedSeasons = {
    previous: seasons[number - 2],
    current: seasons[number - 1],
    next: seasons[number],
  };
  const season = createSeasonIn2027(number, firstDay, lastDay);
  return findSeasonRefusal(season, storedSeasons, NOW);
}

it('accepts a first season that starts today', () => {
  const season = createSeasonIn2027(1, '02-10', '02-28');

  expect(findSeasonRefusal(season, {}, NOW)).toBeUndefined();
});

it('refuses a first season that starts yesterday', () => {
  const season = createSeasonIn2027(1, '02-09', '02-28');

  expect(findSeasonRefusal(season, {}, NOW)).toBe('season_date_passed');
});

it('accepts a season that starts the day after the previous one', () => {
  expect(findRefusal(4, '05-01', '05-31')).toBeUndefined();
});

it('refuses a season that starts on the last day of the previous one', () => {
  expect(findRefusal(4, '04-30', '05-31')).toBe('season_overlap');
});

it('refuses a number that leaves a gap', () => {
  expect(findRefusal(5, '05-01', '05-31')).toBe('season_number_skipped');
});

it('accepts an extension of the active season up to the next one', () => {
  expect(findRefusal(2, '02-01', '03-31')).toBeUndefined();
});

it('refuses an extension of the active season into the next one', () => {
  expect(findRefusal(2, '02-01', '04-01')).toBe('season_overlap');
});

it('refuses to end the active season yesterday', () => {
  expect(findRefusal(2, '02-01', '02-09')).toBe('season_date_passed');
});

it('refuses to move the start of the active season', () => {
  expect(findRefusal(2, '02-02', '02-28')).toBe('season_already_started');
});

it('refuses to change an ended season', () => {
  expect(findRefusal(1, '01-01', '01-30')).toBe('season_already_ended');
});
