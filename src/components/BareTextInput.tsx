import type { Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { useServices } from '../hooks/useServices';
import { useStores } from '../hooks/useStores';
import { MAX_FONT_SCALE, fontFamilies } from '../theme/tokens';
import { createThemedStyles, useTheme } from '../theme/useTheme';

export interface BareTextInputProps extends TextInputProps {
  ref?: Ref<TextInput>;
  /** Set inside a `Sheet`, so that the sheet moves above the keyboard. */
  isInSheet?: boolean;
}

/** A text input in the theme's font and colours, with no outline. */
export function BareTextInput({
  isInSheet,
  style,
  ...inputProps
}: BareTextInputProps) {
  const { SheetTextInput } = useServices();
  const { session } = useStores();
  const { colors, colorScheme } = useTheme();
  const Input = isInSheet ? SheetTextInput : TextInput;
  return (
    <Input
      placeholderTextColor={colors.textMuted}
      selectionColor={colors.accent}
      keyboardAppearance={colorScheme}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      // The system keyboard sends the app no touches.
      onChange={session.recordActivity}
      {...inputProps}
      style={[useStyles().input, style]}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    padding: 0,
    outlineStyle: 'solid',
    outlineWidth: 0,
    color: colors.text,
    fontFamily: fontFamilies[400],
    fontSize: 16,
  },
}));
