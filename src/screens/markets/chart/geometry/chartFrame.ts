import type { IndicatorSeries } from '../../../../../domain/indicators/series';
import type { DecimalString } from '../../../../../domain/money/decimal';
import type { ChartModel, Oscillator } from '../chartModel';
import type { IndicatorPlot } from '../indicatorPlots';
import { getLabelSpan } from './paneLayout';
import type { Point } from './paths';
import type { PlotCandle } from './plotCandles';
import { createPriceTicks } from './priceTicks';
import {
  createValueScale,
  findValueRange,
  type ValueScale,
} from './valueScale';
import {
  getFirstCandleX,
  type Viewport,
  type ViewportBounds,
} from './viewport';

/** A flat series is centred in a range of this many ticks. */
const MIN_PRICE_RANGE_TICKS = 4;

/** Above the rounding error in the MACD of a flat series. */
const MIN_OSCILLATOR_RANGE = 1e-9;

export interface ScaledOscillator extends Oscillator {
  scale: ValueScale;
}

/** The part of a `ChartModel` that one viewport shows, and its scales. */
export interface ChartFrame {
  plotWidth: number;
  candleSpacing: number;
  /** The candles in the plot, and one more on each side to carry lines out. */
  candles: PlotCandle[];
  /** The candles whose centre is in the plot; never empty. */
  visibleCandles: PlotCandle[];
  highestCandle: PlotCandle;
  lowestCandle: PlotCandle;
  priceScale: ValueScale;
  priceTicks: DecimalString[];
  oscillators: ScaledOscillator[];
  toX(index: number): number;
}

/** A line chart draws closes only, so those are its extremes. */
export const EXTREME_FIELDS = {
  candles: { highField: 'high', lowField: 'low' },
  line: { highField: 'close', lowField: 'close' },
} as const;

function selectPlotValues(
  { lines, histogram, guides = [] }: IndicatorPlot,
  candles: readonly PlotCandle[],
): number[] {
  const values = [...lines.map(line => line.values), histogram].flatMap(
    series => (series ? candles.map(({ index }) => series[index] ?? NaN) : []),
  );
  return [...values, ...guides];
}

/** Leaves out the warm-up, where `series` has no value. */
export function toSeriesPoints(
  frame: ChartFrame,
  series: IndicatorSeries,
  scale: ValueScale,
): Point[] {
  return frame.candles
    .map(({ index }): Point => [
      frame.toX(index),
      scale.toY(series[index] ?? NaN),
    ])
    .filter(([, y]) => !Number.isNaN(y));
}

function scaleOscillator(
  { plot, pane }: Oscillator,
  candles: readonly PlotCandle[],
): ScaledOscillator {
  const range = findValueRange(
    selectPlotValues(plot, candles),
    MIN_OSCILLATOR_RANGE,
  );
  return { plot, pane, scale: createValueScale(range, pane.content) };
}

export function createChartFrame(
  model: ChartModel,
  viewport: Viewport,
  bounds: ViewportBounds,
): ChartFrame {
  const { candleSpacing } = viewport;
  const { plotWidth } = bounds;
  const firstCandleX = getFirstCandleX(viewport, bounds);
  const startIndex = Math.max(0, -firstCandleX / candleSpacing);
  const endIndex = (plotWidth - firstCandleX) / candleSpacing;
  const candles = model.candles.slice(
    Math.floor(startIndex),
    Math.ceil(endIndex) + 1,
  );
  const visibleCandles = model.candles.slice(
    Math.ceil(startIndex),
    Math.floor(endIndex) + 1,
  );

  const { highField, lowField } = EXTREME_FIELDS[model.chartType];
  const highestCandle = visibleCandles.reduce((a, b) =>
    b[highField] >= a[highField] ? b : a,
  );
  const lowestCandle = visibleCandles.reduce((a, b) =>
    b[lowField] <= a[lowField] ? b : a,
  );
  const tickSize = Number(model.market.tickSize);
  const { pricePane } = model.layout;
  const priceScale = createValueScale(
    findValueRange(
      [
        highestCandle[highField],
        lowestCandle[lowField],
        ...model.overlays.flatMap(plot =>
          selectPlotValues(plot, visibleCandles),
        ),
      ],
      MIN_PRICE_RANGE_TICKS * tickSize,
    ),
    pricePane.content,
  );

  return {
    plotWidth,
    candleSpacing,
    candles,
    visibleCandles,
    highestCandle,
    lowestCandle,
    priceScale,
    priceTicks: createPriceTicks(priceScale, getLabelSpan(pricePane), tickSize),
    oscillators: model.oscillators.map(oscillator =>
      scaleOscillator(oscillator, visibleCandles),
    ),
    toX: index => firstCandleX + index * candleSpacing,
  };
}
