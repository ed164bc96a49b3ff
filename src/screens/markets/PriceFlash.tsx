import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import { Decimal, type DecimalString } from '../../../domain/money/decimal';
import { useTheme } from '../../theme/useTheme';

const FLASH_DURATION_MS = 500;

/** Flashes a tint behind `children` when `price` changes. Key it by market. */
export function PriceFlash({
  price,
  children,
}: {
  price: DecimalString;
  children: ReactNode;
}) {
  const { colors } = useTheme();
  const [tick, setTick] = useState<{ price: DecimalString; isRise?: boolean }>({
    price,
  });
  if (price !== tick.price) {
    setTick({ price, isRise: new Decimal(price).gt(tick.price) });
  }

  const opacity = useSharedValue(0);
  useEffect(() => {
    if (tick.isRise !== undefined) {
      opacity.set(
        withSequence(
          withTiming(1, { duration: 0 }),
          withTiming(0, { duration: FLASH_DURATION_MS }),
        ),
      );
    }
  }, [tick, opacity]);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  const backgroundColor = tick.isRise
    ? colors.priceUpTint
    : colors.priceDownTint;

  return (
    <View>
      <Animated.View style={[styles.tint, { backgroundColor }, fadeStyle]} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  tint: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: -4,
    right: -4,
    borderRadius: 6,
  },
});
