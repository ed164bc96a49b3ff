import Svg from 'react-native-svg';
import type { LayerProps } from '../layerProps';
import {
  PRICE_LEVEL_COLORS,
  PRICE_LEVEL_KINDS,
  type PriceLevel,
} from '../priceLevels';
import { CandleSeries } from './CandleSeries';
import { ChartGrid } from './ChartGrid';
import { IndicatorLines } from './IndicatorLines';
import { LineSeries } from './LineSeries';
import { PriceLines } from './PriceLines';
import { VolumeSeries } from './VolumeSeries';

const STALE_OPACITY = 0.45;

export interface ChartCanvasProps extends LayerProps {
  levels: readonly PriceLevel[];
  isStale: boolean;
}

/** Every shape of the chart. Its text is native, in the layers above. */
export function ChartCanvas({
  model,
  frame,
  levels,
  isStale,
}: ChartCanvasProps) {
  const { lastCandle } = model;
  const directionColor = lastCandle.isUp ? 'priceUp' : 'priceDown';
  return (
    <Svg
      width={frame.plotWidth}
      height={model.layout.timeAxisTop}
      fill="none"
      opacity={isStale ? STALE_OPACITY : 1}
    >
      <ChartGrid frame={frame} />
      <VolumeSeries model={model} frame={frame} />
      {model.chartType === 'candles' ? (
        <CandleSeries frame={frame} />
      ) : (
        <LineSeries model={model} frame={frame} />
      )}
      {/* Reversed, so that MA covers the equal middle line of Bollinger. */}
      {[...model.overlays].reverse().map(plot => (
        <IndicatorLines
          key={plot.id}
          plot={plot}
          frame={frame}
          scale={frame.priceScale}
        />
      ))}
      {frame.oscillators.map(({ plot, scale }) => (
        <IndicatorLines key={plot.id} plot={plot} frame={frame} scale={scale} />
      ))}
      {PRICE_LEVEL_KINDS.map(kind => (
        <PriceLines
          key={kind}
          model={model}
          frame={frame}
          prices={levels
            .filter(level => level.kind === kind)
            .map(level => Number(level.price))}
          color={PRICE_LEVEL_COLORS[kind].color}
          dashPattern={[6, 4]}
        />
      ))}
      <PriceLines
        model={model}
        frame={frame}
        prices={[lastCandle.close]}
        color={isStale ? 'textMuted' : directionColor}
        dashPattern={[2, 3]}
      />
    </Svg>
  );
}
