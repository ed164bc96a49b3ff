import { createContext, useContext } from 'react';
import { Text, type TextProps, type TextStyle } from 'react-native';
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

/** The height of the font's own line, as a multiple of the font size. */
const NATURAL_LINE_HEIGHT_RATIO = 1.2;

const IsNestedContext = createContext(false);

function getLineStyle(size: FontSize, isAutoSized?: boolean): TextStyle {
  if (!isAutoSized) {
    return { lineHeight: lineHeights[size] };
  }
  // iOS cannot shrink a fixed line height. If rounding leaves the frame shorter
  // than the line, it shrinks the font to 4 points, so padding replaces it.
  return {
    includeFontPadding: false,
    paddingVertical: (lineHeights[size] - size * NATURAL_LINE_HEIGHT_RATIO) / 2,
  };
}

/** The app's only text element. Figures are tabular, so columns align. */
export function AppText({
  size = 14,
  weight = 400,
  color = 'text',
  align,
  monospace,
  style,
  children,
  ...textProps
}: AppTextProps) {
  const { colors } = useTheme();
  const isNested = useContext(IsNestedContext);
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
          fontVariant: ['tabular-nums'],
          textAlign: align,
        },
        // On a phone, a nested text's line height applies to the whole line.
        !isNested && getLineStyle(size, textProps.adjustsFontSizeToFit),
        style,
      ]}
    >
      {typeof children === 'string' ? (
        children
      ) : (
        <IsNestedContext value>{children}</IsNestedContext>
      )}
    </Text>
  );
}
