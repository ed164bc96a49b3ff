import { useMemo, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { formatPrice } from '../../../../domain/format/amounts';
import { MAX_FONT_SCALE } from '../../../theme/tokens';
import type { ChartModel } from './chartModel';
import { estimateAxisWidth } from './geometry/paneLayout';
import type { ViewportBounds } from './geometry/viewport';

/**
 * The chart spans the window. Position 0 is the candle that was newest when
 * the chart mounted.
 */
export function useViewportBounds({
  candles,
  lastCandle,
  market,
}: ChartModel): ViewportBounds {
  const { width, fontScale } = useWindowDimensions();
  const [originTime] = useState(lastCandle.openTime);
  const originIndex = useMemo(
    () => candles.findIndex(candle => candle.openTime >= originTime),
    [candles, originTime],
  );
  const widestLabel = useMemo(() => {
    const highestCandle = candles.reduce((a, b) => (b.high > a.high ? b : a));
    return formatPrice(highestCandle.source.high, market.tickSize);
  }, [candles, market.tickSize]);

  const firstPosition = -originIndex;
  const lastPosition = lastCandle.index - originIndex;
  const plotWidth =
    width - estimateAxisWidth(widestLabel, Math.min(fontScale, MAX_FONT_SCALE));
  return useMemo(
    () => ({ firstPosition, lastPosition, plotWidth }),
    [firstPosition, lastPosition, plotWidth],
  );
}
