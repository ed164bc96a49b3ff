import { Decimal, sumAmounts, type DecimalString } from '../money/decimal';
import { addCalendarDays, type CalendarDate } from '../time/kst';
import type { TradingDay } from '../trading/types';

export const PNL_PERIODS = ['today', 'week', 'month', 'year', 'all'] as const;

export type PnlPeriod = (typeof PNL_PERIODS)[number];

export interface RealisedPnl {
  totalKrw: DecimalString;
  /** Whole won, largest gain first. A coin that broke even is omitted. */
  coins: { symbol: string; pnlKrw: DecimalString }[];
}

type CumulativePnl = Pick<TradingDay, 'cumulativeRealisedPnlKrw'>;

/** Every period ends with `today`. */
export function getPeriodStartDate(
  period: PnlPeriod,
  today: CalendarDate,
): CalendarDate {
  switch (period) {
    case 'today':
      return today;
    case 'week':
      return addCalendarDays(today, -6);
    case 'month':
      return addCalendarDays(today, -29);
    case 'year':
      return `${today.slice(0, 4)}-01-01`;
    case 'all':
      return '1970-01-01';
  }
}

/** Subtracts two running totals, so a period of any length needs two reads. */
export function calculateRealisedPnl(
  latestDay: CumulativePnl | undefined,
  lastDayBeforePeriod?: CumulativePnl,
): RealisedPnl {
  const startTotals = lastDayBeforePeriod?.cumulativeRealisedPnlKrw ?? {};
  const coins = Object.entries(latestDay?.cumulativeRealisedPnlKrw ?? {})
    .map(([symbol, endTotal]) => ({
      symbol,
      pnl: Decimal.sub(endTotal, startTotals[symbol] ?? 0).round(),
    }))
    .filter(({ pnl }) => !pnl.isZero())
    .sort((a, b) => b.pnl.comparedTo(a.pnl))
    .map(({ symbol, pnl }) => ({ symbol, pnlKrw: pnl.toFixed() }));
  return { totalKrw: sumAmounts(coins.map(coin => coin.pnlKrw)), coins };
}
