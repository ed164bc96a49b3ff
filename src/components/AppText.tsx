import { Text, type TextProps } from 'react-native';
import type { ColorName } from '../theme/theme';
import {
  MAX_FONT_SCALE,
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
}

/** The app's only text element. Figures are tabular, so columns align. */
export function AppText({
  size = 14,
  weight = 400,
  color = 'text',
  align,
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
          fontFamily: fontFamilies[weight],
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
