import { StyleSheet } from 'react-native';
import type { ColorName } from '../theme/theme';
import { size as sizes, type FontSize } from '../theme/tokens';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface TextButtonProps {
  label: string;
  onPress: () => void;
  accessibilityLabel?: string;
  trailingIcon?: IconName;
  color?: ColorName;
  size?: FontSize;
  disabled?: boolean;
}

export function TextButton({
  label,
  onPress,
  accessibilityLabel = label,
  trailingIcon,
  color = 'text',
  size,
  disabled,
}: TextButtonProps) {
  const textColor = disabled ? 'disabled' : color;
  return (
    <Touchable
      aria-label={accessibilityLabel}
      disabled={disabled}
      onPress={() => onPress()}
      style={styles.button}
    >
      <AppText size={size} weight={600} color={textColor}>
        {label}
      </AppText>
      {trailingIcon && <Icon name={trailingIcon} size={20} color={textColor} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
