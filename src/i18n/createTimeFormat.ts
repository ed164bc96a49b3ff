import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';
import { parseISO } from 'date-fns/parseISO';
import type { TFunction } from 'i18next';
import type { Clock, EpochMs } from '../../domain/time/duration';
import type { CalendarDate } from '../../domain/time/kst';

/** Formats times in the device's time zone. */
export function createTimeFormat(t: TFunction, clock: Clock) {
  const getDayOffset = (time: EpochMs) =>
    differenceInCalendarDays(time, clock.now());

  /** "09:38" */
  const formatClockTime = (time: EpochMs) => format(time, 'HH:mm');

  /** "09:38:05" */
  const formatClockSeconds = (time: EpochMs) => format(time, 'HH:mm:ss');

  /** "8 Jan 2027" */
  const formatDate = (time: EpochMs) =>
    format(time, t('common.time.datePattern'));

  /** "8 Jan", or `formatDate` in another year. */
  const formatShortDate = (time: EpochMs) =>
    isSameYear(time, clock.now())
      ? format(time, t('common.time.monthDayPattern'))
      : formatDate(time);

  /** "1 Jan – 31 Mar". Both dates have a year if either is in another year. */
  function formatDateRange(firstDate: CalendarDate, lastDate: CalendarDate) {
    const times = [firstDate, lastDate].map(date => parseISO(date).getTime());
    const isCurrentYear = times.every(time => isSameYear(time, clock.now()));
    return times.map(isCurrentYear ? formatShortDate : formatDate).join(' – ');
  }

  /** For a past event: "Today 09:32", "Yesterday 22:47", "3 Jan 08:00". */
  function formatEventTime(time: EpochMs): string {
    const values = { time: formatClockTime(time) };
    switch (getDayOffset(time)) {
      case 0:
        return t('common.time.today', values);
      case -1:
        return t('common.time.yesterday', values);
      default:
        return `${formatShortDate(time)} ${values.time}`;
    }
  }

  /** For a sentence about the future: "tomorrow at 07:41". */
  function formatDeadline(time: EpochMs): string {
    const values = { date: formatShortDate(time), time: formatClockTime(time) };
    switch (getDayOffset(time)) {
      case 0:
        return t('common.time.todayAt', values);
      case 1:
        return t('common.time.tomorrowAt', values);
      default:
        return t('common.time.dateAt', values);
    }
  }

  return {
    formatClockTime,
    formatClockSeconds,
    formatDate,
    formatShortDate,
    formatDateRange,
    formatEventTime,
    formatDeadline,
    formatCalendarDate: (date: CalendarDate) =>
      formatDate(parseISO(date).getTime()),
    /** "8 Jan 2027 09:38:05" */
    formatTimestamp: (time: EpochMs) =>
      `${formatDate(time)} ${formatClockSeconds(time)}`,
  };
}
