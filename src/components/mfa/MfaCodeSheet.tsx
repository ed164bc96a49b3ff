import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { EpochMs } from '../../../domain/time/duration';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Column } from '../Layout';
import type { LabelledAction } from '../Notice';
import { Sheet } from '../Sheet';
import { SheetBody } from '../SheetPanel';
import { TextButton } from '../TextButton';
import { CodeKeypad } from './CodeKeypad';
import { MfaLockoutNotice } from './MfaLockoutNotice';
import { useCodeEntry } from './useCodeEntry';
import { useCountdown } from './useCountdown';

interface MfaCodeFormProps {
  title: string;
  /** Replaces "Enter the code from your authenticator app". */
  message?: string;
  /** Runs on the sixth digit. The sheet shows a rejection and stays open. */
  onSubmit: (code: string) => Promise<unknown>;
  onClose: () => void;
  /** For sign-in. A signed-in user's lockout is read from the user document. */
  lockedUntil?: EpochMs;
  /** A link below the keypad. */
  alternativeAction?: LabelledAction;
  /** A summary of what the code confirms. */
  children?: ReactNode;
}

function MfaCodeForm({
  title,
  message,
  onSubmit,
  onClose,
  lockedUntil,
  alternativeAction,
  children,
}: MfaCodeFormProps) {
  const { t } = useTranslation();
  const { data: user } = useCurrentUser();
  const entry = useCodeEntry(onSubmit);
  const countdown = useCountdown(
    entry.refusal?.code === 'mfa_locked'
      ? Number(entry.refusal.details.retryAt)
      : (lockedUntil ?? user?.actionMfaLockedUntil),
  );

  return (
    <SheetBody
      footer={
        countdown === undefined ? (
          <>
            <CodeKeypad entry={entry} />
            {alternativeAction && <TextButton {...alternativeAction} />}
          </>
        ) : (
          <>
            <MfaLockoutNotice countdown={countdown} />
            <Button
              label={t('common.close')}
              variant="secondary"
              onPress={onClose}
            />
          </>
        )
      }
    >
      <Column gap={4}>
        <AppText role="heading" size={18} weight={700} align="center">
          {title}
        </AppText>
        {countdown === undefined && (
          <AppText size={13} color="textMuted" align="center">
            {message ?? t('auth.code.instruction')}
          </AppText>
        )}
      </Column>
      {children}
    </SheetBody>
  );
}

/** Every MFA prompt. The caller closes it once `onSubmit` has succeeded. */
export function MfaCodeSheet({
  isOpen,
  ...formProps
}: MfaCodeFormProps & { isOpen: boolean }) {
  return (
    <Sheet hasOwnBody isOpen={isOpen} onClose={formProps.onClose}>
      <MfaCodeForm {...formProps} />
    </Sheet>
  );
}
