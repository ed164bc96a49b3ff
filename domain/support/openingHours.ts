import type { Day } from 'date-fns';
import { HOUR_MS, type EpochMs } from '../time/duration';
import {
  addCalendarDays,
  getKstDayStart,
  toKstDate,
  type CalendarDate,
} from '../time/kst';

/** Hours of a business day in KST. `closeHour` itself is closed. */
export interface OpeningHours {
  openHour: number;
  closeHour: number;
}

export const SUPPORT_HOURS: OpeningHours = { openHour: 9, closeHour: 18 };
export const CENTRE_HOURS: OpeningHours = { openHour: 10, closeHour: 17 };

/** The current opening period, or the next one if `isOpen` is false. */
export interface OpeningStatus {
  isOpen: boolean;
  opensAt: EpochMs;
  closesAt: EpochMs;
}

const WEEKDAYS = ['sun', 'mon', 'tue', 'wed', 'thu', 'fri', 'sat'] as const;

/** A date-only string parses as UTC in every time zone. */
export function getWeekday(date: CalendarDate) {
  return WEEKDAYS[new Date(date).getUTCDay() as Day];
}

function isBusinessDay(date: CalendarDate, holidays: readonly CalendarDate[]) {
  const weekday = getWeekday(date);
  return weekday !== 'sat' && weekday !== 'sun' && !holidays.includes(date);
}

export function getOpeningStatus(
  { openHour, closeHour }: OpeningHours,
  holidays: readonly CalendarDate[],
  now: EpochMs,
): OpeningStatus {
  const getTime = (date: CalendarDate, hour: number) =>
    getKstDayStart(date) + hour * HOUR_MS;

  let date = toKstDate(now);
  // Terminates because `holidays` is finite.
  while (!isBusinessDay(date, holidays) || now >= getTime(date, closeHour)) {
    date = addCalendarDays(date, 1);
  }
  const opensAt = getTime(date, openHour);
  return {
    isOpen: now >= opensAt,
    opensAt,
    closesAt: getTime(date, closeHour),
  };
}
