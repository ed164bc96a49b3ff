import { useTranslation } from 'react-i18next';
import type { User } from '../../../../domain/auth/types';
import type { WithdrawalStatus } from '../../../../domain/transfers/types';
import type { IconName } from '../../../components/Icon';
import { useCountdown } from '../../../components/mfa/useCountdown';
import { translateErrorCode } from '../../../i18n/translateError';

export interface WithdrawalBlock {
  icon: IconName;
  title?: string;
  message: string;
}

/** Says why no withdrawal is possible now. It clears itself when a hold ends. */
export function useWithdrawalBlock(
  user: User,
  { hold, isPaused }: WithdrawalStatus,
): WithdrawalBlock | undefined {
  const { t } = useTranslation();
  const holdCountdown = useCountdown(hold?.endsAt);
  const lockoutCountdown = useCountdown(user.actionMfaLockedUntil);

  if (hold && holdCountdown) {
    return {
      icon: 'shield-lock-outline',
      title: t(`transfers.withdrawal.holdReasons.${hold.reason}`),
      message: translateErrorCode(t, 'withdrawal_on_hold', {
        retryAt: hold.endsAt,
      }),
    };
  }
  if (lockoutCountdown) {
    return {
      icon: 'lock-clock',
      title: t('transfers.withdrawal.lockedTitle', {
        countdown: lockoutCountdown,
      }),
      message: t('transfers.withdrawal.lockedMessage'),
    };
  }
  return isPaused
    ? {
        icon: 'pause-circle-outline',
        message: translateErrorCode(t, 'withdrawals_paused'),
      }
    : undefined;
}
