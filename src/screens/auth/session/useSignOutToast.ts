import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../../components/ToastHost';
import { useSession } from '../../../hooks/useSession';
import type { SignOutReason } from '../../../stores/session/sessionState';

export function useSignOutToast(): void {
  const { t } = useTranslation();
  const reason = useSession(session =>
    session.status === 'signedOut' ? session.reason : undefined,
  );
  const showReason = useEffectEvent((signOutReason: SignOutReason) =>
    showToast({
      tone: 'info',
      title: t(`auth.signedOut.${signOutReason}.title`),
      message: t(`auth.signedOut.${signOutReason}.message`),
    }),
  );

  useEffect(() => {
    if (reason) {
      showReason(reason);
    }
  }, [reason]);
}
