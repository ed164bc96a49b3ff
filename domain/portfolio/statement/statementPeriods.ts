import { addCalendarDays, type CalendarDate } from '../../time/kst';

export const STATEMENT_PRESETS = [
  'thisMonth',
  'lastMonth',
  'thisYear',
  'lastYear',
] as const;

export type StatementPreset = (typeof STATEMENT_PRESETS)[number];

/** KST days, both inclusive. */
export interface StatementPeriod {
  fromDate: CalendarDate;
  toDate: CalendarDate;
}

function getMonthToDate(toDate: CalendarDate): StatementPeriod {
  return { fromDate: `${toDate.slice(0, 7)}-01`, toDate };
}

function getYearToDate(toDate: CalendarDate): StatementPeriod {
  return { fromDate: `${toDate.slice(0, 4)}-01-01`, toDate };
}

export function getPresetPeriod(
  preset: StatementPreset,
  today: CalendarDate,
): StatementPeriod {
  switch (preset) {
    case 'thisMonth':
      return getMonthToDate(today);
    case 'lastMonth':
      return getMonthToDate(
        addCalendarDays(getMonthToDate(today).fromDate, -1),
      );
    case 'thisYear':
      return getYearToDate(today);
    case 'lastYear':
      return getYearToDate(addCalendarDays(getYearToDate(today).fromDate, -1));
  }
}
