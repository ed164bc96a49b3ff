import { Path, Rect } from 'react-native-svg';
import { useTheme } from '../../../../theme/useTheme';
import type { ChartFrame } from '../geometry/chartFrame';
import { buildHorizontalLinesPath } from '../geometry/paths';

/** The price grid, and the tint between an oscillator's two guides. */
export function ChartGrid({ frame }: { frame: ChartFrame }) {
  const { colors } = useTheme();
  const { plotWidth, priceTicks, priceScale, oscillators } = frame;
  return (
    <>
      <Path
        d={buildHorizontalLinesPath(
          priceTicks.map(price => priceScale.toY(Number(price))),
          plotWidth,
        )}
        stroke={colors.border}
        strokeWidth={0.6}
      />
      {oscillators.map(({ plot, scale }) => {
        const [topY, bottomY] = (plot.guides ?? []).map(scale.toY);
        return (
          topY !== undefined &&
          bottomY !== undefined && (
            <Rect
              key={plot.id}
              y={topY}
              width={plotWidth}
              height={bottomY - topY}
              fill={colors.violetTint}
            />
          )
        );
      })}
    </>
  );
}
