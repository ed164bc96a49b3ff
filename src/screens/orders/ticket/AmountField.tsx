import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { groupDigits } from '../../../../domain/format/amounts';
import { AppText } from '../../../components/AppText';
import { Row } from '../../../components/Layout';
import { useIsCompactScreen } from '../../../hooks/useIsCompactScreen';
import { radius, size } from '../../../theme/tokens';
import { createThemedStyles } from '../../../theme/useTheme';

interface AmountFieldProps {
  label: string;
  /** Otherwise the label is above the amount. */
  isLabelInline: boolean;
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
  isLabelInline,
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
        style={[styles.control, isLabelInline && styles.inlineControl]}
      >
        <AppText
          size={isLabelInline ? 14 : 12}
          color="textMuted"
          style={styles.fixedText}
        >
          {label}
        </AppText>
        <Row gap={2} style={styles.value}>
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
          <AppText size={13} color="textMuted" style={styles.fixedText}>
            {symbol}
          </AppText>
        </Row>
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
    justifyContent: 'center',
    paddingVertical: 2,
    paddingLeft: 14,
    paddingRight: 6,
  },
  inlineControl: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 4,
  },
  // The margin cancels the amount's padding, to align it with a label above.
  value: { flexShrink: 1, marginLeft: -2 },
  amount: { paddingHorizontal: 2, borderRadius: 4 },
  selectedAmount: { backgroundColor: colors.warningTint },
  fixedText: { flexShrink: 0 },
}));
