import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { groupDigits } from '../../../../domain/format/amounts';
import { AppText } from '../../../components/AppText';
import { useIsCompactScreen } from '../../../hooks/useIsCompactScreen';
import { radius, size } from '../../../theme/tokens';
import { createThemedStyles } from '../../../theme/useTheme';

interface AmountFieldProps {
  label: string;
  /** Keypad text, without grouping. */
  text: string;
  symbol: string;
  isActive: boolean;
  isTextSelected: boolean;
  isInvalid: boolean;
  onFocus: () => void;
  onPaste: () => void;
  /** Buttons at the right edge. */
  children?: ReactNode;
}

/** An amount that the in-app keypad edits. A long press pastes. */
export function AmountField({
  label,
  text,
  symbol,
  isActive,
  isTextSelected,
  isInvalid,
  onFocus,
  onPaste,
  children,
}: AmountFieldProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isCompact = useIsCompactScreen();
  const amount = groupDigits(text || '0');
  return (
    <View style={[styles.field, isCompact && styles.compactField]}>
      <View
        style={[
          styles.outline,
          isActive && styles.activeOutline,
          isInvalid && styles.invalidOutline,
        ]}
      />
      <Pressable
        role="button"
        aria-label={`${label}, ${amount} ${symbol}`}
        aria-selected={isActive}
        accessibilityHint={t('ticket.pasteHint')}
        onPress={onFocus}
        onLongPress={onPaste}
        style={styles.control}
      >
        <AppText color="textMuted" style={styles.label}>
          {label}
        </AppText>
        <AppText
          size={isCompact ? 16 : 18}
          weight={600}
          color={text === '' ? 'textMuted' : 'text'}
          numberOfLines={1}
          adjustsFontSizeToFit
          style={[
            styles.amount,
            isActive && isTextSelected && styles.selectedAmount,
          ]}
        >
          {amount}
        </AppText>
        <AppText size={13} color="textMuted" style={styles.symbol}>
          {symbol}
        </AppText>
      </Pressable>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  field: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: 6,
  },
  compactField: { minHeight: size.touchTarget },
  // A layer of its own, so that a thicker border does not move the text.
  outline: {
    position: 'absolute',
    inset: 0,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.border,
  },
  activeOutline: { borderWidth: 2, borderColor: colors.text },
  invalidOutline: { borderColor: colors.error },
  control: {
    flex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    paddingLeft: 14,
    paddingRight: 6,
  },
  label: { flexGrow: 1, flexShrink: 1000, minWidth: 48 },
  amount: { paddingHorizontal: 2, borderRadius: 4 },
  selectedAmount: { backgroundColor: colors.warningTint },
  symbol: { flexShrink: 0 },
}));
