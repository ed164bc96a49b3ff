import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { useTheme } from '../../../theme/useTheme';

const CANVAS_PROPS = {
  width: '100%',
  height: '100%',
  viewBox: '0 0 280 220',
  'aria-hidden': true,
};

export function IdCardIllustration() {
  const { colors } = useTheme();
  return (
    <Svg {...CANVAS_PROPS}>
      <Rect
        x={30}
        y={41}
        width={220}
        height={138}
        rx={12}
        fill={colors.background}
      />
      <Path
        d="M55 70h66"
        stroke={colors.text}
        strokeWidth={10}
        strokeLinecap="round"
      />
      <Path
        d="M54 94h96M54 112h76M54 150h172"
        stroke={colors.border}
        strokeWidth={8}
        strokeLinecap="round"
      />
      <Rect
        x={176}
        y={62}
        width={54}
        height={66}
        rx={4}
        fill={colors.warningTint}
      />
      <Circle cx={203} cy={87} r={11} fill={colors.accent} />
      <Path d="M183 128a20 22 0 0 1 40 0Z" fill={colors.accent} />
    </Svg>
  );
}

export function SelfieIllustration() {
  const { colors } = useTheme();
  return (
    <Svg {...CANVAS_PROPS}>
      <Circle cx={140} cy={110} r={64} fill={colors.background} />
      <Circle cx={140} cy={97} r={24} fill={colors.accent} />
      <Path
        d="M97 157.4a47 47 0 0 1 86 0a64 64 0 0 1-86 0Z"
        fill={colors.accent}
      />
      <Path
        d="M60 58V44a14 14 0 0 1 14-14h14M192 30h14a14 14 0 0 1 14 14v14M220 162v14a14 14 0 0 1-14 14h-14M88 190H74a14 14 0 0 1-14-14v-14"
        fill="none"
        stroke={colors.text}
        strokeWidth={5}
        strokeLinecap="round"
      />
    </Svg>
  );
}
