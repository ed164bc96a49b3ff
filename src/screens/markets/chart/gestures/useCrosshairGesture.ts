import { useEffect, useMemo } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import {
  findNearestPosition,
  type Viewport,
  type ViewportBounds,
} from '../geometry/viewport';

const LONG_PRESS_DURATION_MS = 250;

export interface CrosshairPoint {
  /** The selected candle, as a viewport position. */
  position: number;
  y: number;
}

/**
 * A long press shows the crosshair and a drag then moves it. It stays after
 * the finger lifts, until a tap or a change of `viewport`.
 */
export function useCrosshairGesture(
  viewport: Viewport,
  getViewport: () => Viewport,
  bounds: ViewportBounds,
) {
  const crosshairPoint = useSharedValue<CrosshairPoint | undefined>(undefined);

  useEffect(() => crosshairPoint.set(undefined), [viewport, crosshairPoint]);

  const crosshairGesture = useMemo(() => {
    const moveCrosshair = ({ x, y }: { x: number; y: number }) => {
      'worklet';
      crosshairPoint.set({
        position: findNearestPosition(getViewport(), bounds, x),
        y,
      });
    };
    const longPress = Gesture.Pan()
      .withTestId('chart-long-press')
      .maxPointers(1)
      .activateAfterLongPress(LONG_PRESS_DURATION_MS)
      .onStart(moveCrosshair)
      .onUpdate(moveCrosshair);
    const tap = Gesture.Tap()
      .withTestId('chart-tap')
      .onStart(() => crosshairPoint.set(undefined));
    return Gesture.Race(longPress, tap);
  }, [getViewport, bounds, crosshairPoint]);

  return { crosshairPoint, crosshairGesture };
}
