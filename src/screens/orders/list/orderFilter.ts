import type { EpochMs } from '../../../../domain/time/duration';
import { addCalendarDays, toKstDate } from '../../../../domain/time/kst';
import type { OrderHistoryFilter } from '../../../../domain/trading/queries';

/** How many KST days each period covers, today included. */
const PERIOD_DAY_COUNTS = {
  all: undefined,
  today: 1,
  week: 7,
  month: 30,
  quarter: 90,
};

export type Period = keyof typeof PERIOD_DAY_COUNTS;

export const PERIODS = Object.keys(PERIOD_DAY_COUNTS) as Period[];

type DateRange = Pick<OrderHistoryFilter, 'fromDate' | 'toDate'>;

export function getPeriodRange(period: Period, now: EpochMs): DateRange {
  const dayCount = PERIOD_DAY_COUNTS[period];
  const today = toKstDate(now);
  return dayCount === undefined
    ? { fromDate: undefined, toDate: undefined }
    : { fromDate: addCalendarDays(today, 1 - dayCount), toDate: today };
}

/** Undefined for a range that the user picked by date. */
export function findPeriod(
  { fromDate, toDate }: DateRange,
  now: EpochMs,
): Period | undefined {
  return PERIODS.find(period => {
    const range = getPeriodRange(period, now);
    return range.fromDate === fromDate && range.toDate === toDate;
  });
}
