import { Text, type TextProps } from 'react-native';
import type { ColorName } from '../theme/theme';
import {
  MAX_FONT_SCALE,
  MONOSPACE_FONT_FAMILY,
  fontFamilies,
  lineHeights,
  type FontSize,
  type FontWeight,
} from '../theme/tokens';
import { useTheme } from '../theme/useTheme';

export interface AppTextProps extends TextProps {
  size?: FontSize;
  weight?: FontWeight;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
  /** For text that is compared character by character. Ignores `weight`. */
  monospace?: boolean;
}

/** The app's only text element. Figures are tabular, so columns align. */
export function AppText({
  size = 14,
  weight = 400,
  color = 'text',
  align,
  monospace,
  style,
  ...textProps
}: AppTextProps) {
  const { colors } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      lineBreakStrategyIOS="hangul-word"
      {...textProps}
      style={[
        {
          flexShrink: 1,
          color: colors[color],
          fontFamily: monospace ? MONOSPACE_FONT_FAMILY : fontFamilies[weight],
          fontSize: size,
          lineHeight: lineHeights[size],
          fontVariant: ['tabular-nums'],
          textAlign: align,
        },
        style,
      ]}
    />
  );
}
