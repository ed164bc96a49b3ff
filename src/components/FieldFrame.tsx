import type { ReactNode } from 'react';
import { View } from 'react-native';
import { radius, size } from '../theme/tokens';
import { createThemedStyles } from '../theme/useTheme';
import { AppText } from './AppText';
import { ErrorText } from './ErrorText';
import { Icon, type IconName } from './Icon';

export interface FieldProps {
  label: string;
  icon?: IconName;
  /** A translated message. It replaces `hint`. */
  error?: string;
  hint?: string;
}

interface FieldFrameProps extends FieldProps {
  isFocused?: boolean;
  children: ReactNode;
}

/** The outline, floating label and message that every form field shares. */
export function FieldFrame({
  label,
  icon,
  error,
  hint,
  isFocused,
  children,
}: FieldFrameProps) {
  const styles = useStyles();
  const hasError = error !== undefined;
  return (
    <View style={styles.field}>
      <View
        style={[
          styles.outline,
          isFocused && styles.focused,
          hasError && styles.invalid,
        ]}
      >
        {icon && <Icon name={icon} size={20} color="textMuted" />}
        {children}
      </View>
      {/* The control inside carries the same label for screen readers. */}
      <AppText
        aria-hidden
        size={12}
        color={hasError ? 'error' : 'textMuted'}
        numberOfLines={1}
        style={styles.label}
      >
        {label}
      </AppText>
      {hasError && <ErrorText style={styles.message}>{error}</ErrorText>}
      {!hasError && hint !== undefined && (
        <AppText size={13} color="textMuted" style={styles.message}>
          {hint}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  field: { paddingTop: 8 },
  outline: {
    minHeight: size.field,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingLeft: 14,
    paddingRight: 6,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.border,
  },
  focused: { borderColor: colors.text },
  invalid: { borderColor: colors.error },
  label: {
    position: 'absolute',
    top: 0,
    left: 11,
    paddingHorizontal: 4,
    backgroundColor: colors.background,
  },
  message: { paddingTop: 6, paddingHorizontal: 4 },
}));
