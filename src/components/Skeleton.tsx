import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type DimensionValue } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { radius, size } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import { Card } from './Card';
import { Column, Row } from './Layout';

const PULSE_DURATION_MS = 700;

/** Pulses the `SkeletonBlock`s inside it, and announces "Loading". */
export function Skeleton({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(
      withRepeat(withTiming(0.5, { duration: PULSE_DURATION_MS }), -1, true),
    );
  }, [opacity]);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={pulseStyle}
    >
      {children}
    </Animated.View>
  );
}

interface SkeletonBlockProps {
  height: number;
  width?: DimensionValue;
  borderRadius?: number;
}

export function SkeletonBlock({
  height,
  width,
  borderRadius = 6,
}: SkeletonBlockProps) {
  const { colors } = useTheme();
  return (
    <View
      style={{ height, width, borderRadius, backgroundColor: colors.surface }}
    />
  );
}

function SkeletonRow() {
  return (
    <Row gap={12} style={{ height: size.listRow }}>
      <SkeletonBlock width={36} height={36} borderRadius={radius.pill} />
      <Column fill gap={8}>
        <SkeletonBlock width="55%" height={14} />
        <SkeletonBlock width="35%" height={12} />
      </Column>
      <Column gap={8} align="flex-end">
        <SkeletonBlock width={84} height={14} />
        <SkeletonBlock width={48} height={12} />
      </Column>
    </Row>
  );
}

export function RowsSkeleton({ rowCount = 6 }: { rowCount?: number }) {
  return (
    <Skeleton>
      {Array.from({ length: rowCount }, (_, index) => (
        <SkeletonRow key={index} />
      ))}
    </Skeleton>
  );
}

/** Outlined cards, each with a heading row and an inset panel. */
export function CardsSkeleton({ cardCount = 3 }: { cardCount?: number }) {
  return (
    <Skeleton>
      <Column gap={12}>
        {Array.from({ length: cardCount }, (_, index) => (
          <Card key={index} gap={4} style={{ paddingTop: 4 }}>
            <SkeletonRow />
            <SkeletonBlock height={60} borderRadius={radius.control} />
          </Card>
        ))}
      </Column>
    </Skeleton>
  );
}

/** Solid blocks, for content whose height is known. */
export function BlocksSkeleton({
  blockCount = 1,
  height,
}: {
  blockCount?: number;
  height: number;
}) {
  return (
    <Skeleton>
      <Column gap={12}>
        {Array.from({ length: blockCount }, (_, index) => (
          <SkeletonBlock
            key={index}
            height={height}
            borderRadius={radius.card}
          />
        ))}
      </Column>
    </Skeleton>
  );
}
