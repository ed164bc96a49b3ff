import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { translateError } from '../../i18n/translateError';
import { useTheme } from '../../theme/useTheme';
import { ErrorText } from '../ErrorText';
import { Keypad } from '../Keypad';
import { Column, Row } from '../Layout';
import { TextButton } from '../TextButton';
import { CodeBoxes } from './CodeBoxes';
import type { useCodeEntry } from './useCodeEntry';

/** Six boxes, a status line and the keypad. */
export function CodeKeypad({
  entry,
}: {
  entry: ReturnType<typeof useCodeEntry>;
}) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { code, refusal, isSubmitting, canRetry, enterCode, pasteCode } = entry;
  // The keypad is hidden during a lockout, so that refusal is out of date here.
  const hasError = refusal !== undefined && refusal.code !== 'mfa_locked';

  return (
    <Column gap={4}>
      <CodeBoxes code={code} isInvalid={hasError && code === ''} />
      <Row gap={12} justify="center" style={styles.status}>
        {isSubmitting && (
          <ActivityIndicator
            aria-label={t('auth.code.checking')}
            color={colors.textMuted}
          />
        )}
        {hasError && (
          <ErrorText
            align={canRetry ? 'left' : 'center'}
            style={styles.message}
          >
            {translateError(t, refusal)}
          </ErrorText>
        )}
        {canRetry && (
          <TextButton
            label={t('common.retry')}
            onPress={() => enterCode(code)}
          />
        )}
      </Row>
      <Keypad
        disabled={isSubmitting}
        onKeyPress={digit => enterCode(code + digit)}
        onDelete={() => enterCode(code.slice(0, -1))}
        onClear={() => enterCode('')}
        auxiliaryKey={{ label: t('auth.code.paste'), onPress: pasteCode }}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  // Reserved, so that a message does not move the boxes.
  status: { minHeight: 22 },
  message: { flex: 1 },
});
