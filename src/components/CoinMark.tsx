import Svg, { Circle, Path } from 'react-native-svg';
import { useTheme } from '../theme/useTheme';

const DISC = 'M50 0a50 50 0 1 0 0 100A50 50 0 0 0 50 0Z';
const SQUARE_HOLE =
  'M39 35h22a4 4 0 0 1 4 4v22a4 4 0 0 1-4 4H39a4 4 0 0 1-4-4V39a4 4 0 0 1 4-4Z';

/** Naru's mark: a gold coin with a square hole, after the yeopjeon. */
export function CoinMark({ size }: { size: number }) {
  const { colors } = useTheme();
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100">
      <Path d={DISC + SQUARE_HOLE} fill={colors.accent} fillRule="evenodd" />
      <Circle
        cx={50}
        cy={50}
        r={40}
        fill="none"
        stroke={colors.onAccent}
        strokeOpacity={0.16}
        strokeWidth={3}
      />
    </Svg>
  );
}
