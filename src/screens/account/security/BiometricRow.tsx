import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SwitchRow } from '../../../components/Menu';
import { MfaCodeSheet } from '../../../components/mfa/MfaCodeSheet';
import { showToast } from '../../../components/ToastHost';
import { useCallFunction } from '../../../hooks/useCallFunction';
import { useBiometricLock } from '../../../hooks/useSession';
import { useStores } from '../../../hooks/useStores';
import { useBiometryKind } from './useBiometryKind';

export function BiometricRow() {
  const { t } = useTranslation();
  const callFunction = useCallFunction();
  const { changeSetting } = useStores().session.biometricLock;
  const { isEnabled } = useBiometricLock();
  const biometryKind = useBiometryKind();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  async function toggleSetting(mfaCode: string) {
    await callFunction('authorizeBiometricChange', {
      isEnabled: !isEnabled,
      mfaCode,
    });
    setIsSheetOpen(false);
    if (!(await changeSetting(!isEnabled))) {
      showToast({ tone: 'error', title: t('account.biometrics.failed') });
    }
  }

  return (
    <>
      <SwitchRow
        icon={biometryKind === 'face' ? 'face-recognition' : 'fingerprint'}
        title={t('account.biometrics.title')}
        subtitle={biometryKind && t(`account.biometrics.kinds.${biometryKind}`)}
        value={isEnabled}
        disabled={biometryKind === 'none' && !isEnabled}
        onChange={() => setIsSheetOpen(true)}
      />
      <MfaCodeSheet
        isOpen={isSheetOpen}
        title={t(
          isEnabled
            ? 'account.biometrics.disableTitle'
            : 'account.biometrics.enableTitle',
        )}
        onSubmit={toggleSetting}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
