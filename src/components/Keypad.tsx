import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, type PressableProps } from 'react-native';
import { useIsCompactScreen } from '../hooks/useIsCompactScreen';
import { useServices } from '../hooks/useServices';
import { radius, size } from '../theme/tokens';
import { createThemedStyles } from '../theme/useTheme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Column, Row } from './Layout';
import type { LabelledAction } from './Notice';

const DIGIT_ROWS = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
];

interface KeypadProps {
  /** Receives a digit or ".". */
  onKeyPress: (key: string) => void;
  onDelete: () => void;
  /** Runs on a long press of the delete key. */
  onClear: () => void;
  /** Replaces the decimal point key, for example with Paste. */
  auxiliaryKey?: LabelledAction;
  disabled?: boolean;
}

interface KeyProps
  extends Pick<PressableProps, 'onLongPress' | 'disabled'>, LabelledAction {
  isFilled?: boolean;
  children: ReactNode;
}

function Key({
  label,
  onPress,
  isFilled,
  children,
  ...pressableProps
}: KeyProps) {
  const { haptics } = useServices();
  const styles = useStyles();
  const isCompact = useIsCompactScreen();
  return (
    <Pressable
      role="button"
      aria-label={label}
      hitSlop={2}
      {...pressableProps}
      onPress={() => {
        haptics.playFeedback('selection');
        onPress();
      }}
      style={({ pressed }) => [
        styles.key,
        isCompact && styles.compactKey,
        isFilled && styles.filledKey,
        pressed && styles.pressedKey,
      ]}
    >
      {children}
    </Pressable>
  );
}

/** Amounts and codes use this keypad: the system keyboard covers a sheet. */
export function Keypad({
  onKeyPress,
  onDelete,
  onClear,
  auxiliaryKey,
  disabled,
}: KeypadProps) {
  const { t } = useTranslation();
  const gap = useIsCompactScreen() ? 4 : 8;
  const color = disabled ? 'disabled' : 'text';

  const renderKey = (key: string, label = key) => (
    <Key
      key={key}
      label={label}
      disabled={disabled}
      onPress={() => onKeyPress(key)}
    >
      <AppText size={24} color={color}>
        {key}
      </AppText>
    </Key>
  );

  return (
    <Column gap={gap}>
      {DIGIT_ROWS.map(digits => (
        <Row key={digits[0]} gap={gap}>
          {digits.map(digit => renderKey(digit))}
        </Row>
      ))}
      <Row gap={gap}>
        {auxiliaryKey ? (
          <Key {...auxiliaryKey} disabled={disabled}>
            <AppText size={16} weight={500} color={color}>
              {auxiliaryKey.label}
            </AppText>
          </Key>
        ) : (
          renderKey('.', t('common.decimalPoint'))
        )}
        {renderKey('0')}
        <Key
          isFilled
          label={t('common.deleteDigit')}
          disabled={disabled}
          onPress={onDelete}
          onLongPress={onClear}
        >
          <Icon name="backspace-outline" size={22} color={color} />
        </Key>
      </Row>
    </Column>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  key: {
    flex: 1,
    height: 46,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.border,
  },
  // hitSlop brings the key back to a full touch target.
  compactKey: { height: size.touchTarget - 4 },
  filledKey: { borderColor: colors.surface, backgroundColor: colors.surface },
  pressedKey: { backgroundColor: colors.border },
}));
