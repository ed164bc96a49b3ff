import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import {
  Easing,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const AUTO_ADVANCE_INTERVAL_MS = 5000;
const SLIDE_TIMING = { duration: 500, easing: Easing.out(Easing.cubic) };
/** A release continues at its velocity for this long before it snaps. */
const FLING_SECONDS = 0.12;

/** Positions are in cards and unbounded. It advances until the user moves it. */
export function useCarousel(cardPitch: number) {
  const position = useSharedValue(0);
  const isMotionReduced = useReducedMotion();
  const isFocused = useIsFocused();
  const [target, setTarget] = useState({ position: 0, isManual: false });
  const moveToPosition = (nextPosition: number) =>
    setTarget({ position: nextPosition, isManual: true });

  useEffect(() => {
    position.set(withTiming(target.position, SLIDE_TIMING));
    if (target.isManual || isMotionReduced || !isFocused) {
      return undefined;
    }
    const timer = setTimeout(
      () => setTarget({ position: target.position + 1, isManual: false }),
      AUTO_ADVANCE_INTERVAL_MS,
    );
    return () => clearTimeout(timer);
  }, [target, isMotionReduced, isFocused, position]);

  const dragGesture = Gesture.Pan()
    .onChange(({ changeX }) =>
      position.set(position.get() - changeX / cardPitch),
    )
    .onEnd(({ velocityX }) => {
      const flingDistance = (velocityX * FLING_SECONDS) / cardPitch;
      scheduleOnRN(moveToPosition, Math.round(position.get() - flingDistance));
    });

  return {
    position,
    targetPosition: target.position,
    moveToPosition,
    dragGesture,
  };
}
