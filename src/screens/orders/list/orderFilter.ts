import {
  addCalendarDays,
  type CalendarDate,
} from '../../../../domain/time/kst';
import type { DateRange } from '../../../components/DateRangeFields';

/** How many KST days each period covers, today included. */
const PERIOD_DAY_COUNTS = {
  all: undefined,
  today: 1,
  week: 7,
  month: 30,
  quarter: 90,
};

type Period = keyof typeof PERIOD_DAY_COUNTS;

export const PERIODS = Object.keys(PERIOD_DAY_COUNTS) as Period[];

export function getPeriodRange(period: Period, today: CalendarDate): DateRange {
  const dayCount = PERIOD_DAY_COUNTS[period];
  return dayCount === undefined
    ? { fromDate: undefined, toDate: undefined }
    : { fromDate: addCalendarDays(today, 1 - dayCount), toDate: today };
}
