import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  interpolate,
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';
import { radius } from '../../../theme/tokens';
import { PAGE_COUNT, wrapPosition } from './welcomePages';

interface PictureCardProps {
  index: number;
  width: number;
  position: SharedValue<number>;
  children: ReactNode;
}

/** Tilts, shrinks and fades with its distance from the centre of the strip. */
export function PictureCard({
  index,
  width,
  position,
  children,
}: PictureCardProps) {
  const placement = useAnimatedStyle(() => {
    const offset =
      wrapPosition(index - position.get() + PAGE_COUNT / 2) - PAGE_COUNT / 2;
    const distance = Math.abs(offset);
    return {
      opacity: interpolate(distance, [0, 1, 2], [1, 0.6, 0]),
      transform: [
        { translateX: offset * width * 1.04 },
        { translateY: distance * 14 },
        { rotate: `${offset * 5}deg` },
        { scale: 1 - distance * 0.12 },
      ],
    };
  });
  return (
    <Animated.View style={[styles.card, { width }, placement]}>
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  card: {
    position: 'absolute',
    aspectRatio: 3 / 4,
    overflow: 'hidden',
    borderRadius: radius.sheet,
  },
});
