import { Path } from 'react-native-svg';
import { useTheme } from '../../../../theme/useTheme';
import { buildBarPath, type Bar } from '../geometry/paths';

const BAR_WIDTH_RATIO = 0.66;

export function getBarWidth(candleSpacing: number): number {
  return candleSpacing * BAR_WIDTH_RATIO;
}

interface DirectionalBarsProps {
  bars: readonly (Bar & { isUp: boolean })[];
  width: number;
  opacity?: number;
}

/** Draws any number of bars as two paths: the rising and the falling ones. */
export function DirectionalBars({
  bars,
  width,
  opacity,
}: DirectionalBarsProps) {
  const { colors } = useTheme();
  return (
    <>
      <Path
        d={buildBarPath(bars.filter(bar => bar.isUp))}
        stroke={colors.priceUp}
        strokeWidth={width}
        strokeOpacity={opacity}
      />
      <Path
        d={buildBarPath(bars.filter(bar => !bar.isUp))}
        stroke={colors.priceDown}
        strokeWidth={width}
        strokeOpacity={opacity}
      />
    </>
  );
}
