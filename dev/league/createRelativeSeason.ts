import { createSeason } from '../../domain/league/seasons';
import { addCalendarDays, toKstDate } from '../../domain/time/kst';

/** The offsets count KST days from today. */
export function createRelativeSeason(
  seasonNumber: number,
  firstDayOffset: number,
  lastDayOffset: number,
) {
  const now = Date.now();
  const dates = {
    firstDate: addCalendarDays(toKstDate(now), firstDayOffset),
    lastDate: addCalendarDays(toKstDate(now), lastDayOffset),
  };
  return createSeason(seasonNumber, dates, now);
}
