import { Path } from 'react-native-svg';
import type { ColorName } from '../../../../theme/theme';
import { useTheme } from '../../../../theme/useTheme';
import { getLabelSpan } from '../geometry/paneLayout';
import { buildHorizontalLinesPath } from '../geometry/paths';
import { isWithinSpan } from '../geometry/valueScale';
import type { LayerProps } from '../layerProps';

interface PriceLinesProps extends LayerProps {
  prices: readonly number[];
  color: ColorName;
  /** The length of a dash and of a gap. */
  dashPattern: [number, number];
}

/** One path with a line for each of `prices` that the price pane reaches. */
export function PriceLines({
  model,
  frame,
  prices,
  color,
  dashPattern,
}: PriceLinesProps) {
  const { colors } = useTheme();
  const span = getLabelSpan(model.layout.pricePane);
  const yCoordinates = prices
    .map(frame.priceScale.toY)
    .filter(y => isWithinSpan(y, span));
  if (yCoordinates.length === 0) {
    return null;
  }
  return (
    <Path
      d={buildHorizontalLinesPath(yCoordinates, frame.plotWidth)}
      stroke={colors[color]}
      strokeDasharray={dashPattern}
    />
  );
}
