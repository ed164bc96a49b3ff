import { useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { ChartDrawing } from './ChartDrawing';
import { formatChartSummary } from './chartFormat';
import type { ChartModel } from './chartModel';
import { CrosshairLayer } from './crosshair/CrosshairLayer';
import { createChartFrame } from './geometry/chartFrame';
import { getEndPosition } from './geometry/viewport';
import { useCrosshairGesture } from './gestures/useCrosshairGesture';
import { useViewport } from './gestures/useViewport';
import type { PriceLevel } from './priceLevels';
import { ReturnToLiveButton } from './ReturnToLiveButton';
import { useViewportBounds } from './useViewportBounds';

/** Candles to keep loaded left of the plot: EMA(50)'s warm-up, twice over. */
const PREFETCH_CANDLE_COUNT = 100;

interface InteractiveChartProps {
  model: ChartModel;
  levels: readonly PriceLevel[];
  isStale: boolean;
  /** Absent while no older candles can be loaded. */
  onLoadOlder?: () => void;
}

export function InteractiveChart({
  model,
  levels,
  isStale,
  onLoadOlder,
}: InteractiveChartProps) {
  const { t } = useTranslation();
  const bounds = useViewportBounds(model);
  const { viewport, getViewport, viewportGesture, returnToLive } =
    useViewport(bounds);
  const { crosshairPoint, crosshairGesture } = useCrosshairGesture(
    viewport,
    getViewport,
    bounds,
  );
  const gesture = useMemo(
    () => Gesture.Race(viewportGesture, crosshairGesture),
    [viewportGesture, crosshairGesture],
  );

  const frame = createChartFrame(model, viewport, bounds);
  const layerProps = { model, frame };
  const isNearOldestCandle = frame.toX(PREFETCH_CANDLE_COUNT) > 0;
  useEffect(() => {
    if (isNearOldestCandle) {
      onLoadOlder?.();
    }
  }, [isNearOldestCandle, onLoadOlder]);

  return (
    <View>
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View
          accessible
          role="img"
          aria-label={formatChartSummary(t, layerProps)}
          style={{ height: model.layout.height }}
        >
          <View style={styles.layers}>
            <ChartDrawing {...layerProps} levels={levels} isStale={isStale} />
            <CrosshairLayer
              {...layerProps}
              crosshairPoint={crosshairPoint}
              firstPosition={bounds.firstPosition}
            />
          </View>
        </View>
      </GestureDetector>
      {getEndPosition(viewport, bounds) < bounds.lastPosition && (
        <ReturnToLiveButton {...layerProps} onPress={returnToLive} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  layers: { flex: 1, overflow: 'hidden', pointerEvents: 'none' },
});
