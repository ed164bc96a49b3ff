import type { Candle } from '../../../../../domain/marketData/types';
import type { EpochMs } from '../../../../../domain/time/duration';

/** A candle as floats, for geometry. Text uses the exact values in `source`. */
export interface PlotCandle {
  index: number;
  openTime: EpochMs;
  open: number;
  high: number;
  low: number;
  close: number;
  volume: number;
  isUp: boolean;
  source: Candle;
}

export function toPlotCandles(candles: readonly Candle[]): PlotCandle[] {
  return candles.map((source, index) => {
    const open = Number(source.open);
    const close = Number(source.close);
    // A candle without a body takes its direction from the previous close.
    const basePrice =
      open === close ? Number(candles[index - 1]?.close ?? open) : open;
    return {
      index,
      openTime: source.openTime,
      open,
      high: Number(source.high),
      low: Number(source.low),
      close,
      volume: Number(source.volume),
      isUp: close >= basePrice,
      source,
    };
  });
}
