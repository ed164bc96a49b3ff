import { radius } from '../theme/tokens';
import { createThemedStyles } from '../theme/useTheme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface ChoiceChipProps {
  label: string;
  onPress: () => void;
  /** Omit for a chip that acts once and has no state. */
  isSelected?: boolean;
  disabled?: boolean;
  fill?: boolean;
}

export function ChoiceChip({
  label,
  onPress,
  isSelected,
  disabled,
  fill,
}: ChoiceChipProps) {
  const styles = useStyles();
  const enabledColor = isSelected === false ? 'textMuted' : 'text';
  return (
    <Touchable
      aria-label={label}
      aria-selected={isSelected}
      disabled={disabled}
      hitSlop={4}
      onPress={() => onPress()}
      style={[styles.chip, isSelected && styles.selected, fill && styles.fill]}
    >
      <AppText
        size={13}
        weight={isSelected ? 600 : 500}
        color={disabled ? 'disabled' : enabledColor}
        numberOfLines={1}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  chip: {
    minHeight: 36,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 14,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.border,
  },
  selected: { borderColor: colors.text },
  fill: { flexGrow: 1, flexShrink: 1, paddingHorizontal: 4 },
}));
