import { Path } from 'react-native-svg';
import { useTheme } from '../../../../theme/useTheme';
import { toSeriesPoints, type ChartFrame } from '../geometry/chartFrame';
import { buildAreaPath, buildLinePath } from '../geometry/paths';
import type { ValueScale } from '../geometry/valueScale';
import type { IndicatorPlot } from '../indicatorPlots';
import { DirectionalBars, getBarWidth } from './DirectionalBars';

interface IndicatorLinesProps {
  plot: IndicatorPlot;
  frame: ChartFrame;
  scale: ValueScale;
}

export function IndicatorLines({ plot, frame, scale }: IndicatorLinesProps) {
  const { colors } = useTheme();
  const { lines, band, histogram } = plot;
  const zeroY = scale.toY(0);
  return (
    <>
      {band && (
        <Path
          d={buildAreaPath(
            toSeriesPoints(frame, band.upper, scale),
            toSeriesPoints(frame, band.lower, scale),
          )}
          fill={colors[band.color]}
          fillOpacity={0.07}
        />
      )}
      {histogram && (
        <DirectionalBars
          bars={toSeriesPoints(frame, histogram, scale).map(([x, y]) => ({
            x,
            top: Math.min(y, zeroY),
            bottom: Math.max(y, zeroY),
            isUp: y <= zeroY,
          }))}
          width={getBarWidth(frame.candleSpacing)}
          opacity={0.45}
        />
      )}
      {lines.map((line, index) => (
        <Path
          key={index}
          d={buildLinePath(toSeriesPoints(frame, line.values, scale))}
          stroke={colors[line.color]}
          strokeWidth={band ? 0.8 : 1.3}
          strokeLinejoin="round"
        />
      ))}
    </>
  );
}
