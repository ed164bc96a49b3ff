import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '../../../theme/useTheme';
import type { PhotoKind } from '../form/steps';

/** Extends far past the view box, so that it covers a preview of any shape. */
const SCRIM_OUTLINE = 'M-500-500H600V600H-500Z';

const CUTOUT_OUTLINES: Record<PhotoKind, string> = {
  // 86 × 54, the proportions of an ID-1 card.
  id_photo:
    'M11 23h78a4 4 0 0 1 4 4v46a4 4 0 0 1-4 4H11a4 4 0 0 1-4-4V27a4 4 0 0 1 4-4Z',
  selfie: 'M16 50a34 44 0 0 1 68 0a34 44 0 0 1-68 0Z',
};

export function FramingGuide({ kind }: { kind: PhotoKind }) {
  const { colors } = useTheme();
  const cutout = CUTOUT_OUTLINES[kind];
  return (
    <Svg
      aria-hidden
      width="100%"
      height="100%"
      viewBox="0 0 100 100"
      style={StyleSheet.absoluteFill}
    >
      <Path d={SCRIM_OUTLINE + cutout} fill={colors.scrim} fillRule="evenodd" />
      <Path d={cutout} fill="none" stroke={colors.accent} strokeWidth={0.8} />
    </Svg>
  );
}
