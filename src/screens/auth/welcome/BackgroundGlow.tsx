import { useId } from 'react';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';

export function BackgroundGlow({
  color,
  size,
}: {
  color: string;
  size: number;
}) {
  const gradientId = useId();
  return (
    <Svg
      width={size}
      height={size}
      style={{ position: 'absolute', pointerEvents: 'none' }}
    >
      <Defs>
        <RadialGradient id={gradientId}>
          <Stop offset="0.2" stopColor={color} stopOpacity={0.6} />
          <Stop offset="0.6" stopColor={color} stopOpacity={0.16} />
          <Stop offset="1" stopColor={color} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Rect width={size} height={size} fill={`url(#${gradientId})`} />
    </Svg>
  );
}
