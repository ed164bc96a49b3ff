import Svg, { Polyline } from 'react-native-svg';
import type { DecimalString } from '../../../../domain/money/decimal';
import type { ColorName } from '../../../theme/theme';
import { useTheme } from '../../../theme/useTheme';

const WIDTH = 56;
const HEIGHT = 28;
const STROKE_WIDTH = 1.5;

function plotPoints(prices: DecimalString[]): string {
  const values = prices.map(Number);
  const low = Math.min(...values);
  const range = Math.max(...values) - low;
  return values
    .map((value, index) => {
      const x =
        STROKE_WIDTH +
        ((WIDTH - 2 * STROKE_WIDTH) * index) / (values.length - 1);
      const heightRatio = range === 0 ? 0.5 : (value - low) / range;
      const y = STROKE_WIDTH + (HEIGHT - 2 * STROKE_WIDTH) * (1 - heightRatio);
      return `${x.toFixed(1)},${y.toFixed(1)}`;
    })
    .join(' ');
}

export function Sparkline({
  prices,
  color,
}: {
  prices: DecimalString[];
  color: ColorName;
}) {
  const { colors } = useTheme();
  return (
    <Svg width={WIDTH} height={HEIGHT}>
      {prices.length > 1 && (
        <Polyline
          points={plotPoints(prices)}
          fill="none"
          stroke={colors[color]}
          strokeWidth={STROKE_WIDTH}
          strokeLinejoin="round"
          strokeLinecap="round"
        />
      )}
    </Svg>
  );
}
