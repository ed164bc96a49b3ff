import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import {
  Easing,
  cancelAnimation,
  useDerivedValue,
  useReducedMotion,
  useSharedValue,
  withDelay,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { useSharedValueState } from '../../../components/useSharedValueState';
import { PAGE_COUNT } from './welcomePages';

const DRIFT_MS_PER_CARD = 6000;
/** The first caption changes after half a card, so it needs a delay to be read. */
const DRIFT_DELAY_MS = 1500;
const DRIFT_TIMING = {
  duration: PAGE_COUNT * DRIFT_MS_PER_CARD,
  easing: Easing.linear,
};
const SNAP_TIMING = { duration: 500, easing: Easing.out(Easing.cubic) };
/** A release continues at its velocity for this long before it snaps. */
const FLING_SECONDS = 0.12;

/**
 * Positions are in cards and unbounded. The strip drifts until the user moves
 * it, because setting `position` cancels its animation.
 */
export function useCarousel(cardPitch: number) {
  const position = useSharedValue(0);
  const roundedPosition = useDerivedValue(() => Math.round(position.get()));
  const nearestPosition = useSharedValueState(roundedPosition, 0);
  const isMotionReduced = useReducedMotion();
  const isFocused = useIsFocused();

  useEffect(() => {
    if (isMotionReduced || !isFocused) {
      return undefined;
    }
    const cycle = withTiming(position.get() + PAGE_COUNT, DRIFT_TIMING);
    position.set(withDelay(DRIFT_DELAY_MS, withRepeat(cycle, -1)));
    return () => cancelAnimation(position);
  }, [isMotionReduced, isFocused, position]);

  const moveToPosition = (nextPosition: number) => {
    'worklet';
    position.set(withTiming(nextPosition, SNAP_TIMING));
  };

  const dragGesture = Gesture.Pan()
    .onChange(({ changeX }) =>
      position.set(position.get() - changeX / cardPitch),
    )
    .onEnd(({ velocityX }) => {
      const flingDistance = (velocityX * FLING_SECONDS) / cardPitch;
      moveToPosition(Math.round(position.get() - flingDistance));
    });

  return { position, nearestPosition, moveToPosition, dragGesture };
}
