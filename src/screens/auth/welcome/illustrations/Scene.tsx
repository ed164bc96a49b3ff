import { useId, type ReactNode } from 'react';
import Svg, {
  Circle,
  Defs,
  G,
  LinearGradient,
  Path,
  Rect,
  Stop,
} from 'react-native-svg';
import { illustrationPalette } from '../../../../theme/illustrationPalette';

const { gold, paper } = illustrationPalette;

const SCENE_WIDTH = 240;
const SCENE_HEIGHT = 320;

type GradientColors = readonly [top: string, bottom: string];

/** Fills the scene from `top` down with a vertical gradient. */
export function GradientLayer({
  colors,
  top,
}: {
  colors: GradientColors;
  top: number;
}) {
  const gradientId = useId();
  return (
    <G>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="0.8">
          <Stop offset="0" stopColor={colors[0]} />
          <Stop offset="1" stopColor={colors[1]} />
        </LinearGradient>
      </Defs>
      <Rect
        y={top}
        width={SCENE_WIDTH}
        height={SCENE_HEIGHT - top}
        fill={`url(#${gradientId})`}
      />
    </G>
  );
}

/** A 240 × 320 drawing on a gradient sky, scaled to fill its parent. */
export function Scene({
  sky,
  children,
}: {
  sky: GradientColors;
  children: ReactNode;
}) {
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox={`0 0 ${SCENE_WIDTH} ${SCENE_HEIGHT}`}
      preserveAspectRatio="xMidYMid slice"
    >
      <GradientLayer colors={sky} top={0} />
      {children}
    </Svg>
  );
}

/** The yeopjeon of the brand mark, with a rim and a highlight. */
export function Coin({
  x,
  y,
  radius,
}: {
  x: number;
  y: number;
  radius: number;
}) {
  return (
    <G transform={`translate(${x} ${y}) scale(${radius / 50})`} fill="none">
      <Path
        d="M0-50a50 50 0 1 0 0 100A50 50 0 0 0 0-50ZM-14-14h28v28h-28Z"
        fill={gold.base}
        fillRule="evenodd"
      />
      <Path
        d="M35-35.7A50 50 0 0 1-35.7 35 56 56 0 0 0 35-35.7Z"
        fill={gold.shade}
        opacity={0.45}
      />
      <Circle r={41} stroke={gold.shade} strokeWidth={2} />
      <Rect
        x={-14}
        y={-14}
        width={28}
        height={28}
        rx={3}
        stroke={gold.shade}
        strokeWidth={3}
      />
      <Path
        d="M-32-10A33.5 33.5 0 0 1-10-32"
        stroke={gold.light}
        strokeWidth={4}
        strokeLinecap="round"
      />
    </G>
  );
}

export type Star = [x: number, y: number, radius: number];

export function Stars({ stars }: { stars: Star[] }) {
  return stars.map(([x, y, radius]) => (
    <Path
      key={`${x},${y}`}
      transform={`translate(${x} ${y}) scale(${radius / 10})`}
      d="M0-10Q1-1 10 0 1 1 0 10-1 1-10 0-1-1 0-10Z"
      fill={paper}
    />
  ));
}
