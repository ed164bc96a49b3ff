import type { TextInputProps } from 'react-native';
import { MONOSPACE_FONT_FAMILY } from '../../../theme/tokens';

const MONOSPACE_STYLE = { fontFamily: MONOSPACE_FONT_FAMILY };

/** For an address or a memo: the keyboard must not alter a single character. */
export function getIdentifierInputProps(value: string): TextInputProps {
  return {
    autoCapitalize: 'none',
    autoComplete: 'off',
    autoCorrect: false,
    // The placeholder stays in the app's font.
    style: value === '' ? undefined : MONOSPACE_STYLE,
  };
}
