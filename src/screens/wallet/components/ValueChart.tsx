import { useId, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, {
  Circle,
  Defs,
  Line,
  LinearGradient,
  Polygon,
  Polyline,
  Stop,
} from 'react-native-svg';
import type { ValuePoint } from '../../../../domain/portfolio/types';
import { useTheme } from '../../../theme/useTheme';
import { findNearestIndex, plotValuePoints } from './valueChartGeometry';

/** A drag that first moves this far vertically scrolls the page instead. */
const DRAG_THRESHOLD = 8;

interface ValueChartProps {
  /** Oldest first; at least one. */
  points: readonly ValuePoint[];
  height: number;
  cursorIndex?: number;
  /** Enables a horizontal drag. Receives undefined when the finger lifts. */
  onCursorChange?: (index: number | undefined) => void;
}

export function ValueChart({
  points,
  height,
  cursorIndex,
  onCursorChange,
}: ValueChartProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const gradientId = useId();
  const [width, setWidth] = useState(0);

  const positions = plotValuePoints(points, width, height);
  const cursor = cursorIndex === undefined ? undefined : positions[cursorIndex];
  // Starting at the left edge draws a single point as a level line.
  const line = [{ ...positions[0], x: 0 }, ...positions]
    .map(({ x, y }) => `${x},${y}`)
    .join(' ');

  const drag = Gesture.Pan()
    .enabled(onCursorChange !== undefined)
    .runOnJS(true)
    .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .failOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .onUpdate(({ x }) => onCursorChange?.(findNearestIndex(positions, x)))
    .onFinalize(() => onCursorChange?.(undefined));

  return (
    <GestureDetector gesture={drag} touchAction="pan-y">
      <View
        accessible
        role="img"
        aria-label={t('wallet.valueChart')}
        style={{ height }}
        onLayout={event => setWidth(event.nativeEvent.layout.width)}
      >
        <Svg width={width} height={height}>
          <Defs>
            <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
              <Stop offset="0" stopColor={colors.accent} stopOpacity={0.35} />
              <Stop offset="1" stopColor={colors.accent} stopOpacity={0} />
            </LinearGradient>
          </Defs>
          <Polygon
            points={`0,${height} ${line} ${width},${height}`}
            fill={`url(#${gradientId})`}
          />
          <Polyline
            points={line}
            fill="none"
            stroke={colors.accent}
            strokeWidth={2}
            strokeLinejoin="round"
          />
          {cursor && (
            <>
              <Line
                x1={cursor.x}
                x2={cursor.x}
                y1={0}
                y2={height}
                stroke={colors.disabled}
              />
              <Circle
                cx={cursor.x}
                cy={cursor.y}
                r={5}
                fill={colors.accent}
                stroke={colors.background}
                strokeWidth={2}
              />
            </>
          )}
        </Svg>
      </View>
    </GestureDetector>
  );
}
