import type { EpochMs } from '../time/duration';
import { toKstDate } from '../time/kst';
import { getSeasonState } from './seasons';
import type { LeagueSeason } from './types';

/** The stored seasons numbered one below, equal to and one above a season. */
interface StoredSeasons {
  previous?: LeagueSeason;
  current?: LeagueSeason;
  next?: LeagueSeason;
}

/** Returns why staff cannot save `season`, if they cannot. */
export function findSeasonRefusal(
  season: LeagueSeason,
  { previous, current, next }: StoredSeasons,
  now: EpochMs,
) {
  const state = current ? getSeasonState(current, now) : 'upcoming';
  if (season.number > 1 && !previous && !current) {
    return 'season_number_skipped';
  }
  if (state === 'ended') {
    return 'season_already_ended';
  }
  if (state === 'active' && season.startsAt !== current?.startsAt) {
    return 'season_already_started';
  }
  const startsBeforeToday = toKstDate(season.startsAt) < toKstDate(now);
  if (season.endsAt <= now || (state === 'upcoming' && startsBeforeToday)) {
    return 'season_date_passed';
  }
  if (
    (previous && season.startsAt < previous.endsAt) ||
    (next && season.endsAt > next.startsAt)
  ) {
    return 'season_overlap';
  }
  return undefined;
}
