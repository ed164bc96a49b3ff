import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

const SIZE = 104;
const STROKE_WIDTH = 18;
const CENTER = SIZE / 2;
const RADIUS = (SIZE - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const SEGMENT_GAP = 2;

interface DonutSegment {
  color: string;
  /** From 0 to 1. */
  share: number;
}

/** Decorative: the legend beside it gives the figures. */
export function DonutChart({
  segments,
}: {
  segments: readonly DonutSegment[];
}) {
  const gap = segments.length > 1 ? SEGMENT_GAP : 0;
  return (
    <View aria-hidden>
      <Svg width={SIZE} height={SIZE}>
        {segments.map(({ color, share }, index) => {
          const precedingShare = segments
            .slice(0, index)
            .reduce((sum, segment) => sum + segment.share, 0);
          return (
            <Circle
              key={color}
              cx={CENTER}
              cy={CENTER}
              r={RADIUS}
              fill="none"
              stroke={color}
              strokeWidth={STROKE_WIDTH}
              strokeDasharray={[
                Math.max(share * CIRCUMFERENCE - gap, 0),
                CIRCUMFERENCE,
              ]}
              transform={`rotate(${precedingShare * 360 - 90} ${CENTER} ${CENTER})`}
            />
          );
        })}
      </Svg>
    </View>
  );
}
