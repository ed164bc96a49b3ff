import { useMemo } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import {
  cancelAnimation,
  useDerivedValue,
  useSharedValue,
  withDecay,
  withTiming,
} from 'react-native-reanimated';
import { useSharedValueState } from '../../../../components/useSharedValueState';
import {
  DEFAULT_CANDLE_SPACING,
  getMinEndPosition,
  LIVE_POSITION,
  panViewport,
  snapToLive,
  zoomViewport,
  type Viewport,
  type ViewportBounds,
} from '../geometry/viewport';

const INITIAL_VIEWPORT: Viewport = {
  endPosition: LIVE_POSITION,
  candleSpacing: DEFAULT_CANDLE_SPACING,
};

/** The direction that first exceeds this distance takes the touch. */
const DRAG_THRESHOLD = 8;

/** The chart's viewport, and the pan and pinch gestures that change it. */
export function useViewport(bounds: ViewportBounds) {
  const endPosition = useSharedValue(INITIAL_VIEWPORT.endPosition);
  const candleSpacing = useSharedValue(INITIAL_VIEWPORT.candleSpacing);
  const sharedViewport = useDerivedValue(() => ({
    endPosition: endPosition.get(),
    candleSpacing: candleSpacing.get(),
  }));
  const viewport = useSharedValueState(sharedViewport, INITIAL_VIEWPORT);

  const controls = useMemo(() => {
    const getViewport = (): Viewport => {
      'worklet';
      return {
        endPosition: endPosition.get(),
        candleSpacing: candleSpacing.get(),
      };
    };
    const setViewport = (nextViewport: Viewport) => {
      'worklet';
      endPosition.set(nextViewport.endPosition);
      candleSpacing.set(nextViewport.candleSpacing);
    };
    const finishAnimation = (isFinished?: boolean) => {
      'worklet';
      if (isFinished) {
        endPosition.set(snapToLive(endPosition.get(), bounds));
      }
    };

    const pan = Gesture.Pan()
      .withTestId('chart-pan')
      .maxPointers(1)
      .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
      // A vertical drag fails this gesture, and scrolls the page.
      .failOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD])
      .onBegin(() => cancelAnimation(endPosition))
      .onChange(({ changeX }) =>
        setViewport(panViewport(getViewport(), bounds, changeX)),
      )
      .onEnd(({ velocityX }, isSuccessful) => {
        if (!isSuccessful || endPosition.get() === LIVE_POSITION) {
          return;
        }
        const spacing = candleSpacing.get();
        endPosition.set(
          withDecay(
            {
              velocity: -velocityX / spacing,
              clamp: [getMinEndPosition(spacing, bounds), bounds.lastPosition],
            },
            finishAnimation,
          ),
        );
      });

    const pinch = Gesture.Pinch()
      .withTestId('chart-pinch')
      .onChange(({ scaleChange, focalX }) =>
        setViewport(zoomViewport(getViewport(), bounds, scaleChange, focalX)),
      );

    return {
      getViewport,
      viewportGesture: Gesture.Simultaneous(pan, pinch),
      returnToLive() {
        endPosition.set(
          withTiming(bounds.lastPosition, undefined, finishAnimation),
        );
      },
    };
  }, [bounds, endPosition, candleSpacing]);

  return { viewport, ...controls };
}
