import type {
  Candle,
  CandleInterval,
} from '../../../../domain/marketData/types';
import type { Market } from '../../../../domain/reference/types';
import type { ChartType, IndicatorId } from './chartSettings';
import {
  createPaneLayout,
  type Pane,
  type PaneLayout,
} from './geometry/paneLayout';
import { toPlotCandles, type PlotCandle } from './geometry/plotCandles';
import { createIndicatorPlot, type IndicatorPlot } from './indicatorPlots';

export interface ChartOptions {
  market: Market;
  interval: CandleInterval;
  chartType: ChartType;
  indicatorIds: readonly IndicatorId[];
}

export interface Oscillator {
  plot: IndicatorPlot;
  pane: Pane;
}

/** Everything that the chart draws and that no gesture changes. */
export interface ChartModel extends ChartOptions {
  candles: PlotCandle[];
  lastCandle: PlotCandle;
  layout: PaneLayout;
  overlays: IndicatorPlot[];
  oscillators: Oscillator[];
}

/** Returns undefined if there is no candle to draw. */
export function createChartModel(
  sourceCandles: readonly Candle[],
  options: ChartOptions,
): ChartModel | undefined {
  const candles = toPlotCandles(sourceCandles);
  const lastCandle = candles.at(-1);
  if (!lastCandle) {
    return undefined;
  }
  const closes = candles.map(candle => candle.close);
  const plots = options.indicatorIds.map(id => createIndicatorPlot(id, closes));
  const layout = createPaneLayout(options.indicatorIds);
  return {
    ...options,
    candles,
    lastCandle,
    layout,
    overlays: plots.filter(plot => !layout.oscillatorPanes[plot.id]),
    oscillators: plots.flatMap(plot => {
      const pane = layout.oscillatorPanes[plot.id];
      return pane ? [{ plot, pane }] : [];
    }),
  };
}
