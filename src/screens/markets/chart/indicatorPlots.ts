import { calculateBollingerBands } from '../../../../domain/indicators/calculateBollingerBands';
import { calculateEma } from '../../../../domain/indicators/calculateEma';
import { calculateMacd } from '../../../../domain/indicators/calculateMacd';
import { calculateRsi } from '../../../../domain/indicators/calculateRsi';
import { calculateSma } from '../../../../domain/indicators/calculateSma';
import type { IndicatorSeries } from '../../../../domain/indicators/series';
import type { ColorName } from '../../../theme/theme';
import type { IndicatorId } from './chartSettings';

export interface IndicatorLine {
  values: IndicatorSeries;
  color: ColorName;
}

/** What the chart draws for one indicator. */
export interface IndicatorPlot {
  id: IndicatorId;
  /** The same in every language. */
  title: string;
  lines: IndicatorLine[];
  /** A shaded region between two of the lines. */
  band?: { upper: IndicatorSeries; lower: IndicatorSeries; color: ColorName };
  histogram?: IndicatorSeries;
  /** Levels that the indicator's own pane always shows. */
  guides?: number[];
  /** Absent if the values are prices. */
  decimalPlaces?: number;
}

export function createIndicatorPlot(
  id: IndicatorId,
  closes: readonly number[],
): IndicatorPlot {
  switch (id) {
    case 'ma':
      return {
        id,
        title: 'MA(20)',
        lines: [{ values: calculateSma(closes, 20), color: 'accent' }],
      };
    case 'ema':
      return {
        id,
        title: 'EMA(50)',
        lines: [{ values: calculateEma(closes, 50), color: 'violet' }],
      };
    case 'bollinger': {
      const { upper, middle, lower } = calculateBollingerBands(closes, 20, 2);
      return {
        id,
        title: 'BOLL(20,2)',
        lines: [upper, middle, lower].map(values => ({
          values,
          color: 'teal',
        })),
        band: { upper, lower, color: 'teal' },
      };
    }
    case 'rsi':
      return {
        id,
        title: 'RSI(14)',
        lines: [{ values: calculateRsi(closes, 14), color: 'violet' }],
        guides: [70, 30],
        decimalPlaces: 1,
      };
    case 'macd': {
      const { line, signal, histogram } = calculateMacd(closes, 12, 26, 9);
      return {
        id,
        title: 'MACD(12,26,9)',
        lines: [
          { values: line, color: 'teal' },
          { values: signal, color: 'accent' },
        ],
        histogram,
        guides: [0],
      };
    }
  }
}
