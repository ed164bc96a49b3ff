import { DAY_MS, HOUR_MS, type EpochMs } from './duration';

/** A calendar day as `yyyy-MM-dd`. */
export type CalendarDate = string;

/** Asia/Seoul is UTC+9 all year, so no time zone database is needed. */
const KST_OFFSET_MS = 9 * HOUR_MS;

export function toKstDate(time: EpochMs): CalendarDate {
  return new Date(time + KST_OFFSET_MS).toISOString().slice(0, 10);
}

export function getKstDayStart(date: CalendarDate): EpochMs {
  return Date.parse(`${date}T00:00:00Z`) - KST_OFFSET_MS;
}

export function addCalendarDays(
  date: CalendarDate,
  dayCount: number,
): CalendarDate {
  return toKstDate(getKstDayStart(date) + dayCount * DAY_MS);
}
