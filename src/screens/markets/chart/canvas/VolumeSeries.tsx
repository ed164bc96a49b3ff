import { createValueScale } from '../geometry/valueScale';
import type { LayerProps } from '../layerProps';
import { DirectionalBars, getBarWidth } from './DirectionalBars';

export function VolumeSeries({ model, frame }: LayerProps) {
  const { content } = model.layout.volumePane;
  const maxVolume = Math.max(...frame.candles.map(candle => candle.volume));
  const scale = createValueScale({ min: 0, max: maxVolume }, content);
  const bars = frame.candles.map(({ index, volume, isUp }) => ({
    x: frame.toX(index),
    top: scale.toY(volume),
    bottom: content.bottom,
    isUp,
  }));
  return (
    <DirectionalBars
      bars={bars}
      width={getBarWidth(frame.candleSpacing)}
      opacity={0.32}
    />
  );
}
