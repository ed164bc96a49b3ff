import { ActivityIndicator } from 'react-native';
import type { ColorName } from '../theme/theme';
import { radius, size } from '../theme/tokens';
import { createThemedStyles, useTheme } from '../theme/useTheme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

export type ButtonVariant =
  'primary' | 'secondary' | 'outline' | 'accent' | 'danger' | 'buy' | 'sell';

const VARIANT_COLORS: Record<
  ButtonVariant | 'disabled',
  { fill: ColorName; text: ColorName }
> = {
  primary: { fill: 'primary', text: 'onPrimary' },
  secondary: { fill: 'surface', text: 'text' },
  outline: { fill: 'background', text: 'text' },
  accent: { fill: 'accent', text: 'onAccent' },
  danger: { fill: 'redFill', text: 'onFill' },
  buy: { fill: 'buyButton', text: 'onFill' },
  sell: { fill: 'sellButton', text: 'onFill' },
  disabled: { fill: 'surface', text: 'disabled' },
};

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  /** Replaces `label` for screen readers. */
  accessibilityLabel?: string;
  disabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
  compact?: boolean;
  /** Takes the free space of a row. */
  fill?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  accessibilityLabel = label,
  disabled = false,
  isLoading = false,
  compact,
  fill,
}: ButtonProps) {
  const { colors } = useTheme();
  const styles = useStyles();
  const variantColors = VARIANT_COLORS[disabled ? 'disabled' : variant];
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      onPress={() => onPress()}
      style={[
        styles.button,
        compact && styles.compact,
        fill && styles.fill,
        variant === 'outline' && styles.outline,
        { backgroundColor: colors[variantColors.fill] },
      ]}
    >
      {isLoading && <ActivityIndicator color={colors[variantColors.text]} />}
      {icon && !isLoading && (
        <Icon name={icon} size={20} color={variantColors.text} />
      )}
      <AppText
        size={compact ? 14 : 16}
        weight={600}
        color={variantColors.text}
        align="center"
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    minHeight: size.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 24,
    paddingVertical: 4,
    borderRadius: radius.control,
  },
  compact: { minHeight: size.touchTarget, paddingHorizontal: 16 },
  fill: { flex: 1, paddingHorizontal: 8 },
  outline: { borderWidth: 1, borderColor: colors.border },
}));
