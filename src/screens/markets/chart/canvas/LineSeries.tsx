import { useId } from 'react';
import { Circle, Defs, LinearGradient, Path, Stop } from 'react-native-svg';
import { useTheme } from '../../../../theme/useTheme';
import { buildAreaPath, buildLinePath, type Point } from '../geometry/paths';
import type { LayerProps } from '../layerProps';

/** The closes as a line over a fading area, coloured by the visible change. */
export function LineSeries({ model, frame }: LayerProps) {
  const { colors } = useTheme();
  const gradientId = useId();
  const { toX, priceScale, visibleCandles } = frame;
  const { lastCandle, layout } = model;
  const hasFallen =
    (visibleCandles.at(-1)?.close ?? 0) < (visibleCandles[0]?.close ?? 0);
  const color = hasFallen ? colors.priceDown : colors.priceUp;
  const points = frame.candles.map(({ index, close }): Point => [
    toX(index),
    priceScale.toY(close),
  ]);
  const baseline = points.map(([x]): Point => [x, layout.pricePane.bottom]);
  return (
    <>
      <Defs>
        <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor={color} stopOpacity={0.2} />
          <Stop offset={1} stopColor={color} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      <Path d={buildAreaPath(points, baseline)} fill={`url(#${gradientId})`} />
      <Path
        d={buildLinePath(points)}
        stroke={color}
        strokeWidth={2}
        strokeLinejoin="round"
      />
      <Circle
        cx={toX(lastCandle.index)}
        cy={priceScale.toY(lastCandle.close)}
        r={3.5}
        fill={color}
      />
    </>
  );
}
