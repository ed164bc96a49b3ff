import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { User } from '../../../../domain/auth/types';
import { MfaCodeSheet } from '../../../components/mfa/MfaCodeSheet';
import { Notice } from '../../../components/Notice';
import { showToast } from '../../../components/ToastHost';
import { useCallFunction } from '../../../hooks/useCallFunction';

export function AccountNotices({ user }: { user: User }) {
  const { t } = useTranslation();
  const callFunction = useCallFunction();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  async function cancelDeletion(mfaCode: string) {
    await callFunction('cancelDeletion', { mfaCode });
    setIsSheetOpen(false);
    showToast({ title: t('account.deletion.cancelled') });
  }

  return (
    <>
      {user.frozenAt !== undefined && (
        <Notice
          tone="info"
          icon="snowflake"
          message={t('account.frozenNotice')}
        />
      )}
      {user.deletionRequestedAt !== undefined && (
        <Notice
          message={t('account.closingNotice')}
          action={{
            label: t('account.deletion.keepAccount'),
            onPress: () => setIsSheetOpen(true),
          }}
        />
      )}
      <MfaCodeSheet
        isOpen={isSheetOpen}
        title={t('account.deletion.cancelTitle')}
        onSubmit={cancelDeletion}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
