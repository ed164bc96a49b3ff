import { Decimal, sumAmounts, type DecimalString } from '../money/decimal';
import {
  calculatePercentage,
  valueHolding,
  type Holding,
  type LastPrices,
} from './valuation';

interface AllocationSlice {
  /** Absent for the slice that combines the smallest holdings. */
  symbol?: string;
  valueKrw: DecimalString;
  sharePct: DecimalString;
}

/** Largest first, in at most `maxSliceCount` slices. */
export function calculateAllocation(
  holdings: readonly Holding[],
  lastPrices: LastPrices,
  maxSliceCount: number,
): AllocationSlice[] {
  const values = holdings
    .map(holding => ({
      symbol: holding.symbol,
      valueKrw:
        valueHolding(holding, lastPrices[holding.symbol]).valueKrw ?? '0',
    }))
    .filter(({ valueKrw }) => valueKrw !== '0')
    .sort((a, b) => new Decimal(b.valueKrw).comparedTo(a.valueKrw));
  const amounts = values.map(({ valueKrw }) => valueKrw);
  const totalValueKrw = sumAmounts(amounts);

  const lastIndex = maxSliceCount - 1;
  const slices =
    values.length > maxSliceCount
      ? [
          ...values.slice(0, lastIndex),
          { valueKrw: sumAmounts(amounts.slice(lastIndex)) },
        ]
      : values;
  return slices.map(slice => ({
    ...slice,
    sharePct: calculatePercentage(slice.valueKrw, totalValueKrw),
  }));
}
