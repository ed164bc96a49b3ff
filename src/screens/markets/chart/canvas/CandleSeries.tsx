import type { ChartFrame } from '../geometry/chartFrame';
import { DirectionalBars, getBarWidth } from './DirectionalBars';

const WICK_WIDTH = 1;

export function CandleSeries({ frame }: { frame: ChartFrame }) {
  const { candles, toX, priceScale } = frame;
  const wicks = candles.map(({ index, high, low, isUp }) => ({
    x: toX(index),
    top: priceScale.toY(high),
    bottom: priceScale.toY(low),
    isUp,
  }));
  const bodies = candles.map(({ index, open, close, isUp }) => ({
    x: toX(index),
    top: priceScale.toY(Math.max(open, close)),
    bottom: priceScale.toY(Math.min(open, close)),
    isUp,
  }));
  return (
    <>
      <DirectionalBars bars={wicks} width={WICK_WIDTH} />
      <DirectionalBars bars={bodies} width={getBarWidth(frame.candleSpacing)} />
    </>
  );
}
