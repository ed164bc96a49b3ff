import { useTranslation } from 'react-i18next';
import { AppText } from '../AppText';
import { ErrorText } from '../ErrorText';
import { IconDisc } from '../IconDisc';
import { Column } from '../Layout';

export function MfaLockoutNotice({ countdown }: { countdown: string }) {
  const { t } = useTranslation();
  return (
    <Column align="center" gap={12} style={{ paddingVertical: 12 }}>
      <IconDisc
        name="lock-clock"
        size={56}
        color="error"
        background="errorTint"
      />
      <Column gap={4}>
        <ErrorText size={14} weight={500} align="center">
          {t('auth.code.lockedTitle')}
        </ErrorText>
        <AppText role="timer" size={24} weight={700} align="center">
          {t('auth.code.lockedCountdown', { countdown })}
        </AppText>
      </Column>
    </Column>
  );
}
