import { DAY_MS, HOUR_MS, type EpochMs } from '../time/duration';
import { getKstDayStart, toKstDate, type CalendarDate } from '../time/kst';
import type { LeagueSeason, SeasonState } from './types';

/** KST calendar days; both belong to the season. */
export interface SeasonDates {
  firstDate: CalendarDate;
  lastDate: CalendarDate;
}

export function getSeasonId(seasonNumber: number): string {
  return `season-${seasonNumber}`;
}

export function createSeason(
  seasonNumber: number,
  { firstDate, lastDate }: SeasonDates,
  now: EpochMs,
): LeagueSeason {
  const startsAt = getKstDayStart(firstDate);
  return {
    id: getSeasonId(seasonNumber),
    number: seasonNumber,
    startsAt,
    endsAt: getKstDayStart(lastDate) + DAY_MS,
    state: now < startsAt ? 'upcoming' : 'active',
    nextRefreshAt: startsAt,
  };
}

export function getSeasonDates(season: LeagueSeason): SeasonDates {
  return {
    firstDate: toKstDate(season.startsAt),
    lastDate: toKstDate(season.endsAt - 1),
  };
}

/** Unlike `season.state`, this does not wait for a refresh. */
export function getSeasonState(
  season: LeagueSeason,
  now: EpochMs,
): SeasonState {
  if (season.state === 'ended' || now >= season.endsAt) {
    return 'ended';
  }
  return now < season.startsAt ? 'upcoming' : 'active';
}

/** Returns the active season, or else the next one, or else the last one. */
export function findCurrentSeason(
  seasons: readonly LeagueSeason[],
  now: EpochMs,
): LeagueSeason | undefined {
  const oldestFirst = [...seasons].sort((a, b) => a.number - b.number);
  return (
    oldestFirst.find(season => getSeasonState(season, now) !== 'ended') ??
    oldestFirst.at(-1)
  );
}

/** Ranks refresh on the hour. */
export function getNextRefreshTime(now: EpochMs): EpochMs {
  return now - (now % HOUR_MS) + HOUR_MS;
}
