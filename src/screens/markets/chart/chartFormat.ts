import { format } from 'date-fns/format';
import type { TFunction } from 'i18next';
import {
  formatAmount,
  formatAveragePrice,
  formatPrice,
  formatSignedPercent,
} from '../../../../domain/format/amounts';
import { calculateChangePct } from '../../../../domain/marketData/ticker';
import type { CandleInterval } from '../../../../domain/marketData/types';
import type { Market } from '../../../../domain/reference/types';
import type { EpochMs } from '../../../../domain/time/duration';
import { EXTREME_FIELDS } from './geometry/chartFrame';
import { isIntraday, toDisplayDate } from './geometry/timeTicks';
import type { IndicatorPlot } from './indicatorPlots';
import type { LayerProps } from './layerProps';
import type { PriceLevel } from './priceLevels';

const INDICATOR_DIGIT_COUNT = 5;
const WARM_UP_TEXT = '–';

export function formatCandleTime(
  t: TFunction,
  openTime: EpochMs,
  interval: CandleInterval,
): string {
  const pattern = isIntraday(interval)
    ? `${t('common.time.monthDayPattern')} HH:mm`
    : t('common.time.datePattern');
  return format(toDisplayDate(openTime, interval), pattern);
}

/** A value in won has as many decimals as five digits of `price` have. */
export function formatIndicatorValue(
  value: number | undefined,
  plot: IndicatorPlot,
  price: number,
): string {
  if (value === undefined || Number.isNaN(value)) {
    return WARM_UP_TEXT;
  }
  const integerDigitCount = Math.floor(Math.log10(price)) + 1;
  const priceDecimalPlaces = Math.max(
    0,
    INDICATOR_DIGIT_COUNT - integerDigitCount,
  );
  return formatAmount(String(value), plot.decimalPlaces ?? priceDecimalPlaces);
}

export function formatLevelPrice(
  { kind, price }: PriceLevel,
  market: Market,
): string {
  return kind === 'averageCost'
    ? formatAveragePrice(price)
    : formatPrice(price, market.tickSize);
}

/** What a screen reader says in place of the drawing. */
export function formatChartSummary(
  t: TFunction,
  { model, frame }: LayerProps,
): string {
  const { market, interval, lastCandle } = model;
  const { highField, lowField } = EXTREME_FIELDS[model.chartType];
  const first = frame.visibleCandles[0] ?? lastCandle;
  const last = frame.visibleCandles.at(-1) ?? lastCandle;
  const priceSummary = t('chart.summary', {
    symbol: market.base,
    interval: t(`chart.intervalNames.${interval}`),
    startTime: formatCandleTime(t, first.openTime, interval),
    endTime: formatCandleTime(t, last.openTime, interval),
    close: formatPrice(last.source.close, market.tickSize),
    change: formatSignedPercent(
      calculateChangePct(first.source.open, last.source.close),
    ),
    high: formatPrice(frame.highestCandle.source[highField], market.tickSize),
    low: formatPrice(frame.lowestCandle.source[lowField], market.tickSize),
  });
  const indicatorSummaries = [
    ...model.overlays,
    ...model.oscillators.map(({ plot }) => plot),
  ].map(plot => {
    const values = plot.lines.map(line =>
      formatIndicatorValue(line.values[last.index], plot, last.close),
    );
    return `${plot.title}: ${values.join(', ')}.`;
  });
  return [priceSummary, ...indicatorSummaries].join(' ');
}
