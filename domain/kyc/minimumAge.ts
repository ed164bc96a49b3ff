import type { EpochMs } from '../time/duration';
import { toKstDate, type CalendarDate } from '../time/kst';

const MINIMUM_AGE = 19;

/** Someone born on 29 February comes of age on 1 March. */
export function hasMinimumAge(birthDate: CalendarDate, now: EpochMs): boolean {
  const latestBirthDate = toKstDate(now).replace(/^\d{4}/, year =>
    String(Number(year) - MINIMUM_AGE),
  );
  return birthDate <= latestBirthDate;
}
