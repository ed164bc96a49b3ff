import { useEffect, type ReactNode } from 'react';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';

const DURATION_MS = 300;
const STAGGER_MS = 80;
const START_OFFSET_Y = 16;

/** Fades its children in and up, after the entrances with a lower `index`. */
export function Entrance({
  index,
  children,
}: {
  index: number;
  children: ReactNode;
}) {
  const progress = useSharedValue(0);
  const style = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * START_OFFSET_Y }],
  }));

  useEffect(() => {
    progress.set(
      withDelay(index * STAGGER_MS, withTiming(1, { duration: DURATION_MS })),
    );
  }, [index, progress]);

  return <Animated.View style={style}>{children}</Animated.View>;
}
